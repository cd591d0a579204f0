import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { StoreApi } from 'zustand/vanilla';

import { applyElapsedTime } from '@/domain/itemTransitions';
import { SECOND_MS } from '@/domain/time';
import type { Unsubscribe } from '@/services/types';

import type { ActionContext } from './actionContext';
import type { PermissionActions } from './actions/permissionActions';
import { type AppState, readSystemState } from './appState';

const DUE_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** Keeps the loaded state in step with the clock and the system while the app's UI is mounted. */
export function startLifecycle(
  context: ActionContext,
  store: StoreApi<AppState>,
  permissionActions: PermissionActions,
): Unsubscribe {
  const { getState, setState, services } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Fires after 30 seconds, or sooner if an item becomes due or the day ends before that. */
  function restartTimer(): void {
    clearTimeout(timer);
    const { isForeground, today, items } = getState();
    if (!isForeground) return;
    const now = services.getTime();
    let nextTime = Math.min(now + DUE_CHECK_INTERVAL_MS, startOfDay(addDays(today, 1)).getTime());
    for (const item of items) {
      if (item.status === 'pending') nextTime = Math.min(nextTime, Date.parse(item.dueAt));
    }
    timer = setTimeout(() => void checkDueItems(), nextTime - now);
  }

  /** The commit also retries a failed write or a failed schedule. */
  function checkDueItems(): Promise<void> {
    const items = applyElapsedTime(getState().items, services.getTime());
    setState({ ...readSystemState(services), items });
    restartTimer();
    return context.commitChanges();
  }

  async function handleForeground(): Promise<void> {
    context.reconciler.invalidate();
    await Promise.all([
      checkDueItems(),
      permissionActions.refreshNotificationAccess(),
      permissionActions.refreshCalendarAccess(),
    ]);
  }

  async function handleBackground(): Promise<void> {
    clearTimeout(timer);
    setState({ isForeground: false, banner: null, toast: null });
    // The last chance before the next foreground to retry a write and to fill free slots.
    await context.commitChanges();
  }

  const subscriptions = [
    store.subscribe((state, previous) => {
      if (state.items !== previous.items) restartTimer();
    }),
    services.notifier.addReceivedListener(() => void checkDueItems()),
    services.system.addFontScaleListener(() => {
      setState({ fontScale: services.system.getFontScale() });
    }),
    services.system.addForegroundListener((isForeground) => {
      void (isForeground ? handleForeground() : handleBackground());
    }),
  ];
  void handleForeground();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(timer);
  };
}
