import { serializeBackup } from '@/data/backupFormat';
import type { DetailValues, Schedule } from '@/domain/detailForm';
import type { PostponedItem, ResolvedItem } from '@/domain/item';
import { createDefaultSettings } from '@/domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@/domain/time';

import { buildItem, NOW } from './buildItem';

export const LONGEST_DETAIL = '😀'.repeat(200);

export function buildResolvedItem(overrides: Partial<ResolvedItem> = {}) {
  return buildItem({ status: 'recalled', ...overrides }) as ResolvedItem;
}

/** `getOverrides` receives 1, 2, … `count`. */
export function buildItems(
  count: number,
  getOverrides: (ordinal: number) => Partial<PostponedItem>,
) {
  return Array.from({ length: count }, (_, index) => buildItem(getOverrides(index + 1)));
}

/** `open-<n>` is due n minutes after `NOW`. */
export function buildPendingItems(count: number, prefix = 'open') {
  return buildItems(count, (ordinal) => ({
    id: `${prefix}-${ordinal}`,
    delaySeconds: ordinal * 60,
    dueAt: toTimestamp(NOW + ordinal * MINUTE_MS),
  }));
}

/** `past-<n>` was recalled, and took place, n intervals before `NOW`. */
export function buildHistory(count: number, intervalMs = HOUR_MS, prefix = 'past') {
  return buildItems(count, (ordinal) => {
    const time = NOW - ordinal * intervalMs;
    return {
      id: `${prefix}-${ordinal}`,
      status: 'recalled',
      createdAt: toTimestamp(time - HOUR_MS),
      dueAt: toTimestamp(time),
      resolvedAt: toTimestamp(time),
      targetAt: toTimestamp(time),
    };
  });
}

/** `task-<n>` has the longest detail, and a local alarm one day and n minutes after `NOW`. */
export function buildAlarmItems(count: number, prefix = 'task') {
  return buildItems(count, (ordinal) => ({
    id: `${prefix}-${ordinal}`,
    status: 'recalled',
    detail: LONGEST_DETAIL,
    targetAt: toTimestamp(NOW + DAY_MS + ordinal * MINUTE_MS),
    alarmOffsetMin: 0,
  }));
}

export function buildBackupText(items: PostponedItem[]) {
  return serializeBackup(items, createDefaultSettings('en'), NOW);
}

/** Defaults to 10:00 on the day after `NOW`, in the calendar, with an alarm 15 minutes before. */
export function buildValues(schedule: Partial<Schedule> = {}, detail = 'Call dentist') {
  const targetTime = Date.parse('2027-01-09T10:00:00Z');
  return {
    detail,
    schedule: { targetTime, alarmOffsetMin: 15, addToCalendar: true, ...schedule },
  } satisfies DetailValues;
}
