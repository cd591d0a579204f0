import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DailyStat } from '@/domain/statistics';
import { useLocale } from '@/hooks/useLocale';
import { formatRate } from '@/i18n/locale';

import { DayBar } from './DayBar';

export function WeekChart({ days }: { days: DailyStat[] }): ReactNode {
  const { t, formatWeekday } = useLocale();
  const bars = days.map(({ date, rate }, index) => {
    const isToday = index === days.length - 1;
    return { label: isToday ? t('time.today') : formatWeekday(date), rate, isToday };
  });
  const summary = bars
    .map(
      ({ label, rate }) =>
        `${label} ${rate === null ? t('dashboard.noAnswers') : formatRate(rate)}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map((bar) => (
        <DayBar key={bar.label} {...bar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
});
