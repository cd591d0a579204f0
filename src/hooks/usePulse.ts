import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useAppState } from './appContext';

/** Oscillates between 0 and 1 while the screen is in view. Stays at 0 under Reduce Motion. */
export function usePulse(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isForeground = useAppState((state) => state.isForeground);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isRunning = isForeground && isFocused && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return;
    const timing = withTiming(1, { duration: durationMs, easing: Easing.inOut(Easing.sin) });
    progress.set(0);
    progress.set(withRepeat(timing, -1, true));
    return () => cancelAnimation(progress);
  }, [durationMs, isRunning, progress]);

  return progress;
}
