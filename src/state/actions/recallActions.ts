import { type DetailValues, toRecallDetails, validateDetails } from '@/domain/detailForm';
import { isDue, isResolved, type PostponedItem } from '@/domain/item';
import { applyElapsedTime, markForgotten, markRecalled } from '@/domain/itemTransitions';

import type { ActionContext } from '../actionContext';
import type { CalendarSynchronizer } from '../calendarSync';
import { selectItem } from '../selectors';

import type { ArchiveActions } from './archiveActions';

export interface RecallActions {
  /** Resolves to whether the item is due. If it is not, a toast says why. */
  checkRecallable: (itemId: string) => Promise<boolean>;
  forgetItem: (itemId: string) => Promise<void>;
  showForgottenBanner: (item: PostponedItem) => void;
  /** Updates the store synchronously, unless `values` is invalid or the item is not due. */
  recallItem: (itemId: string, values: DetailValues) => Promise<void>;
  /** Null `values` remove the draft. */
  setDraft: (draftKey: string, values: DetailValues | null) => void;
}

export function createRecallActions(
  context: ActionContext,
  calendarSynchronizer: CalendarSynchronizer,
  { loadItem }: ArchiveActions,
): RecallActions {
  const { getState, setState, services } = context;

  function getRefusalText(item: PostponedItem | undefined): string {
    const { t, formatTimeMessage } = context.getLocale();
    if (item === undefined && context.persistence.storage.isReadOnly()) return t('item.unreadable');
    if (item === undefined || item.status === 'cancelled') return t('item.cancelled');
    if (isResolved(item)) return t('item.answered');
    return formatTimeMessage('pending.notDue', item.dueAt, services.getTime());
  }

  return {
    async checkRecallable(itemId) {
      await loadItem(itemId);
      setState({ items: applyElapsedTime(getState().items, services.getTime()) });
      const item = selectItem(getState(), itemId);
      if (item !== undefined && isDue(item)) return true;
      context.showToast(getRefusalText(item));
      return false;
    },

    async forgetItem(itemId) {
      if (!context.updateItem(itemId, (item) => markForgotten(item, services.getTime()))) return;
      await context.commitAndDismissNotifications(itemId);
    },

    showForgottenBanner: (item) => setState({ banner: { kind: 'forgotten', item } }),

    async recallItem(itemId, values) {
      const now = services.getTime();
      if (validateDetails(values, now).length > 0) return;
      const details = toRecallDetails(values, now);
      if (!context.updateItem(itemId, (item) => markRecalled(item, details, now))) return;
      await Promise.all([
        calendarSynchronizer.syncEvent(itemId, { isFirstAttempt: true }),
        context.dismissNotifications(itemId),
      ]);
    },

    setDraft(draftKey, values) {
      const drafts = new Map(getState().drafts);
      if (values === null) drafts.delete(draftKey);
      else drafts.set(draftKey, values);
      setState({ drafts });
    },
  };
}
