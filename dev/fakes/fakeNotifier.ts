import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  NotificationAccess,
  NotificationLabels,
  NotificationOptions,
  NotificationResponse,
  Notifier,
} from '@/services/types';

import { createEmitter } from './emitter';
import type { FakeClock } from './fakeClock';

const SYSTEM_REQUEST_LIMIT = 64;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export interface FakeNotification extends NotificationOptions {
  itemId: string | null;
  fireTime: number;
  /** False after a force-stop: the request is still listed and never fires. */
  isArmed: boolean;
}

interface FakeNotifierState extends NotificationAccess {
  promptAnswer: 'granted' | 'denied';
  isThrowing: boolean;
  labels: NotificationLabels | null;
  scheduled: FakeNotification[];
  /** The notification tray. */
  delivered: FakeNotification[];
}

export interface FakeNotifier extends Notifier {
  state: StoreApi<FakeNotifierState>;
  /** With no listener, the response launches the app and waits for the first one. */
  tapNotification: (
    notification: FakeNotification,
    action?: NotificationResponse['action'],
  ) => void;
  forceStop: () => void;
}

export function createFakeNotifier(clock: FakeClock): FakeNotifier {
  const state = createStore<FakeNotifierState>(() => ({
    permission: 'undetermined',
    isChannelBlocked: false,
    exactAlarms: 'granted',
    promptAnswer: 'granted',
    isThrowing: false,
    labels: null,
    scheduled: [],
    delivered: [],
  }));
  const { getState, setState } = state;
  const receivedEvents = createEmitter();
  const responseEvents = createEmitter<NotificationResponse>();
  let launchResponse: NotificationResponse | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function deliverDueNotifications(): void {
    const { scheduled, delivered, permission, isChannelBlocked } = getState();
    const due = scheduled.filter(({ isArmed, fireTime }) => isArmed && fireTime <= clock.getTime());
    setScheduled(scheduled.filter((notification) => !due.includes(notification)));
    if (due.length === 0 || permission !== 'granted' || isChannelBlocked) return;
    const dueIds = due.map(({ notificationId }) => notificationId);
    due.sort((first, second) => first.fireTime - second.fireTime);
    setState({ delivered: [...omitIds(delivered, dueIds), ...due] });
    receivedEvents.emit();
  }

  function setScheduled(scheduled: FakeNotification[]): void {
    setState({ scheduled });
    clearTimeout(timer);
    const fireTimes = scheduled.filter(({ isArmed }) => isArmed).map(({ fireTime }) => fireTime);
    if (fireTimes.length === 0) return;
    const timeoutMs = Math.max(0, Math.min(...fireTimes) - clock.getTime());
    timer = setTimeout(deliverDueNotifications, Math.min(timeoutMs, MAX_TIMEOUT_MS));
  }

  function throwIfFailing(method: string): void {
    if (getState().isThrowing) throw new Error(`FakeNotifier.${method} failed: isThrowing is true`);
  }

  clock.state.subscribe(deliverDueNotifications);

  return {
    state,
    configure: async (labels) => setState({ labels }),
    async getAccess() {
      const { permission, isChannelBlocked, exactAlarms } = getState();
      return { permission, isChannelBlocked, exactAlarms };
    },
    async requestPermission() {
      if (getState().permission === 'undetermined')
        setState({ permission: getState().promptAnswer });
    },
    requestExactAlarms: async () => setState({ exactAlarms: 'granted' }),
    async schedule(itemId, dueAt, options) {
      throwIfFailing('schedule');
      if (getState().permission !== 'granted') return null;
      const notification = { ...options, itemId, fireTime: dueAt.getTime(), isArmed: true };
      const others = omitIds(getState().scheduled, [options.notificationId]);
      // As on iOS, the last requests added survive, not the soonest.
      setScheduled([...others, notification].slice(-SYSTEM_REQUEST_LIMIT));
      return options.notificationId;
    },
    async cancel(notificationId) {
      throwIfFailing('cancel');
      setScheduled(omitIds(getState().scheduled, [notificationId]));
    },
    async listScheduled() {
      throwIfFailing('listScheduled');
      return getState().scheduled.map(({ notificationId }) => notificationId);
    },
    async dismiss(itemId) {
      throwIfFailing('dismiss');
      setState({ delivered: getState().delivered.filter((other) => other.itemId !== itemId) });
    },
    addReceivedListener: receivedEvents.addListener,
    addResponseListener(listener) {
      if (launchResponse !== null) listener(launchResponse);
      launchResponse = null;
      return responseEvents.addListener(listener);
    },
    tapNotification({ notificationId, itemId }, action = 'open') {
      setState({ delivered: omitIds(getState().delivered, [notificationId]) });
      const response = { notificationId, itemId, action };
      if (!responseEvents.emit(response)) launchResponse = response;
    },
    forceStop() {
      setScheduled(
        getState().scheduled.map((notification) => ({ ...notification, isArmed: false })),
      );
    },
  };
}

function omitIds(notifications: FakeNotification[], ids: string[]): FakeNotification[] {
  return notifications.filter(({ notificationId }) => !ids.includes(notificationId));
}
