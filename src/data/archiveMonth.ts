import type { PostponedItem } from '@/domain/item';

/** Returns the UTC month of `timestamp` as the number YYYYMM. */
export function getArchiveMonth(timestamp: string): number {
  return Number(timestamp.slice(0, 4) + timestamp.slice(5, 7));
}

/** An open item, which has no archive yet, is grouped by its creation month. */
export function groupByArchiveMonth<Item extends PostponedItem>(
  items: readonly Item[],
): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const month = getArchiveMonth(item.resolvedAt ?? item.createdAt);
    const group = groups.get(month);
    if (group === undefined) groups.set(month, [item]);
    else group.push(item);
  }
  return groups;
}
