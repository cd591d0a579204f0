import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { createStyleHook, SPACING } from '@/components/theme';
import type { PeriodScore } from '@/domain/statistics';
import { useLocale } from '@/hooks/useLocale';
import { formatRate } from '@/i18n/locale';

interface ScoreCardProps extends PropsWithChildren {
  title: string;
  score: PeriodScore;
}

export function ScoreCard({ title, score, children }: ScoreCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { rate, recalled, forgotten, change } = score;
  const days = score.days.length;
  const countText =
    rate === null
      ? t('dashboard.periodEmpty', { days })
      : t('dashboard.periodCount', { recalled, total: recalled + forgotten, days });

  return (
    <Card>
      <View accessible style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
        </View>
        <Text variant="title" style={styles.rate}>
          {formatRate(rate)}
        </Text>
      </View>
      {children}
      {change !== null && (
        <View style={styles.change}>
          {change > 0 && (
            <Badge
              tone="success"
              icon="arrow-up"
              label={t('dashboard.up', { points: change, days })}
            />
          )}
          {change < 0 && (
            <Badge
              tone="neutral"
              icon="arrow-down"
              label={t('dashboard.down', { points: -change, days })}
            />
          )}
          {change === 0 && <Badge tone="neutral" label={t('dashboard.same', { days })} />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  heading: isLargeText
    ? { gap: SPACING.xs }
    : {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACING.sm,
      },
  texts: { flexShrink: 1 },
  rate: { flexShrink: 0 },
  change: { alignItems: 'flex-start' },
}));
