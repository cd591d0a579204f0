import type { StoreApi } from 'zustand/vanilla';

import { type ArchiveRepository, createArchiveRepository } from '@/data/archiveRepository';
import { createGuardedStorage, type GuardedStorage } from '@/data/guardedStorage';
import { createItemRepository, type ItemRepository } from '@/data/itemRepository';
import { createSettingsRepository, type SettingsRepository } from '@/data/settingsRepository';
import type { PostponedItem, ResolvedItem } from '@/domain/item';
import type { CoreServices } from '@/services/types';

import type { AppState } from './appState';
import { createSerialQueue, type SerialQueue } from './serialQueue';

export interface Persistence {
  storage: GuardedStorage;
  settingsRepository: SettingsRepository;
  itemRepository: ItemRepository;
  archiveRepository: ArchiveRepository;
  /** Every repository call goes through this queue, so no write overtakes another. */
  enqueue: SerialQueue;
  /** Stores the latest state. A failure sets `storageStatus`, and the next call retries. */
  saveState: () => Promise<void>;
}

export function createPersistence(
  services: CoreServices,
  { getState, setState }: StoreApi<AppState>,
): Persistence {
  const storage = createGuardedStorage(services, (storageStatus) => setState({ storageStatus }));
  const settingsRepository = createSettingsRepository(storage);
  const archiveRepository = createArchiveRepository(storage);
  const itemRepository = createItemRepository(storage, archiveRepository);
  const enqueue = createSerialQueue();

  function moveToArchiveCache(archivedItems: ResolvedItem[]): void {
    const { items, archive } = getState();
    // Compared by identity: an item that was edited during the write stays in the working set.
    const remainingItems = new Set<PostponedItem>(items);
    const movedItems = archivedItems.filter((item) => remainingItems.delete(item));
    setState({
      items: [...remainingItems],
      archive: { ...archive, items: archive.items.concat(movedItems) },
    });
  }

  async function writeState(): Promise<void> {
    const { isLoaded, settings, items } = getState();
    if (!isLoaded || storage.isReadOnly()) return;
    try {
      await settingsRepository.save(settings);
      const archivedItems = await itemRepository.save(items, services.getTime());
      if (archivedItems.length > 0) moveToArchiveCache(archivedItems);
      setState({ storageStatus: 'ok' });
    } catch (error) {
      services.logError('saveState', error);
      if (!storage.isReadOnly()) setState({ storageStatus: 'writeFailed' });
    }
  }

  return {
    storage,
    settingsRepository,
    itemRepository,
    archiveRepository,
    enqueue,
    saveState: () => enqueue(writeState),
  };
}
