import { markDue, markSnoozed } from '@/domain/itemTransitions';
import { getNotificationId, getPromptTime, TEST_NOTIFICATION_ID } from '@/domain/notificationPlan';
import { SECOND_MS } from '@/domain/time';
import type { NotificationResponse } from '@/services/types';

import type { ActionContext } from '../actionContext';
import { selectItem } from '../selectors';

import type { ArchiveActions } from './archiveActions';
import type { RecallActions } from './recallActions';

const TEST_NOTIFICATION_DELAY_MS = 5 * SECOND_MS;

export type NotificationDestination =
  { screen: 'capture' | 'reminderCheck' } | { screen: 'recall' | 'task'; itemId: string };

export interface NotificationActions {
  /** Applies a tap or a snooze, and resolves to the screen that should open. */
  handleNotificationResponse: (response: NotificationResponse) => Promise<NotificationDestination>;
  sendTestNotification: () => Promise<void>;
}

export function createNotificationActions(
  context: ActionContext,
  { checkRecallable }: RecallActions,
  { loadItem }: ArchiveActions,
  loadState: () => Promise<void>,
): NotificationActions {
  const { getState, setState, services, getLocale, showToast } = context;

  function snoozeItem(itemId: string): void {
    context.updateItem(itemId, (item) => markSnoozed(item, services.getTime()));
    const item = selectItem(getState(), itemId);
    if (item === undefined) return;
    const { t, formatTime } = getLocale();
    showToast(t('item.snoozed', { time: formatTime(getPromptTime(item, getState().settings)) }));
  }

  return {
    async handleNotificationResponse({ notificationId, itemId, action }) {
      if (!getState().isLoaded) await loadState();
      if (itemId === null) return { screen: 'reminderCheck' };
      if (notificationId === getNotificationId('alarm', itemId)) {
        await loadItem(itemId);
        if (selectItem(getState(), itemId) !== undefined) return { screen: 'task', itemId };
      }

      // A delivered notification opens its item even if the clock has since moved back.
      context.updateItem(itemId, markDue);
      if (!(await checkRecallable(itemId))) return { screen: 'capture' };
      if (action === 'open') return { screen: 'recall', itemId };

      snoozeItem(itemId);
      await context.commitAndDismissNotifications(itemId);
      return { screen: 'capture' };
    },

    async sendTestNotification() {
      setState({ testNotificationTime: services.getTime() + TEST_NOTIFICATION_DELAY_MS });
      context.reconciler.invalidate();
      await context.commitChanges();
      const isSent =
        context.reconciler.isScheduled(TEST_NOTIFICATION_ID) &&
        !getState().notificationAccess?.isChannelBlocked;
      showToast(getLocale().t(isSent ? 'check.testSent' : 'check.testFailed'));
    },
  };
}
