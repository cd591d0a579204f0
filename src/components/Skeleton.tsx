import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLocale } from '@/hooks/useLocale';
import { usePulse } from '@/hooks/usePulse';

import { createStyleHook, RADIUS, SPACING } from './theme';

export function Skeleton({ blockHeights }: { blockHeights: number[] }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const pulse = usePulse(800);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 0.8 - 0.4 * pulse.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: SPACING.md },
  block: { borderRadius: RADIUS.md, backgroundColor: colors.outline },
}));
