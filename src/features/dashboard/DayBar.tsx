import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { SPACING, useAppTheme } from '@/components/theme';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

/** The window width at which seven unscaled labels just fit. */
const MIN_CHART_WINDOW_WIDTH = 340;

interface DayBarProps {
  label: string;
  rate: number | null;
  isToday: boolean;
}

export function DayBar({ label, rate, isToday }: DayBarProps): ReactNode {
  const { colors, windowWidth } = useAppTheme();
  const maxFontScale = windowWidth / MIN_CHART_WINDOW_WIDTH;
  const height = useAnimatedNumber(
    Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * (rate ?? 0)) / 100),
    600,
  );
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const barColor = isToday ? colors.primary : colors.primaryMuted;

  return (
    <View style={styles.column}>
      <Text variant="smallBold" maxFontScale={maxFontScale}>
        {rate === null ? '—' : String(rate)}
      </Text>
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: rate === null ? colors.outline : barColor },
          heightStyle,
        ]}
      />
      <Text variant="small" color={isToday ? 'text' : 'textSecondary'} maxFontScale={maxFontScale}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    minHeight: MAX_BAR_HEIGHT + 44,
  },
  bar: { width: 28, borderRadius: SPACING.sm },
});
