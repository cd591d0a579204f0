import { mergeItems } from '@/domain/backupMerge';
import { applyElapsedTime } from '@/domain/itemTransitions';

import type { ActionContext } from '../actionContext';
import { EMPTY_ARCHIVE, UNLOADED_ARCHIVE } from '../appState';

export interface StorageActions {
  /** Reads `settings` and `items` once, however often it is called. */
  loadState: () => Promise<void>;
  retrySave: () => Promise<void>;
  /** Erases the keys that cannot be read, and keeps the rest and this launch's items. */
  startFresh: () => Promise<void>;
}

export function createStorageActions(context: ActionContext): StorageActions {
  const { getState, setState, services, persistence, tryOperation } = context;
  let loadPromise: Promise<void> | undefined;

  async function readState(): Promise<void> {
    const now = services.getTime();
    const storedSettings = await persistence.settingsRepository.load(getState().settings);
    setState({ settings: storedSettings.settings });
    const storedItems = await persistence.itemRepository.load(now);
    setState({
      items: applyElapsedTime(mergeItems(getState().items, storedItems.items), now),
      archive: UNLOADED_ARCHIVE,
    });
    if (storedSettings.isDamaged || storedItems.isDamaged) {
      context.showToast(context.getLocale().t('storage.damaged'));
    }
  }

  async function loadInitialState(): Promise<void> {
    const isRead = await tryOperation('loadState', () => persistence.enqueue(readState));
    if (!isRead) {
      if (!persistence.storage.isReadOnly()) persistence.storage.setReadOnly('unreadable');
      // Skips the intro, which would hide the notice and suggest a fresh install.
      setState({
        archive: EMPTY_ARCHIVE,
        settings: { ...getState().settings, onboardingDone: true },
      });
    }
    setState({ isLoaded: true });
  }

  return {
    loadState: () => (loadPromise ??= loadInitialState()),
    retrySave: persistence.saveState,

    async startFresh() {
      if (getState().storageStatus !== 'unreadableAgain') return;
      const isReset = await tryOperation('startFresh', () =>
        persistence.enqueue(async () => {
          await persistence.storage.removeUnreadableKeys();
          await readState();
        }),
      );
      if (!isReset) context.showToast(context.getLocale().t('common.failed'));
      context.reconciler.invalidate();
      await context.commitChanges();
    },
  };
}
