import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { PictureHeading } from '@/components/PictureHeading';
import { RateRing } from '@/components/RateRing';
import { Skeleton } from '@/components/Skeleton';
import { useAppTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';
import { useRecentHistory } from '@/hooks/useRecentHistory';
import { useStatistics } from '@/hooks/useStatistics';
import { formatRate } from '@/i18n/locale';

export function TodayScore(): ReactNode {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const statistics = useStatistics(useRecentHistory());
  if (statistics === null) return <Skeleton cardHeights={[88]} />;

  const { rate, recalled, forgotten } = statistics.today;
  return (
    <Card>
      <PictureHeading
        picture={
          <RateRing
            rate={rate}
            size={56}
            strokeWidth={8}
            color={colors.primary}
            trackColor={colors.surfaceVariant}
          />
        }
        title={t('saved.rateToday', { rate: formatRate(rate) })}
        titleVariant="bodyBold"
        body={t('saved.countToday', { recalled, total: recalled + forgotten })}
      />
    </Card>
  );
}
