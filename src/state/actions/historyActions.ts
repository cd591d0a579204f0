import {
  type DetailValues,
  toDetailValues,
  toRecallDetails,
  validateDetails,
} from '@/domain/detailForm';
import {
  getLocalAlarmTime,
  isOpen,
  isResolved,
  mayHaveEvent,
  type PostponedItem,
} from '@/domain/item';

import type { ActionContext } from '../actionContext';
import { EMPTY_ARCHIVE, UNLOADED_ARCHIVE } from '../appState';
import type { CalendarSynchronizer } from '../calendarSync';
import { selectItem } from '../selectors';

export interface HistoryActions {
  /** Updates the store synchronously, unless `values` is invalid or the item is not recalled. */
  editItem: (itemId: string, values: DetailValues) => Promise<void>;
  retryCalendarSync: (itemId: string) => Promise<void>;
  /** Resolves to whether the item is gone. If it is not, a toast says why. */
  deleteItem: (itemId: string, options: { deletesEvent: boolean }) => Promise<boolean>;
  /** Removes resolved and cancelled items. Open items and calendar events stay. */
  clearHistory: () => Promise<void>;
}

export function createHistoryActions(
  context: ActionContext,
  { syncEvent, removeEvent }: CalendarSynchronizer,
): HistoryActions {
  const { getState, setState, services, getLocale, showToast, tryOperation } = context;
  const { archiveRepository, enqueue, storage } = context.persistence;

  function checkWritable(): boolean {
    if (storage.isReadOnly()) showToast(getLocale().t('backup.error.storageFailed'));
    return !storage.isReadOnly();
  }

  return {
    async editItem(itemId, values) {
      const now = services.getTime();
      const item = selectItem(getState(), itemId);
      if (item?.status !== 'recalled') return;
      const savedSchedule = toDetailValues(item).schedule;
      if (validateDetails(values, now, savedSchedule).length > 0) return;

      const editedItem = { ...item, ...toRecallDetails(values, now, savedSchedule) };
      context.updateItem(itemId, () => editedItem);
      if ([item, editedItem].some(mayHaveEvent)) await syncEvent(itemId, { isFirstAttempt: false });
      else await context.commitChanges();
    },

    async retryCalendarSync(itemId) {
      await syncEvent(itemId, { isFirstAttempt: false });
      if (selectItem(getState(), itemId)?.calendarSync === 'failed') {
        showToast(getLocale().t('common.failed'));
      }
    },

    async deleteItem(itemId, { deletesEvent }) {
      const item = selectItem(getState(), itemId);
      if (item === undefined || !isResolved(item)) return item === undefined;
      if (!checkWritable()) return false;
      if (deletesEvent && !(await removeEvent(itemId))) {
        showToast(getLocale().t('sync.removeFailed'));
        return false;
      }
      // The archive goes first: a copy left there would come back once `items` drops its own.
      const isDeleted = await tryOperation('deleteItem', () =>
        enqueue(async () => {
          await archiveRepository.removeItem(item);
          const isOther = (other: PostponedItem): boolean => other.id !== itemId;
          const { items, archive } = getState();
          setState({
            items: items.filter(isOther),
            archive: { ...archive, items: archive.items.filter(isOther) },
          });
        }),
      );
      if (!isDeleted) showToast(getLocale().t('common.failed'));
      await context.commitAndDismissNotifications(itemId);
      return isDeleted;
    },

    async clearHistory() {
      if (!checkWritable()) return;
      const alarmItems = getState().items.filter((item) => getLocalAlarmTime(item) !== null);
      const isCleared = await enqueue(async () => {
        const isRemoved = await tryOperation('clearHistory', archiveRepository.removeAll);
        if (isRemoved) setState({ items: getState().items.filter(isOpen), archive: EMPTY_ARCHIVE });
        else setState({ archive: UNLOADED_ARCHIVE });
        return isRemoved;
      });
      await context.commitChanges();
      const isStored = isCleared && getState().storageStatus === 'ok';
      showToast(getLocale().t(isStored ? 'settings.cleared' : 'common.failed'));
      if (!isCleared) return;
      for (const item of alarmItems) await context.dismissNotifications(item.id);
    },
  };
}
