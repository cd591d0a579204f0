import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from './theme';

const REPEAT_PRESS_MS = 500;

/** A handler that returns a promise is not called again until that promise settles. */
export type PressHandler = () => void | Promise<unknown>;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'aria-label'> {
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** A control with a role, a label, a pressed state and the minimum size. Two quick taps are one. */
export function Touchable({ label, onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const lastPressTime = useRef(-Infinity);
  const isRunning = useRef(false);

  async function handlePress(): Promise<void> {
    const time = Date.now();
    if (isRunning.current || Math.abs(time - lastPressTime.current) < REPEAT_PRESS_MS) return;
    lastPressTime.current = time;
    isRunning.current = true;
    try {
      await onPress();
    } finally {
      isRunning.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      aria-label={label}
      onPress={() => void handlePress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
