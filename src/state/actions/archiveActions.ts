import { filterHistory, type HistoryFilter } from '@/domain/history';
import type { ResolvedItem } from '@/domain/item';

import type { ActionContext } from '../actionContext';
import type { AppState } from '../appState';
import { getLoadedHistory, selectIsRecentHistoryLoaded, selectItem } from '../selectors';

/** Each action reads only as many archive months as its screen needs. */
export interface ArchiveActions {
  /** Loads the 60 days that statistics and suggestions read. */
  loadRecentHistory: () => Promise<void>;
  loadHistory: (filter: HistoryFilter, itemCount: number) => Promise<void>;
  loadItem: (itemId: string) => Promise<void>;
}

export function createArchiveActions(context: ActionContext): ArchiveActions {
  const { getState, setState, tryOperation } = context;
  const { archiveRepository, enqueue } = context.persistence;

  function addToCache(loadedItems: ResolvedItem[], loadedFromMonth: number): void {
    const { items, archive } = getState();
    const knownIds = new Set([...items, ...archive.items].map((item) => item.id));
    const newItems = loadedItems.filter((item) => !knownIds.has(item.id));
    setState({ archive: { items: archive.items.concat(newItems), loadedFromMonth } });
  }

  async function loadNextMonth(): Promise<void> {
    const months = await archiveRepository.listMonths();
    const { loadedFromMonth } = getState().archive;
    const [month, olderMonth] = months.filter((candidate) => candidate < loadedFromMonth);
    const monthItems = month === undefined ? [] : await archiveRepository.readMonth(month);
    addToCache(monthItems, olderMonth === undefined ? 0 : olderMonth + 1);
  }

  async function loadUntil(hasEnough: (state: AppState) => boolean): Promise<void> {
    while (getState().archive.loadedFromMonth > 0 && !hasEnough(getState())) {
      // One month per queued task, so a capture is stored between two of them.
      const isLoaded = await tryOperation('loadArchiveMonth', () => enqueue(loadNextMonth));
      // `storageStatus` reports the failure, and the screens show what is in memory.
      if (!isLoaded) addToCache([], 0);
    }
  }

  return {
    loadRecentHistory: () => loadUntil(selectIsRecentHistoryLoaded),

    loadHistory: (filter, itemCount) =>
      loadUntil(
        ({ items, archive }) =>
          filterHistory(getLoadedHistory(items, archive), filter).length >= itemCount,
      ),

    async loadItem(itemId) {
      if (selectItem(getState(), itemId) || getState().archive.loadedFromMonth === 0) return;
      await tryOperation('loadItem', () =>
        enqueue(async () => {
          const item = await archiveRepository.findItem(itemId);
          if (item !== undefined) addToCache([item], getState().archive.loadedFromMonth);
        }),
      );
    },
  };
}
