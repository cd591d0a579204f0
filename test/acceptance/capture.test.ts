import { fireEvent, within } from 'expo-router/testing-library';

import { buildItem } from '../support/buildItem';
import {
  advanceTime,
  createFreshDevice,
  launchApp,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { pressQuickly, setForeground, tapNotification } from '../support/screenActions';
import {
  expectControl,
  expectNoText,
  expectPathname,
  expectText,
  getControl,
} from '../support/screenQueries';
import { listDelivered } from '../support/storeQueries';

async function captureDemoCallAndLockPhone() {
  const app = await renderApp({ settings: { demoMode: true } });
  await fireEvent.press(getControl('Call'));
  await setForeground(app, false);
  return app;
}

test('check 1, immediate capture: Medicine is pending with a countdown of 60:00', async () => {
  await launchApp(createFreshDevice());
  await pressControl('Start');

  await pressQuickly('Medicine');
  await pressQuickly('1 pending');

  expect(within(getControl(/^Opens at/)).getByText('60:00')).toBeOnTheScreen();
});

test('check 2, demo notification: it vibrates after 5 seconds and omits "Call"', async () => {
  const app = await captureDemoCallAndLockPhone();

  await advanceTime(4999);
  expect(listDelivered(app)).toEqual([]);
  await advanceTime(1);

  expect(listDelivered(app)).toMatchObject([
    { title: 'Time to recall', body: 'Which task did you set aside 5 s ago?', vibrate: true },
  ]);
});

test('check 3, Recall screen: the Call icon shows with both answers and no label', async () => {
  const app = await captureDemoCallAndLockPhone();
  await advanceTime(5000);

  await tapNotification(app);

  expectControl('a telephone handset', 'img');
  expectControl('I remember');
  expectControl('I forgot');
  expectNoText(/\bCall\b/i);
});

test('check 8, Undo: no item is pending and no notification is scheduled', async () => {
  const app = await renderApp();
  await fireEvent.press(getControl('Groceries'));
  await advanceTime(1999);

  await pressControl('Undo');

  expectControl('0 pending');
  expect(await app.notifier.listScheduled()).toEqual([]);
});

test('check 9, not due yet: Recall does not open and the countdown stays', async () => {
  await renderApp({ items: [buildItem()] });
  await pressControl('1 pending');

  await pressControl(/^Opens at/);

  expectPathname('/pending');
  expectText('59:58');
});
