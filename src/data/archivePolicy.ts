import {
  compareNewestFirst,
  getLocalAlarmTime,
  isOpen,
  isResolved,
  type PostponedItem,
  type ResolvedItem,
} from '@/domain/item';
import { HOUR_MS } from '@/domain/time';

import { MAX_ITEM_BYTES } from './itemSchema';
import { exceedsByteLimit, MAX_VALUE_BYTES, splitBySize } from './valueSize';

const MAX_RESOLVED_COUNT = 100;

/** Archiving in batches keeps archive writes rare. */
const RESOLVED_COUNT_AFTER_ARCHIVING = 50;

/** Android can deliver an inexact alarm up to an hour late. */
export function hasActiveAlarm(item: PostponedItem, now: number): boolean {
  const alarmTime = getLocalAlarmTime(item);
  return alarmTime !== null && alarmTime > now - HOUR_MS;
}

/** Whether one more item might not fit. Only then can an active alarm be in an archive. */
export function isValueFull(text: string): boolean {
  return exceedsByteLimit(text, MAX_VALUE_BYTES - MAX_ITEM_BYTES);
}

/** Returns `items` without its oldest resolved items, once it has over 100. Pinned ones stay. */
function retainByCount(
  items: PostponedItem[],
  isPinned: (item: PostponedItem) => boolean,
): PostponedItem[] {
  const resolvedItems = items.filter(isResolved);
  if (resolvedItems.length <= MAX_RESOLVED_COUNT) return items;

  const evictionCount = resolvedItems.length - RESOLVED_COUNT_AFTER_ARCHIVING;
  const evictedItems = new Set<PostponedItem>(
    resolvedItems
      .filter((item) => !isPinned(item))
      .sort(compareNewestFirst)
      .slice(-evictionCount),
  );
  return items.filter((item) => !evictedItems.has(item));
}

/** Returns every open or pinned item, and as many of the soonest active alarms as also fit. */
function retainBySize(
  items: PostponedItem[],
  now: number,
  isPinned: (item: PostponedItem) => boolean,
): PostponedItem[] {
  const requiredItems = items.filter((item) => isOpen(item) || isPinned(item));
  const alarmItems = items
    .filter((item) => hasActiveAlarm(item, now) && !isPinned(item))
    .sort((first, second) => (getLocalAlarmTime(first) ?? 0) - (getLocalAlarmTime(second) ?? 0));
  const [fittingItems = []] = splitBySize([...requiredItems, ...alarmItems]);
  return fittingItems.length < requiredItems.length ? requiredItems : fittingItems;
}

export interface Partition {
  retainedItems: PostponedItem[];
  /** `retainedItems` as JSON. */
  text: string;
  evictedItems: ResolvedItem[];
}

/** Divides the working set between the `items` key, which holds `storedItems`, and the archive. */
export function partitionItems(
  items: PostponedItem[],
  storedItems: PostponedItem[],
  now: number,
): Partition {
  // An item is not archived while its stored copy is open, or a kill would leave both states.
  const storedOpenIds = new Set(storedItems.filter(isOpen).map((item) => item.id));
  const hasUnstoredAnswer = (item: PostponedItem): boolean =>
    isResolved(item) && storedOpenIds.has(item.id);

  let retainedItems = retainByCount(
    items,
    (item) => hasActiveAlarm(item, now) || hasUnstoredAnswer(item),
  );
  let text = JSON.stringify(retainedItems);
  if (isValueFull(text)) {
    retainedItems = retainBySize(retainedItems, now, hasUnstoredAnswer);
    text = JSON.stringify(retainedItems);
  }
  if (retainedItems === items) return { retainedItems, text, evictedItems: [] };

  const retained = new Set(retainedItems);
  const evictedItems = items.filter(isResolved).filter((item) => !retained.has(item));
  return { retainedItems, text, evictedItems };
}
