import { isOpen, type PostponedItem, type ResolvedItem } from '@/domain/item';

import { hasActiveAlarm, isValueFull, type Partition, partitionItems } from './archivePolicy';
import type { ArchiveRepository } from './archiveRepository';
import type { GuardedStorage } from './guardedStorage';
import { deduplicateItems } from './itemSchema';
import { readItemList } from './readItemList';
import { exceedsByteLimit } from './valueSize';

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
  let storedItems: PostponedItem[] = [];

  async function writeValue(text: string, items: PostponedItem[]): Promise<void> {
    if (text === storedText) return;
    // A rejected write leaves the stored value unknown.
    storedText = null;
    if (items.length === 0) await storage.removeItem(ITEMS_KEY);
    else await storage.setItem(ITEMS_KEY, text);
    storedText = text;
    storedItems = items;
  }

  async function archiveAndWriteValue(
    { retainedItems, evictedItems, text }: Partition,
    now: number,
  ): Promise<void> {
    const storedIds = new Set(storedItems.map((item) => item.id));
    const isNewAlarm = (item: PostponedItem): boolean =>
      !storedIds.has(item.id) && hasActiveAlarm(item, now);
    // The archive is written first. After a kill in between, the copy under `items` wins.
    await archive.putItems(evictedItems.filter((item) => !isNewAlarm(item)));
    await writeValue(text, retainedItems);
    // `load` looks for archived alarms only if `items` is full, so new ones wait until it is.
    await archive.putItems(evictedItems.filter(isNewAlarm));
  }

  return {
    async load(now) {
      const { items, text, isDamaged } = await readItemList(storage, ITEMS_KEY);
      storedText = text;
      storedItems = items;
      const archivedItems = isValueFull(text) ? await archive.readAll() : [];
      const alarmItems = archivedItems.filter((item) => hasActiveAlarm(item, now));
      return { items: deduplicateItems([...alarmItems, ...items]), isDamaged };
    },

    async save(items, now) {
      if (items === savedItems) return [];
      const partition = partitionItems(items, storedItems, now);
      const { retainedItems, evictedItems, text } = partition;
      if (evictedItems.length === 0) await writeValue(text, retainedItems);
      else await archiveAndWriteValue(partition, now);
      // Many answers in one write can exceed the limit. The next call archives them.
      savedItems = exceedsByteLimit(text) ? null : items;
      return evictedItems.filter((item) => !hasActiveAlarm(item, now));
    },

    isStoredOpen: (itemId) => storedItems.some((item) => item.id === itemId && isOpen(item)),
  };
}
