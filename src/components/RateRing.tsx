import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RateRingProps extends PropsWithChildren {
  rate: number | null;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
}

export function RateRing({
  rate,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: RateRingProps): ReactNode {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const fraction = useAnimatedNumber((rate ?? 0) / 100, 700);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.rotated}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {rate !== null && rate > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  rotated: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
