import type { PostponedItem } from '@/domain/item';
import { MINUTE_MS, toTimestamp } from '@/domain/time';
import type { Locale } from '@/i18n/locale';

import { createSampleHistory } from '../../../dev/sampleData';
import { buildItem, NOW } from '../../support/buildItem';

export const SAMPLE_TEXTS = {
  en: {
    detail: 'Call dentist',
    hint: 'About next Tuesday',
    longDetail:
      'Ask the clinic to move the check-up to Tuesday morning, and whether to bring the old results. '
        .repeat(3)
        .slice(0, 200),
  },
  ko: {
    detail: '치과에 전화하기',
    hint: '다음 주 화요일 일정',
    longDetail:
      '치과에 전화해서 검진을 화요일 오전으로 옮기고, 지난번 결과지를 가져가야 하는지 물어보기. '
        .repeat(5)
        .slice(0, 200),
  },
};

function getTimestamp(offsetMin: number) {
  return toTimestamp(NOW + offsetMin * MINUTE_MS);
}

/** Its id is `task`. */
export function buildTask({ language }: Locale, overrides: Partial<PostponedItem>) {
  const detail = overrides.status === 'recalled' ? SAMPLE_TEXTS[language].detail : null;
  return buildItem({
    id: 'task',
    createdAt: getTimestamp(-62),
    dueAt: getTimestamp(-2),
    detail,
    ...overrides,
  });
}

export function buildOpenItems() {
  return [
    buildItem({ status: 'due', createdAt: getTimestamp(-62), dueAt: getTimestamp(-2) }),
    buildItem({ iconKey: 'groceries', createdAt: getTimestamp(-48), dueAt: getTimestamp(12.2) }),
    buildItem({ iconKey: 'medicine', createdAt: getTimestamp(-21), dueAt: getTimestamp(39.3) }),
    buildItem({ iconKey: 'gift', createdAt: getTimestamp(-700), dueAt: getTimestamp(740) }),
  ];
}

export function buildScoredHistory({ language }: Locale) {
  const history = createSampleHistory({
    itemCount: 600,
    itemsPerDay: 10,
    now: NOW,
    language,
    seed: 3,
  });
  const daysOff = ['2027-01-03', '2026-12-17', '2026-12-18', '2026-12-20'];
  return history.filter((item) => !daysOff.includes(item.resolvedAt!.slice(0, 10)));
}

/** One item in each state that History can show. */
export function buildMixedHistory(locale: Locale) {
  const buildRecalled = (iconKey: PostponedItem['iconKey'], offsetMin: number, overrides = {}) =>
    buildItem({
      status: 'recalled',
      iconKey,
      detail: locale.icons[iconKey].starterPhrases[0],
      createdAt: getTimestamp(offsetMin - 60),
      resolvedAt: getTimestamp(offsetMin),
      targetAt: getTimestamp(300),
      ...overrides,
    });
  return [
    buildTask(locale, { status: 'recalled', calendarSync: 'synced', calendarEventId: 'event-1' }),
    buildItem({
      status: 'forgotten',
      iconKey: 'plants',
      createdAt: getTimestamp(-108),
      resolvedAt: getTimestamp(-40),
    }),
    buildRecalled('bank', -90, { calendarSync: 'failed' }),
    buildRecalled('groceries', -900, { calendarSync: 'denied' }),
    buildRecalled('laundry', -1000, { targetAt: null, alarmOffsetMin: null }),
    buildRecalled('exercise', -1100, { isDemo: true }),
  ];
}
