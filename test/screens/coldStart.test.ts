import { screen } from 'expo-router/testing-library';

import { buildItem } from '../support/buildItem';
import {
  advanceTime,
  launchApp,
  pressControl,
  remountApp,
  renderApp,
  waitUntilInteractive,
} from '../support/renderApp';
import { jumpClock, openTab, reopenApp } from '../support/screenActions';
import { buildAnswers } from '../support/screenFixtures';
import { expectControl, expectNoText, expectPathname, expectText } from '../support/screenQueries';
import { listDelivered } from '../support/storeQueries';

describe('a notification tap that launches the app, with 500 ms storage reads', () => {
  async function launchFromNotification(action: 'open' | 'snooze' = 'open') {
    const killedApp = await renderApp({ items: [buildItem({ id: 'call' })] });
    await screen.unmount();
    await jumpClock(killedApp, '2027-01-08T10:00:00Z');
    const { notifier, storage } = killedApp;
    const { getItem } = storage;
    storage.getItem = async (key) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      return getItem(key);
    };
    notifier.tapNotification(listDelivered(killedApp)[0]!, action);

    const app = await launchApp(killedApp.services);
    await advanceTime(500);
    await waitUntilInteractive();
    return app;
  }

  test('opens Recall and does not report the item as cancelled', async () => {
    await launchFromNotification();

    expectPathname('/recall/call');
    expectNoText('This item was cancelled');
  });

  test('opens Recall once, so that Close leads to Capture', async () => {
    await launchFromNotification();

    await pressControl('Close');

    expectPathname('/');
  });

  test('does not open Recall again on remount', async () => {
    const app = await launchFromNotification();

    await remountApp(app);

    expectControl('1 pending, 1 ready to recall');
  });

  test('applies "In 10 min"', async () => {
    await launchFromNotification('snooze');

    expectText('All right. I’ll ask again at 10:10 AM.');
  });
});

test('opening the app after a force-stop leads to exactly one notification at 10:00', async () => {
  const stoppedApp = await renderApp({ items: [buildItem({ id: 'call' })] });
  await screen.unmount();
  stoppedApp.notifier.forceStop();
  await jumpClock(stoppedApp, '2027-01-08T09:30:00Z');

  const app = await launchApp(stoppedApp.services);
  await reopenApp(app, '2027-01-08T10:00:00Z');

  expect(listDelivered(app)).toMatchObject([{ itemId: 'call' }]);
});

test('an item that became due while the phone was off is due and not scored', async () => {
  await renderApp({
    now: '2027-01-08T10:15:00Z',
    items: [buildItem(), ...buildAnswers({ recalled: 1 })],
  });
  expectControl('1 pending, 1 ready to recall');

  await openTab('Dashboard');

  expectControl('Today: 100%', 'img');
});
