import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

import { createStyleHook, RADIUS } from './theme';

export function ProgressBar({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  const width = useAnimatedNumber(percent, 500);
  const fillStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
