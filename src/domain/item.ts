import type { IconKey } from './icons';
import { MINUTE_MS } from './time';

export const ITEM_STATUSES = ['pending', 'due', 'recalled', 'forgotten', 'cancelled'] as const;
type ItemStatus = (typeof ITEM_STATUSES)[number];

export const CALENDAR_SYNC_STATES = ['none', 'synced', 'failed', 'denied'] as const;
export type CalendarSync = (typeof CALENDAR_SYNC_STATES)[number];

export const MAX_OPEN_ITEM_COUNT = 500;

/** In code points. With `MAX_OPEN_ITEM_COUNT`, it keeps the open items within one stored value. */
export const MAX_HINT_LENGTH = 30;

export interface PostponedItem {
  id: string;
  iconKey: IconKey;
  createdAt: string;
  delaySeconds: number;
  dueAt: string;
  isDemo: boolean;
  status: ItemStatus;
  notificationId: string | null;
  /** When the item was recalled, forgotten or cancelled. */
  resolvedAt: string | null;
  detail: string | null;
  /** Null on a recalled item that was already done. */
  targetAt: string | null;
  alarmOffsetMin: number | null;
  calendarEventId: string | null;
  calendarSync: CalendarSync;
  hint?: string;
  snoozedUntil?: string;
}

export interface ResolvedItem extends PostponedItem {
  status: 'recalled' | 'forgotten';
  resolvedAt: string;
}

export function isOpen(item: PostponedItem): boolean {
  return item.status === 'pending' || item.status === 'due';
}

export function isDue(item: PostponedItem): boolean {
  return item.status === 'due';
}

export function isResolved(item: PostponedItem): item is ResolvedItem {
  return item.status === 'recalled' || item.status === 'forgotten';
}

export function isScored(item: PostponedItem): item is ResolvedItem {
  return isResolved(item) && !item.isDemo;
}

/** A failed or interrupted write can leave an event whose id was not stored. */
export function mayHaveEvent(item: PostponedItem): boolean {
  return item.calendarSync !== 'none' || item.calendarEventId !== null;
}

export function getWaitMs(item: ResolvedItem): number {
  return Date.parse(item.resolvedAt) - Date.parse(item.createdAt);
}

export function getAlarmTime(targetTime: number, alarmOffsetMin: number | null): number {
  return targetTime - (alarmOffsetMin ?? 0) * MINUTE_MS;
}

/** Returns when the app itself must ring for a saved task that no calendar event covers. */
export function getLocalAlarmTime(item: PostponedItem): number | null {
  if (item.status !== 'recalled' || item.targetAt === null || item.calendarSync === 'synced') {
    return null;
  }
  return getAlarmTime(Date.parse(item.targetAt), item.alarmOffsetMin);
}

export function compareNewestFirst(first: ResolvedItem, second: ResolvedItem): number {
  if (first.resolvedAt === second.resolvedAt) return 0;
  return first.resolvedAt < second.resolvedAt ? 1 : -1;
}

export function getOpenItemsByDueTime(items: readonly PostponedItem[]): PostponedItem[] {
  return items
    .filter(isOpen)
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt));
}
