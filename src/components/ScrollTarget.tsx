import { type ComponentRef, type ReactNode, use, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { RevealContext } from './FormScrollView';

/** A view that scrolls itself into sight when it appears, so that a message is not missed. */
export function ScrollTarget(viewProps: ViewProps): ReactNode {
  const revealView = use(RevealContext);
  const view = useRef<ComponentRef<typeof View>>(null);
  return (
    <View {...viewProps} ref={view} onLayout={() => view.current && revealView?.(view.current)} />
  );
}
