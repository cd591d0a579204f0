import { isResolved, type PostponedItem, type ResolvedItem } from '@/domain/item';

import { getArchiveMonth, groupByArchiveMonth } from './archiveMonth';
import type { GuardedStorage } from './guardedStorage';
import { deduplicateItems } from './itemSchema';
import { readItemList } from './readItemList';
import { splitBySize } from './valueSize';

// A key's index is YYYYMM followed by a four-digit part number. An item's `resolvedAt` never
// changes, so it names the only month that can hold the item, and no separate index is stored.
const KEY_PREFIX = 'items.archive.';
const PARTS_PER_MONTH = 10_000;

interface ArchivePart {
  index: number;
  items: PostponedItem[];
}

export interface ArchiveRepository {
  /** Resolves to YYYYMM numbers, newest first. */
  listMonths: () => Promise<number[]>;
  readMonth: (month: number) => Promise<ResolvedItem[]>;
  /** Reads every month, oldest first. */
  readAll: (onProgress?: (fraction: number) => void) => Promise<ResolvedItem[]>;
  findItem: (itemId: string) => Promise<ResolvedItem | undefined>;
  /** Adds `items`, replacing archived copies with the same ids. */
  putItems: (items: readonly ResolvedItem[]) => Promise<void>;
  removeItem: (item: ResolvedItem) => Promise<void>;
  removeAll: () => Promise<void>;
}

export function createArchiveRepository(storage: GuardedStorage): ArchiveRepository {
  async function listIndexes(): Promise<number[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => Number(key.slice(KEY_PREFIX.length)))
      .sort((first, second) => first - second);
  }

  async function listMonths(): Promise<number[]> {
    const indexes = await listIndexes();
    return [...new Set(indexes.map(getIndexMonth))].reverse();
  }

  async function readParts(month: number): Promise<ArchivePart[]> {
    const parts: ArchivePart[] = [];
    for (const index of await listIndexes()) {
      if (getIndexMonth(index) !== month) continue;
      const { items } = await readItemList(storage, KEY_PREFIX + index);
      parts.push({ index, items });
    }
    return parts;
  }

  async function readMonth(month: number): Promise<ResolvedItem[]> {
    const parts = await readParts(month);
    return deduplicateItems(parts.flatMap((part) => part.items).filter(isResolved));
  }

  async function writePart({ index, items }: ArchivePart): Promise<void> {
    if (items.length === 0) await storage.removeItem(KEY_PREFIX + index);
    else await storage.setItem(KEY_PREFIX + index, JSON.stringify(items));
  }

  async function removeFromParts(parts: ArchivePart[], itemIds: Set<string>): Promise<void> {
    for (const part of parts) {
      const items = part.items.filter((item) => !itemIds.has(item.id));
      if (items.length < part.items.length) await writePart({ ...part, items });
    }
  }

  async function putMonth(month: number, items: ResolvedItem[]): Promise<void> {
    const itemIds = new Set(items.map((item) => item.id));
    const earlierParts = await readParts(month);
    const lastPart = earlierParts.pop() ?? { index: month * PARTS_PER_MONTH, items: [] };
    const otherItems = lastPart.items.filter((item) => !itemIds.has(item.id));
    const newParts = splitBySize([...otherItems, ...items]).map((partItems, offset) => ({
      index: lastPart.index + offset,
      items: partItems,
    }));
    // Items only move to later parts, so writing those first makes a kill duplicate, never lose.
    for (const part of newParts.reverse()) await writePart(part);
    await removeFromParts(earlierParts, itemIds);
  }

  return {
    listMonths,
    readMonth,

    async readAll(onProgress) {
      const months = (await listMonths()).reverse();
      const monthItems: ResolvedItem[][] = [];
      for (const month of months) {
        monthItems.push(await readMonth(month));
        onProgress?.(monthItems.length / months.length);
      }
      return monthItems.flat();
    },

    async findItem(itemId) {
      for (const index of (await listIndexes()).reverse()) {
        // A text search is far cheaper than validating every part.
        const text = await storage.getItem(KEY_PREFIX + index);
        if (!text?.includes(`"id":${JSON.stringify(itemId)}`)) continue;
        const items = await readMonth(getIndexMonth(index));
        return items.find((item) => item.id === itemId);
      }
      return undefined;
    },

    async putItems(items) {
      for (const [month, group] of groupByArchiveMonth(items)) await putMonth(month, group);
    },

    async removeItem(item) {
      const parts = await readParts(getArchiveMonth(item.resolvedAt));
      await removeFromParts(parts, new Set([item.id]));
    },

    async removeAll() {
      for (const index of await listIndexes()) await storage.removeItem(KEY_PREFIX + index);
    },
  };
}

function getIndexMonth(index: number): number {
  return Math.floor(index / PARTS_PER_MONTH);
}
