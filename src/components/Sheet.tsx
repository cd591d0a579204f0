import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { INPUT_DELAY_MS } from './theme';

/** A bottom sheet. Its children mount each time it opens, so their state starts fresh. */
export function Sheet(props: SheetPanelProps): ReactNode {
  const { isVisible, onClose } = props;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    // The modal outlasts the exit animation, which keeps a second tap off the screen below.
    const timer = setTimeout(() => setIsMounted(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible]);

  if (!isMounted) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <SheetPanel {...props} />
    </Modal>
  );
}
