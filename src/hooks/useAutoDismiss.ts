import { useEffect } from 'react';

import { useServices } from './appContext';

/** Dismisses each new `message` after `defaultMs`, or later if accessibility settings ask. */
export function useAutoDismiss(
  message: object | null,
  defaultMs: number,
  onDismiss: () => void,
): void {
  const { system, logError } = useServices();

  useEffect(() => {
    if (message === null) return;
    let isCurrent = true;
    let timer = setTimeout(onDismiss, defaultMs);
    system.getAccessibleTimeout(defaultMs).then(
      (timeoutMs) => {
        if (!isCurrent || timeoutMs <= defaultMs) return;
        clearTimeout(timer);
        timer = setTimeout(onDismiss, timeoutMs);
      },
      (error: unknown) => logError('system.getAccessibleTimeout', error),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [defaultMs, logError, message, onDismiss, system]);
}
