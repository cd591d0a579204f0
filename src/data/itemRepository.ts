import { isOpen, isResolved, type PostponedItem, type ResolvedItem } from '@/domain/item';

import { hasActiveAlarm, isValueFull, retainByCount, retainBySize } from './archivePolicy';
import type { ArchiveRepository } from './archiveRepository';
import type { GuardedStorage } from './guardedStorage';
import { deduplicateItems } from './itemSchema';
import { readItemList } from './readItemList';
import { getByteLength, MAX_VALUE_BYTES } from './valueSize';

const ITEMS_KEY = 'items';

/** Stores the working set: open and cancelled items, recent resolved ones, and active alarms. */
export interface ItemRepository {
  load: (now: number) => Promise<{ items: PostponedItem[]; isDamaged: boolean }>;
  /** Resolves to the items that moved to the archive and can leave the working set. */
  save: (items: PostponedItem[], now: number) => Promise<ResolvedItem[]>;
  /** Whether the item would be open again after a restart. */
  isStoredOpen: (itemId: string) => boolean;
}

export function createItemRepository(
  storage: GuardedStorage,
  archive: ArchiveRepository,
): ItemRepository {
  let savedItems: PostponedItem[] | null = null;
  let storedText: string | null = null;
  let storedIds = new Set<string>();
  let storedOpenIds = new Set<string>();

  /** An item is not archived while its stored copy is open, or a kill would leave both states. */
  function hasUnstoredAnswer(item: PostponedItem): boolean {
    return isResolved(item) && storedOpenIds.has(item.id);
  }

  function recordStoredValue(text: string, items: PostponedItem[]): void {
    storedText = text;
    storedIds = new Set(items.map((item) => item.id));
    storedOpenIds = new Set(items.filter(isOpen).map((item) => item.id));
  }

  async function writeValue(text: string, items: PostponedItem[]): Promise<void> {
    if (text === storedText) return;
    // A rejected write leaves the stored value unknown.
    storedText = null;
    if (items.length === 0) await storage.removeItem(ITEMS_KEY);
    else await storage.setItem(ITEMS_KEY, text);
    recordStoredValue(text, items);
  }

  return {
    async load(now) {
      const { items, text, isDamaged } = await readItemList(storage, ITEMS_KEY);
      recordStoredValue(text, items);
      const archivedItems = isValueFull(text) ? await archive.readAll() : [];
      const alarmItems = archivedItems.filter((item) => hasActiveAlarm(item, now));
      return { items: deduplicateItems([...alarmItems, ...items]), isDamaged };
    },

    async save(items, now) {
      if (items === savedItems) return [];
      let retainedItems = retainByCount(
        items,
        (item) => hasActiveAlarm(item, now) || hasUnstoredAnswer(item),
      );
      let text = JSON.stringify(retainedItems);
      if (isValueFull(text)) {
        retainedItems = retainBySize(retainedItems, now, hasUnstoredAnswer);
        text = JSON.stringify(retainedItems);
      }
      const retained = new Set(retainedItems);
      const evictedItems = items.filter(isResolved).filter((item) => !retained.has(item));

      const isNewAlarm = (item: PostponedItem): boolean =>
        !storedIds.has(item.id) && hasActiveAlarm(item, now);

      // The archive is written first. After a kill in between, the copy under `items` wins.
      await archive.putItems(evictedItems.filter((item) => !isNewAlarm(item)));
      await writeValue(text, retainedItems);
      // `load` looks for archived alarms only if `items` is full, so new ones wait until it is.
      await archive.putItems(evictedItems.filter(isNewAlarm));
      // Many answers in one write can exceed the limit. The next call archives them.
      savedItems = getByteLength(text) > MAX_VALUE_BYTES ? null : items;
      return evictedItems.filter((item) => !hasActiveAlarm(item, now));
    },

    isStoredOpen: (itemId) => storedOpenIds.has(itemId),
  };
}
