import type { StoreApi } from 'zustand/vanilla';

import {
  getNotificationId,
  MAX_SCHEDULED_COUNT,
  type PlannedNotification,
  planNotifications,
} from '@/domain/notificationPlan';
import type { Language } from '@/domain/settings';
import type { CoreServices } from '@/services/types';

import type { AppState } from './appState';
import { getNotificationContent, getNotificationLabels } from './notificationContent';
import { selectLocale } from './selectors';
import { createSerialQueue } from './serialQueue';

interface KnownRequest {
  fireTime: number;
  /** The serialized options, or null when the request may no longer be armed. */
  signature: string | null;
}

/** The only code that schedules or cancels. It makes the system's requests match the plan. */
export interface NotificationReconciler {
  configureNotifier: () => Promise<void>;
  /** Calls the notifier only for what changed. A failed call is retried by the next run. */
  reconcile: () => Promise<void>;
  /** Makes the next run find orphans and reschedule everything, as a force-stop requires. */
  invalidate: () => void;
  isScheduled: (notificationId: string) => boolean;
}

export function createNotificationReconciler(
  { notifier, getTime, logError }: CoreServices,
  { getState, setState }: StoreApi<AppState>,
  isStorageReadOnly: () => boolean,
): NotificationReconciler {
  const enqueue = createSerialQueue();
  const requests = new Map<string, KnownRequest>();
  let configuredLanguage: Language | null = null;
  let isStale = true;
  /** Requests that may belong to unreadable items. They keep their slots and are not cancelled. */
  let protectedCount = 0;

  async function configureNotifier(): Promise<void> {
    const locale = selectLocale(getState());
    if (locale.language === configuredLanguage) return;
    await notifier.configure(getNotificationLabels(locale));
    configuredLanguage = locale.language;
  }

  function isScheduled(notificationId: string): boolean {
    return typeof requests.get(notificationId)?.signature === 'string';
  }

  async function reloadRequests(): Promise<void> {
    isStale = false;
    for (const request of requests.values()) request.signature = null;
    try {
      const unknownIds = (await notifier.listScheduled()).filter((id) => !requests.has(id));
      protectedCount = isStorageReadOnly() ? unknownIds.length : 0;
      if (isStorageReadOnly()) return;
      for (const id of unknownIds) requests.set(id, { fireTime: 0, signature: null });
    } catch (error) {
      isStale = true;
      logError('notifier.listScheduled', error);
    }
  }

  async function cancelRequest(notificationId: string): Promise<void> {
    try {
      await notifier.cancel(notificationId);
      requests.delete(notificationId);
    } catch (error) {
      // The request keeps its slot, so iOS may drop a planned one, which the next run restores.
      isStale = true;
      logError('notifier.cancel', error);
    }
  }

  /** Resolves to whether no call failed. A missing permission is not a failure. */
  async function scheduleChanged(notifications: PlannedNotification[]): Promise<boolean> {
    const locale = selectLocale(getState());
    const { vibrate } = getState().settings;
    let isSuccessful = true;
    for (const notification of notifications) {
      const { id, item, fireTime } = notification;
      const content = getNotificationContent(notification, locale);
      const options = { notificationId: id, vibrate, ...content };
      const signature = JSON.stringify([fireTime, options]);
      if (requests.get(id)?.signature === signature) continue;
      try {
        const scheduledId = await notifier.schedule(item?.id ?? null, new Date(fireTime), options);
        if (scheduledId === null) break;
        requests.set(id, { fireTime, signature });
      } catch (error) {
        isSuccessful = false;
        logError('notifier.schedule', error);
      }
    }
    return isSuccessful;
  }

  async function applyPlan(): Promise<boolean> {
    await configureNotifier();
    if (isStale) await reloadRequests();
    const now = getTime();
    const { upcoming, elapsedIds } = planNotifications(getState(), now);
    const planned = upcoming.slice(0, Math.max(0, MAX_SCHEDULED_COUNT - protectedCount));
    const plannedIds = new Set(planned.map(({ id }) => id));

    // Cancelling comes first, because iOS keeps the last 64 added and not the soonest.
    for (const [id, request] of [...requests]) {
      const isElapsed = request.fireTime <= now;
      // A delivered request has to be scheduled again if the clock moves back past its time.
      if (isElapsed) request.signature = null;
      const mayBeDeliveredLate = isElapsed && elapsedIds.has(id);
      if (!plannedIds.has(id) && !mayBeDeliveredLate) await cancelRequest(id);
    }
    return scheduleChanged(planned);
  }

  function updateNotificationIds(): void {
    const { items } = getState();
    const updatedItems = items.map((item) => {
      if (item.status !== 'pending') return item;
      const firstId = getNotificationId('first', item.id);
      const notificationId = isScheduled(firstId) ? firstId : null;
      return item.notificationId === notificationId ? item : { ...item, notificationId };
    });
    if (updatedItems.some((item, index) => item !== items[index]))
      setState({ items: updatedItems });
  }

  async function runReconciliation(): Promise<void> {
    const { isLoaded, items } = getState();
    // Before the load, every stored item's request would look like an orphan.
    if (!isLoaded) return;
    const isSuccessful = await applyPlan().catch((error: unknown) => {
      logError('reconcileNotifications', error);
      return false;
    });
    setState({ hasScheduleFailure: !isSuccessful });
    // Items that changed during this run are followed by a run of their own.
    if (getState().items === items) updateNotificationIds();
  }

  return {
    configureNotifier,
    reconcile: () => enqueue(runReconciliation),
    invalidate() {
      isStale = true;
    },
    isScheduled,
  };
}
