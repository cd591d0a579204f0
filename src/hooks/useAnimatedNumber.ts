import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Eases to each new `target`. Under Reduce Motion, Reanimated jumps there instead. */
export function useAnimatedNumber(
  target: number,
  durationMs: number,
  initialValue = 0,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [durationMs, target, value]);
  return value;
}
