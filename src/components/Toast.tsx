import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActions, useAppState } from '@/hooks/appContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAutoDismiss } from '@/hooks/useAutoDismiss';

import { Text } from './Text';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACING } from './theme';

const TOAST_TIMEOUT_MS = 4500;

/** Clears the tab bar, or a screen's last button. */
const BOTTOM_OFFSET = MIN_TARGET_SIZE + SPACING.xl;

export function Toast(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hideToast } = useActions();
  const toast = useAppState((state) => state.toast);
  const progress = useAnimatedNumber(toast === null ? 0 : 1, 200);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: SPACING.lg * (1 - progress.get()) }],
  }));
  useAutoDismiss(toast, TOAST_TIMEOUT_MS, hideToast);
  useAnnouncement(toast?.text ?? null);

  if (toast === null) return null;
  return (
    <Animated.View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }, entryStyle]}>
      <Text variant="bodyBold" color="background" isCentered>
        {toast.text}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px #00000040',
    pointerEvents: 'none',
  },
}));
