import type { PostponedItem } from '@/domain/item';
import { DAY_MS, HOUR_MS, toTimestamp } from '@/domain/time';

import { buildItem, NOW } from './buildItem';
import type { AppSetup } from './renderApp';
import { buildItems } from './storeItems';

interface AnswerCounts extends Partial<PostponedItem> {
  recalled?: number;
  forgotten?: number;
  daysAgo?: number;
}

/** Returns items that were captured at 08:00 and answered at 09:00, `daysAgo` days before `NOW`. */
export function buildAnswers({
  recalled = 0,
  forgotten = 0,
  daysAgo = 0,
  ...overrides
}: AnswerCounts) {
  const time = NOW - daysAgo * DAY_MS;
  return buildItems(recalled + forgotten, (ordinal) => ({
    status: ordinal <= recalled ? 'recalled' : 'forgotten',
    createdAt: toTimestamp(time - HOUR_MS),
    dueAt: toTimestamp(time),
    resolvedAt: toTimestamp(time),
    ...(ordinal <= recalled && { targetAt: toTimestamp(time) }),
    ...overrides,
  }));
}

/** Returns a phone's data with the item "task": "Call dentist", tomorrow at 10:00, and its event. */
export function buildSyncedTaskSetup() {
  const event = {
    id: 'event',
    itemId: 'task',
    calendarId: 'personal',
    title: 'Call – Call dentist',
    startAt: '2027-01-09T10:00:00.000Z',
    durationMin: 30,
    alarmOffsetMin: 15,
  };
  return {
    items: [
      buildItem({
        id: 'task',
        status: 'recalled',
        calendarSync: 'synced',
        calendarEventId: 'event',
      }),
    ],
    calendar: { permission: 'granted', events: [event] },
  } satisfies AppSetup;
}
