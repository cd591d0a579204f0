import type { PostponedItem } from '@/domain/item';

/** Friday, 09:00 in UTC, which is the time zone that tests run in. */
export const NOW = Date.parse('2027-01-08T09:00:00.000Z');

let itemCount = 0;

/** A pending item is captured at `NOW`; any other was captured one hour earlier. */
export function buildItem(overrides: Partial<PostponedItem> = {}): PostponedItem {
  const { status = 'pending' } = overrides;
  const isPending = status === 'pending';
  itemCount += 1;
  return {
    id: `item-${itemCount}`,
    iconKey: 'call',
    createdAt: isPending ? '2027-01-08T09:00:00.000Z' : '2027-01-08T08:00:00.000Z',
    delaySeconds: 3600,
    dueAt: isPending ? '2027-01-08T10:00:00.000Z' : '2027-01-08T09:00:00.000Z',
    isDemo: false,
    status,
    notificationId: null,
    resolvedAt: isPending || status === 'due' ? null : '2027-01-08T09:00:00.000Z',
    detail: null,
    targetAt: null,
    alarmOffsetMin: null,
    calendarEventId: null,
    calendarSync: 'none',
    ...(status === 'recalled' && {
      detail: 'Call dentist',
      targetAt: '2027-01-09T10:00:00.000Z',
      alarmOffsetMin: 15,
    }),
    ...overrides,
  };
}
