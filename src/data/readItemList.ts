import type { PostponedItem } from '@/domain/item';

import type { GuardedStorage } from './guardedStorage';
import { parseItems } from './itemSchema';
import { parseJson } from './json';

export interface ItemList {
  items: PostponedItem[];
  text: string;
  isDamaged: boolean;
}

/** Reads the valid items under `key` and preserves whatever is not valid. */
export async function readItemList(storage: GuardedStorage, key: string): Promise<ItemList> {
  const text = (await storage.getItem(key)) ?? '[]';
  const records = parseJson(text);
  if (!Array.isArray(records)) {
    storage.preserveText(key, text);
    return { items: [], text, isDamaged: true };
  }
  const { items, damagedRecords } = parseItems(records);
  const isDamaged = damagedRecords.length > 0;
  if (isDamaged) storage.preserveText(key, JSON.stringify(damagedRecords));
  return { items, text, isDamaged };
}
