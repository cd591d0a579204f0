import { isOpen, isResolved, type PostponedItem } from './item';
import type { Settings } from './settings';

/**
 * Returns the backup's items that add something: unknown ids, and answers to items that are still
 * open here. The other phone's notification and calendar ids are dropped.
 */
export function selectImportedItems(
  backupItems: readonly PostponedItem[],
  localItems: readonly PostponedItem[],
): PostponedItem[] {
  const localItemsById = new Map(localItems.map((item) => [item.id, item]));
  return backupItems
    .filter((item) => canReplace(localItemsById.get(item.id), item))
    .map((item) => ({
      ...item,
      notificationId: null,
      calendarEventId: null,
      calendarSync: item.calendarSync === 'synced' ? 'none' : item.calendarSync,
    }));
}

export function mergeItems(
  localItems: readonly PostponedItem[],
  importedItems: readonly PostponedItem[],
): PostponedItem[] {
  const itemsById = new Map(localItems.map((item) => [item.id, item]));
  for (const item of importedItems) {
    if (canReplace(itemsById.get(item.id), item)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** Takes the backup's value for each portable setting that the user has not changed here. */
export function mergeSettings(local: Settings, backup: Settings, defaults: Settings): Settings {
  const defaultValues = new Map<string, unknown>(Object.entries(defaults));
  const changedEntries = Object.entries(local).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues.get(field)),
  );
  const { calendarId, demoMode, onboardingDone } = local;
  return { ...backup, ...Object.fromEntries(changedEntries), calendarId, demoMode, onboardingDone };
}

function canReplace(localItem: PostponedItem | undefined, importedItem: PostponedItem): boolean {
  return localItem === undefined || (isOpen(localItem) && isResolved(importedItem));
}
