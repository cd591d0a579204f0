import { subDays } from 'date-fns/subDays';

import type { PeriodScore } from '@/domain/statistics';
import { formatRate, type Locale } from '@/i18n/locale';

interface WeekSummary {
  week: PeriodScore;
  today: number;
  unansweredCount: number;
}

/** Takes counts only, so no task's label, detail or hint can reach the shared text. */
export function formatWeekSummary(
  { week, today, unansweredCount }: WeekSummary,
  { t, formatMonthDay }: Locale,
): string {
  const from = formatMonthDay(subDays(today, week.days.length - 1).getTime());
  return [
    t('share.heading', { from, to: formatMonthDay(today) }),
    t('share.score', { rate: formatRate(week.rate) }),
    t('share.counts', { recalled: week.recalled, forgotten: week.forgotten }),
    t('share.activeDays', { count: week.days.filter(({ rate }) => rate !== null).length }),
    t('share.unanswered', { count: unansweredCount }),
  ].join('\n');
}
