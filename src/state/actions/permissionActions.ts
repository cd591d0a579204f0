import type { ActionContext } from '../actionContext';
import type { CalendarSynchronizer } from '../calendarSync';

export interface PermissionActions {
  refreshNotificationAccess: () => Promise<void>;
  refreshCalendarAccess: () => Promise<void>;
  requestNotificationPermission: () => Promise<void>;
  requestExactAlarms: () => Promise<void>;
  requestCalendarPermission: () => Promise<void>;
  /** Runs a call that opens system UI, and shows a toast if the system refuses. */
  openSystemUi: (open: () => Promise<unknown>) => Promise<void>;
}

export function createPermissionActions(
  context: ActionContext,
  calendarSynchronizer: CalendarSynchronizer,
): PermissionActions {
  const { getState, setState, reconciler, tryOperation } = context;
  const { notifier, calendar } = context.services;

  async function openSystemUi(open: () => Promise<unknown>): Promise<void> {
    const isOpened = await tryOperation('openSystemUi', open);
    if (!isOpened) context.showToast(context.getLocale().t('common.failed'));
  }

  async function refreshNotificationAccess(): Promise<void> {
    await tryOperation('notifier.getAccess', async () => {
      await reconciler.configureNotifier();
      setState({ notificationAccess: await notifier.getAccess(getState().settings.vibrate) });
    });
  }

  async function requestNotificationAccess(request: () => Promise<void>): Promise<void> {
    await openSystemUi(async () => {
      // Android shows no prompt until a channel exists.
      await reconciler.configureNotifier();
      await request();
    });
    await refreshNotificationAccess();
    reconciler.invalidate();
    await context.commitChanges();
  }

  return {
    refreshNotificationAccess,
    refreshCalendarAccess: calendarSynchronizer.refreshAccess,
    requestNotificationPermission: () => requestNotificationAccess(notifier.requestPermission),
    requestExactAlarms: () => requestNotificationAccess(notifier.requestExactAlarms),
    async requestCalendarPermission() {
      await openSystemUi(calendar.requestPermission);
      await calendarSynchronizer.refreshAccess();
    },
    openSystemUi,
  };
}
