import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard } from '@/components/GradientCard';
import { RateRing } from '@/components/RateRing';
import { Text } from '@/components/Text';
import {
  BRAND_COLORS,
  createStyleHook,
  getFontStyle,
  SPACING,
  useAppTheme,
} from '@/components/theme';
import { isOpen } from '@/domain/item';
import type { RecallCounts } from '@/domain/statistics';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { formatRate } from '@/i18n/locale';

/** The ring's diameter in font sizes, which leaves room for "100%". */
const RING_SIZE_RATIO = 4;

export function TodayCard({ counts }: { counts: RecallCounts }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { fontScale } = useAppTheme();
  const pendingCount = useAppState(
    (state) => state.items.filter((item) => isOpen(item) && !item.isDemo).length,
  );
  const rateText = formatRate(counts.rate);
  const spokenRate = counts.rate === null ? t('dashboard.noAnswers') : rateText;
  const rows = [
    { label: t('dashboard.recalled'), count: counts.recalled },
    { label: t('dashboard.forgotten'), count: counts.forgotten },
    { label: t('dashboard.pending'), count: pendingCount },
  ];

  return (
    <GradientCard style={styles.card}>
      <View accessible role="img" aria-label={`${t('time.today')}: ${spokenRate}`}>
        <RateRing
          rate={counts.rate}
          size={RING_SIZE_RATIO * getFontStyle('display', fontScale).fontSize}
          strokeWidth={13}
          color={BRAND_COLORS.content}
          trackColor={BRAND_COLORS.track}
        >
          <Text variant={counts.rate === 100 ? 'title' : 'display'} color="onBrand">
            {rateText}
          </Text>
          <Text variant="caption" color="onBrand">
            {t('dashboard.today')}
          </Text>
        </RateRing>
      </View>
      <View style={styles.counts}>
        {rows.map(({ label, count }) => (
          <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.row}>
            <Text color="onBrand">{label}</Text>
            <Text variant="heading" color="onBrand" hasTabularDigits>
              {String(count)}
            </Text>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: 20,
  },
  counts: {
    ...(isLargeText ? { alignSelf: 'stretch' } : { flex: 1 }),
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
