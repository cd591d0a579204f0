import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useActions } from '@/hooks/appContext';

import { goToCapture } from '../shell/navigation';

/** Returns to Capture unless the item is due, whether a tap, a notification or a link led here. */
export function useRecallGuard(itemId: string): void {
  const { checkRecallable } = useActions();
  useFocusEffect(
    useCallback(() => {
      void checkRecallable(itemId).then((isRecallable) => {
        if (!isRecallable) goToCapture();
      });
    }, [checkRecallable, itemId]),
  );
}
