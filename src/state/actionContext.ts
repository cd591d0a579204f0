import type { StoreApi } from 'zustand/vanilla';

import type { PostponedItem } from '@/domain/item';
import type { Locale } from '@/i18n/locale';
import type { CoreServices } from '@/services/types';

import type { AppState } from './appState';
import {
  createNotificationReconciler,
  type NotificationReconciler,
} from './notificationReconciler';
import { createPersistence, type Persistence } from './persistence';
import { selectItem, selectLocale } from './selectors';

/** What the actions of every topic share. */
export interface ActionContext extends Pick<StoreApi<AppState>, 'getState' | 'setState'> {
  services: CoreServices;
  persistence: Persistence;
  reconciler: NotificationReconciler;
  getLocale: () => Locale;
  showToast: (text: string) => void;
  /** Returns whether `update` produced a new item. An archived item rejoins the working set. */
  updateItem: (itemId: string, update: (item: PostponedItem) => PostponedItem) => boolean;
  /** Stores the state, then reconciles notifications. Failures are reported through the state. */
  commitChanges: () => Promise<void>;
  dismissNotifications: (itemId: string) => Promise<void>;
  commitAndDismissNotifications: (itemId: string) => Promise<void>;
  /** Resolves to whether `task` succeeded, and logs its error otherwise. */
  tryOperation: (operation: string, task: () => Promise<unknown>) => Promise<boolean>;
}

export function createActionContext(
  services: CoreServices,
  store: StoreApi<AppState>,
): ActionContext {
  const { getState, setState } = store;
  const persistence = createPersistence(services, store);
  const reconciler = createNotificationReconciler(services, store, persistence.storage.isReadOnly);

  const tryOperation: ActionContext['tryOperation'] = async (operation, task) => {
    try {
      await task();
      return true;
    } catch (error) {
      services.logError(operation, error);
      return false;
    }
  };

  async function commitChanges(): Promise<void> {
    // Storage and the reconciler have separate queues, so a slow notifier never delays a write.
    await persistence.saveState();
    await reconciler.reconcile();
    // Writes only if the reconciler changed a `notificationId`.
    await persistence.saveState();
  }

  async function dismissNotifications(itemId: string): Promise<void> {
    await tryOperation('notifier.dismiss', () => services.notifier.dismiss(itemId));
  }

  return {
    getState,
    setState,
    services,
    persistence,
    reconciler,
    tryOperation,
    commitChanges,
    dismissNotifications,
    getLocale: () => selectLocale(getState()),
    showToast: (text) => setState({ toast: { text } }),

    updateItem(itemId, update) {
      const item = selectItem(getState(), itemId);
      if (item === undefined) return false;
      const updatedItem = update(item);
      if (updatedItem === item) return false;

      const { items, archive } = getState();
      if (items.includes(item)) {
        setState({ items: items.map((other) => (other === item ? updatedItem : other)) });
      } else {
        const archivedItems = archive.items.filter((other) => other !== item);
        setState({ items: [...items, updatedItem], archive: { ...archive, items: archivedItems } });
      }
      return true;
    },

    async commitAndDismissNotifications(itemId) {
      await Promise.all([commitChanges(), dismissNotifications(itemId)]);
    },
  };
}
