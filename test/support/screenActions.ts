import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { PostponedItem } from '@/domain/item';
import type { NotificationResponse } from '@/services/types';

import type { FakeNotification } from '../../dev/fakes/fakeNotifier';

import { buildItem } from './buildItem';
import {
  advanceTime,
  type AppSetup,
  pressControl,
  renderApp,
  type RenderedApp,
  waitUntilInteractive,
} from './renderApp';
import { getControl } from './screenQueries';
import { listDelivered } from './storeQueries';

export const DETAIL_FIELD = 'What exactly was it?';

const DOUBLE_TAP_INTERVAL_MS = 100;

/** Presses a control and waits only for the interval between the taps of a double tap. */
export async function pressQuickly(name: string | RegExp, role = 'button') {
  await fireEvent.press(getControl(name, role));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

/** Delivers two presses before React renders the first, as a busy JavaScript thread does. */
export async function pressTwice(name: string | RegExp, role = 'button') {
  const { onClick } = getControl(name, role).props;
  // `fireEvent` would render in between, and a control that unmounts would miss the second press.
  await act(async () => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
  await waitUntilInteractive();
}

export async function typeText(fieldLabel: string, text: string) {
  const field = screen.getAllByLabelText(fieldLabel).find(({ type }) => type === 'TextInput');
  await fireEvent.changeText(field!, text);
}

/** `value` is "yyyy-MM-dd" or "HH:mm". */
export async function confirmPicker(mode: 'date' | 'time', value: string) {
  await typeText(`Picker ${mode}`, value);
  await pressControl('Done');
}

export async function pickTargetTime(time: string) {
  await pressControl(/^Change the time/);
  await confirmPicker('time', time);
}

export function openTab(name: string) {
  return pressControl(name, 'tab');
}

/** Dispatches what Android's back button and the iOS edge swipe do. */
export async function navigateBack() {
  await act(async () => router.back());
  await waitUntilInteractive();
}

export async function setForeground(app: RenderedApp, isForeground: boolean) {
  await act(async () => app.system.setForeground(isForeground));
}

/** Moves the clock and delivers what became due, without running timers or animation frames. */
export async function jumpClock(app: RenderedApp, timestamp: string) {
  await act(async () => app.clock.advanceTime(Date.parse(timestamp) - app.clock.getTime()));
}

/** Leaves the app and returns to it, at `timestamp` if that is given. */
export async function reopenApp(app: RenderedApp, timestamp?: string) {
  await setForeground(app, false);
  if (timestamp !== undefined) await jumpClock(app, timestamp);
  await setForeground(app, true);
}

/** `notification` defaults to the one delivered last. */
export async function tapNotification(
  app: RenderedApp,
  notification: FakeNotification | undefined = listDelivered(app).at(-1),
  action: NotificationResponse['action'] = 'open',
) {
  if (notification === undefined) throw new Error('notification is undefined: none was delivered');
  await setForeground(app, true);
  await act(async () => app.notifier.tapNotification(notification, action));
  await waitUntilInteractive();
}

interface DueItemSetup extends AppSetup {
  /** Overrides for the due item, whose id is "due". */
  item?: Partial<PostponedItem>;
}

/** Opens Recall from Pending, for a Call item that was captured at 08:00. */
export async function renderRecall({ item, items = [], ...setup }: DueItemSetup = {}) {
  const dueItem = buildItem({ id: 'due', status: 'due', ...item });
  const app = await renderApp({ ...setup, items: [dueItem, ...items] });
  await pressControl(/pending/);
  await fireEvent.press(screen.getAllByRole('button', { name: /^Recall now/ })[0]!);
  await waitUntilInteractive();
  return app;
}

export async function renderDetailForm(setup: DueItemSetup = {}) {
  const app = await renderRecall(setup);
  await pressControl('I remember');
  return app;
}

export async function saveDetail(detail = 'Call dentist') {
  await typeText(DETAIL_FIELD, detail);
  await pressControl('Save');
}

export function renderSettings(setup: AppSetup = {}) {
  return renderApp({ ...setup, initialUrl: '/settings' });
}

export async function selectOption(rowName: RegExp, optionName: string | RegExp) {
  await pressControl(rowName);
  await pressControl(optionName, 'radio');
}
