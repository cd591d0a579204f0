import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme';
import type { DailyStat } from '@/domain/statistics';
import { useLocale } from '@/hooks/useLocale';
import { formatRate } from '@/i18n/locale';

import { AXIS_RATES, MonthLine, PLOT_HEIGHT } from './MonthLine';

const AXIS_TEXT = { variant: 'small', color: 'textSecondary', maxFontScale: 1.3 } as const;

export function MonthChart({ days }: { days: DailyStat[] }): ReactNode {
  const { t, formatMonthDay } = useLocale();
  const [plotWidth, setPlotWidth] = useState(0);
  const rates = days.map(({ rate }) => rate);
  const knownRates = rates.filter((rate) => rate !== null);
  const summary =
    knownRates.length === 0
      ? t('dashboard.noAnswers')
      : t('dashboard.lineSummary', {
          count: knownRates.length,
          min: formatRate(Math.min(...knownRates)),
          max: formatRate(Math.max(...knownRates)),
        });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.rateAxis}>
        {AXIS_RATES.map((rate) => (
          <Text key={rate} {...AXIS_TEXT}>
            {String(rate)}
          </Text>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        <MonthLine rates={rates} width={plotWidth} />
        <View style={styles.dateAxis}>
          {days[0] && <Text {...AXIS_TEXT}>{formatMonthDay(days[0].date)}</Text>}
          <Text {...AXIS_TEXT}>{t('time.today')}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  rateAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
