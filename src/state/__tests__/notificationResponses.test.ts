import { countRecalls } from '@/domain/statistics';
import { MINUTE_MS } from '@/domain/time';

import { buildItem } from '../../../test/support/buildItem';
import {
  createApp,
  createServices,
  installFakeTimers,
  launchWithData,
  restartApp,
  resumeAfter,
  type TestApp,
} from '../../../test/support/storeHarness';
import { buildHistory, buildValues } from '../../../test/support/storeItems';
import { delayCalls } from '../../../test/support/storeProcess';
import {
  describeArmed,
  listArmed,
  listDelivered,
  readStoredItems,
} from '../../../test/support/storeQueries';
import { selectItem, selectLocale } from '../selectors';

installFakeTimers();

function sendResponse({ actions }: TestApp, action: 'open' | 'snooze' = 'open', itemId = 'a') {
  return actions.handleNotificationResponse({ notificationId: `first.${itemId}`, itemId, action });
}

/** Items `a` and `b` were captured at 09:00 and delivered at 10:00. */
async function deliverItems(elapsedMin = 60) {
  const app = await launchWithData({ items: [buildItem({ id: 'a' }), buildItem({ id: 'b' })] });
  await resumeAfter(app, elapsedMin * MINUTE_MS);
  return app;
}

test('a notification that is opened at 10:20 shows the time since the capture', async () => {
  const app = await deliverItems(80);

  await sendResponse(app);

  const { t, formatDuration } = selectLocale(app.getState());
  const duration = formatDuration(Date.now() - Date.parse(app.getState().items[0]!.createdAt));
  expect(t('recall.setAgo', { duration })).toBe('set 1 h 20 min ago');
});

test('a cold-start tap waits for storage that takes 500 ms, then opens Recall', async () => {
  const services = createServices({ items: [buildItem({ id: 'a' })] });
  const app = createApp(services, delayCalls('storage.getItem', 250));

  const destination = sendResponse(app);
  await jest.advanceTimersByTimeAsync(500);

  expect(await destination).toEqual({ screen: 'recall', itemId: 'a' });
});

test('a tap opens its item even when the clock is before dueAt', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a' })] });

  expect(await sendResponse(app)).toEqual({ screen: 'recall', itemId: 'a' });
});

test('an item that is not due cannot be opened without a notification', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a' })] });

  expect(await app.actions.checkRecallable('a')).toBe(false);
  expect(app.getState().toast?.text).toBe('Not yet. It opens at 10:00 AM.');
});

test.each([
  ['cancelled', [buildItem({ id: 'a', status: 'cancelled' })], 'This item was cancelled'],
  ['deleted', [], 'This item was cancelled'],
  ['resolved', [buildItem({ id: 'a', status: 'forgotten' })], 'You have already answered this one'],
])(
  'an old notification for a %s item returns to Capture with a message',
  async (_, items, text) => {
    const app = await launchWithData({ items });

    expect(await sendResponse(app)).toEqual({ screen: 'capture' });
    expect(app.getState().toast).toEqual({ text });
  },
);

test('an old notification for an archived item says that it is answered', async () => {
  const app = await restartApp(await launchWithData({ items: buildHistory(101) }));

  await sendResponse(app, 'open', 'past-101');

  expect(app.getState().toast?.text).toBe('You have already answered this one');
});

test('an item is scored once when its stale notification is tapped', async () => {
  const app = await deliverItems();
  await app.actions.recallItem('a', buildValues());

  await sendResponse(app);
  await app.actions.forgetItem('a');

  expect(countRecalls(readStoredItems(app))).toEqual({ recalled: 1, forgotten: 0, rate: 100 });
});

test.each([
  ['recalling', (app: TestApp) => app.actions.recallItem('a', buildValues())],
  ['forgetting', (app: TestApp) => app.actions.forgetItem('a')],
  ['cancelling', (app: TestApp) => app.actions.cancelItem('a')],
  ['snoozing', (app: TestApp) => sendResponse(app, 'snooze')],
])('%s A dismisses its notification, and B is still shown and due', async (_, runAction) => {
  const app = await deliverItems();

  await runAction(app);

  expect(listDelivered(app)).toMatchObject([{ itemId: 'b' }]);
  expect(selectItem(app.getState(), 'b')?.status).toBe('due');
});

test('a snooze is armed 10 minutes later, also after a restart', async () => {
  const app = await deliverItems(63);

  await sendResponse(app, 'snooze');

  expect(describeArmed(await restartApp(app))).toEqual(['snooze.a 10:13']);
});

test('a snooze of an answered item schedules nothing', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a', status: 'forgotten' })] });

  await sendResponse(app, 'snooze');

  expect(listArmed(app)).toEqual([]);
});

test.each([
  ['alarm.a', 'a', { screen: 'task', itemId: 'a' }],
  ['test', null, { screen: 'reminderCheck' }],
])('the notification %s opens its own screen', async (notificationId, itemId, destination) => {
  const { actions } = await launchWithData({ items: [buildItem({ id: 'a', status: 'recalled' })] });

  expect(
    await actions.handleNotificationResponse({ notificationId, itemId, action: 'open' }),
  ).toEqual(destination);
});
