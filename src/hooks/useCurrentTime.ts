import { useEffect, useState } from 'react';

import { useAppState, useServices } from './appContext';

/** Updates a whole number of intervals from `referenceTime`, and never in the background. */
export function useCurrentTime(intervalMs: number, referenceTime: number): number {
  const { getTime } = useServices();
  const isForeground = useAppState((state) => state.isForeground);
  const [currentTime, setCurrentTime] = useState(getTime);

  useEffect(() => {
    if (!isForeground) return;
    let timer: ReturnType<typeof setTimeout>;
    function updateTime(): void {
      const time = getTime();
      setCurrentTime(time);
      const remainderMs = (referenceTime - time) % intervalMs;
      timer = setTimeout(updateTime, remainderMs > 0 ? remainderMs : remainderMs + intervalMs);
    }
    updateTime();
    return () => clearTimeout(timer);
  }, [getTime, intervalMs, isForeground, referenceTime]);

  return currentTime;
}
