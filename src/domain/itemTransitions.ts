import { DEMO_DELAY_SECONDS, isValidDelay } from './delay';
import type { IconKey } from './icons';
import { isDue, isOpen, MAX_HINT_LENGTH, type PostponedItem } from './item';
import { getNotificationId } from './notificationPlan';
import { countCodePoints, normalizeText } from './text';
import { DAY_MS, MINUTE_MS, SECOND_MS, toTimestamp } from './time';

// A transition that the item's status does not allow returns the same item, so repeating one
// changes nothing.

const SNOOZE_MS = 10 * MINUTE_MS;
const CANCELLED_RETENTION_MS = 7 * DAY_MS;

export type RecallDetails = Pick<
  PostponedItem,
  'detail' | 'targetAt' | 'alarmOffsetMin' | 'calendarSync'
>;

interface NewItemFields {
  id: string;
  iconKey: IconKey;
  delayMin: number;
  isDemo: boolean;
  hint: string;
}

export function createItem(fields: NewItemFields, now: number): PostponedItem {
  const { id, iconKey, delayMin, isDemo } = fields;
  if (!isValidDelay(delayMin)) {
    throw new RangeError(`delayMin must be an integer in [1, 1440], received ${delayMin}`);
  }
  const hintLength = countCodePoints(fields.hint);
  if (hintLength > MAX_HINT_LENGTH) {
    throw new RangeError(`hint length must be at most ${MAX_HINT_LENGTH}, received ${hintLength}`);
  }
  const hint = normalizeText(fields.hint);
  const delaySeconds = isDemo ? DEMO_DELAY_SECONDS : delayMin * 60;
  return {
    id,
    iconKey,
    createdAt: toTimestamp(now),
    delaySeconds,
    dueAt: toTimestamp(now + delaySeconds * SECOND_MS),
    isDemo,
    status: 'pending',
    // Set in advance so that a capture is one write. The reconciler clears it if scheduling fails.
    notificationId: getNotificationId('first', id),
    resolvedAt: null,
    detail: null,
    targetAt: null,
    alarmOffsetMin: null,
    calendarEventId: null,
    calendarSync: 'none',
    ...(hint !== null && { hint }),
  };
}

export function markDue(item: PostponedItem): PostponedItem {
  return item.status === 'pending' ? { ...item, status: 'due' } : item;
}

export function markSnoozed(item: PostponedItem, now: number): PostponedItem {
  if (!isDue(item)) return item;
  // The snooze replaces the first notification. With both fields, 500 items exceed one value.
  return { ...item, notificationId: null, snoozedUntil: toTimestamp(now + SNOOZE_MS) };
}

export function markRecalled(
  item: PostponedItem,
  details: RecallDetails,
  now: number,
): PostponedItem {
  return isDue(item) ? { ...closeItem(item, 'recalled', now), ...details } : item;
}

export function markForgotten(item: PostponedItem, now: number): PostponedItem {
  return isDue(item) ? closeItem(item, 'forgotten', now) : item;
}

export function markCancelled(item: PostponedItem, now: number): PostponedItem {
  return isOpen(item) ? closeItem(item, 'cancelled', now) : item;
}

/** Marks overdue items due and prunes expired ones. Returns `items` itself if none changes. */
export function applyElapsedTime(items: PostponedItem[], now: number): PostponedItem[] {
  const timestamp = toTimestamp(now);
  const expiryTimestamp = toTimestamp(now - CANCELLED_RETENTION_MS);
  const isOverdue = (item: PostponedItem): boolean =>
    item.status === 'pending' && item.dueAt <= timestamp;
  const isExpired = (item: PostponedItem): boolean =>
    item.status === 'cancelled' && (item.resolvedAt ?? item.createdAt) <= expiryTimestamp;

  if (!items.some((item) => isOverdue(item) || isExpired(item))) return items;
  return items
    .filter((item) => !isExpired(item))
    .map((item) => (isOverdue(item) ? markDue(item) : item));
}

function closeItem(
  item: PostponedItem,
  status: 'recalled' | 'forgotten' | 'cancelled',
  now: number,
): PostponedItem {
  return { ...item, status, resolvedAt: toTimestamp(now), notificationId: null };
}
