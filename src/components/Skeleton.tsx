import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLocale } from '@/hooks/useLocale';
import { usePulse } from '@/hooks/usePulse';

import { Card } from './Card';
import { PictureFrame } from './PictureFrame';
import { createStyleHook, RADIUS, SPACING } from './theme';

/** A taller card also gets a block that stands for its chart or rows. */
const MAX_ROW_HEIGHT = 120;

export function Skeleton({ cardHeights }: { cardHeights: number[] }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const pulse = usePulse(800);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - 0.45 * pulse.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, pulseStyle]}
    >
      {cardHeights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={styles.row}>
            <PictureFrame size={56} color="surfaceVariant" />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
          {height > MAX_ROW_HEIGHT && <View style={styles.block} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cards: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: 10 },
  line: {
    width: '75%',
    height: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  shortLine: { width: '45%' },
  block: { flex: 1, borderRadius: RADIUS.sm, backgroundColor: colors.surfaceVariant },
}));
