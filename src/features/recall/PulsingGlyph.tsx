import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Glyph } from '@/components/Glyph';
import { NIGHT_COLORS, RADIUS, useAppTheme } from '@/components/theme';
import type { IconKey } from '@/domain/icons';
import { useLocale } from '@/hooks/useLocale';
import { usePulse } from '@/hooks/usePulse';

const MAX_HALO_SIZE = 330;

interface PulsingGlyphProps {
  iconKey: IconKey;
  /** The halo's size as a fraction of the window's height. */
  heightFraction: number;
}

export function PulsingGlyph({ iconKey, heightFraction }: PulsingGlyphProps): ReactNode {
  const { icons } = useLocale();
  const { isLargeText } = useAppTheme();
  const { width, height } = useSafeAreaFrame();
  const size = Math.min(
    MAX_HALO_SIZE,
    width * 0.85,
    height * heightFraction * (isLargeText ? 0.8 : 1),
  );
  const pulse = usePulse(1100);
  const outerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 - 0.08 * pulse.get() }] }));
  const innerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.8 - 0.04 * pulse.get() }] }));
  const glyphStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 - 0.08 * pulse.get() }] }));

  return (
    <View
      accessible
      role="img"
      aria-label={icons[iconKey].description}
      style={[styles.container, { width: size, height: size }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, outerStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, innerStyle]} />
      <Animated.View style={glyphStyle}>
        <Glyph iconKey={iconKey} size={Math.round(size * 0.58)} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: RADIUS.pill, backgroundColor: NIGHT_COLORS.halo, opacity: 0.13 },
});
