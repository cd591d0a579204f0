import type { PostponedItem } from '@/domain/item';
import type { Language } from '@/domain/settings';
import { getStatistics } from '@/domain/statistics';
import { getLocale } from '@/i18n/locale';

import { buildAnswers } from '../../../../test/support/screenFixtures';
import { formatWeekSummary } from '../weekSummary';

function listSummaryLines(items: PostponedItem[], language: Language = 'en', date = '2027-01-08') {
  const today = Date.parse(date);
  const { week } = getStatistics(items, today);
  return formatWeekSummary({ week, today, unansweredCount: 2 }, getLocale(language, false)).split(
    '\n',
  );
}

test('has the period, score, counts, active days and unanswered items, and no task text', () => {
  const items = [
    ...buildAnswers({ recalled: 2, hint: 'molar' }),
    ...buildAnswers({ forgotten: 1, daysAgo: 6 }),
  ];

  expect(listSummaryLines(items)).toEqual([
    'My week with Itta (Jan 2 – Jan 8)',
    'Memory score: 67%',
    'Recalled: 2 · Forgotten: 1',
    'Active days: 2 of 7',
    'Unanswered: 2',
  ]);
});

test('has a dash for a week without answers', () => {
  expect(listSummaryLines(buildAnswers({ recalled: 1, daysAgo: 7 }))).toContain('Memory score: —');
});

test('names a period that starts in the previous year', () => {
  expect(listSummaryLines([], 'en', '2027-01-03')[0]).toBe('My week with Itta (Dec 28 – Jan 3)');
});

test('has no English in Korean', () => {
  expect(listSummaryLines(buildAnswers({ recalled: 1 }), 'ko').join(' ')).not.toMatch(/[a-z]/i);
});
