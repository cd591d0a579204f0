import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { PictureHeading } from '@/components/PictureHeading';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { createStyleHook, SPACING } from '@/components/theme';
import type { WaitBucket } from '@/domain/statistics';
import { useLocale } from '@/hooks/useLocale';
import { formatRate } from '@/i18n/locale';

export function WaitTimeCard({ buckets }: { buckets: WaitBucket[] }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  if (buckets.length === 0) return null;
  return (
    <Card>
      <PictureHeading
        title={t('dashboard.byWait')}
        titleVariant="bodyBold"
        body={t('dashboard.byWaitPeriod')}
      />
      {buckets.map(({ fromMin, rate, recalled, forgotten }) => (
        <View key={fromMin} accessible style={styles.bucket}>
          <View style={styles.row}>
            <Text style={styles.label}>{t(`dashboard.wait${fromMin}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('dashboard.count', { recalled, total: recalled + forgotten })}
            </Text>
            <Text variant="bodyBold" hasTabularDigits>
              {formatRate(rate)}
            </Text>
          </View>
          <ProgressBar percent={rate ?? 0} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  bucket: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: isLargeText ? { width: '100%' } : { flexGrow: 1 },
}));
