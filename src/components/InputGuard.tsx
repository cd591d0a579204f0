import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { INPUT_DELAY_MS } from './theme';

interface InputGuardProps extends ViewProps {
  isVisible: boolean;
  /** A new value restarts the delay, for content that has moved under the finger. */
  layoutKey?: unknown;
}

/** Ignores touches briefly after it comes into view, so a double tap cannot act on two screens. */
export function InputGuard({
  isVisible,
  layoutKey,
  style,
  ...viewProps
}: InputGuardProps): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => setIsEnabled(true), INPUT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsEnabled(false);
    };
  }, [isVisible, layoutKey]);

  return <View {...viewProps} collapsable={false} style={[style, !isEnabled && styles.disabled]} />;
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
