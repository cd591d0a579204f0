import { buildItem } from '../support/buildItem';
import { type AppSetup, pressControl, renderApp } from '../support/renderApp';
import {
  openTab,
  renderDetailForm,
  reopenApp,
  saveDetail,
  tapNotification,
} from '../support/screenActions';
import { longPressControl } from '../support/screenGestures';
import {
  expectControl,
  expectLabel,
  expectPathname,
  expectText,
  queryOpenSheet,
} from '../support/screenQueries';
import { listArmed, listDelivered, readStoredItems } from '../support/storeQueries';

/** Returns the app at 10:00, with the notification of the item "call" in the tray. */
async function renderWithNotification(setup: AppSetup = {}) {
  const items = [buildItem({ id: 'call' }), ...(setup.items ?? [])];
  const app = await renderApp({ ...setup, items });
  await reopenApp(app, '2027-01-08T10:00:00Z');
  return { app, notification: listDelivered(app)[0]! };
}

async function forgetFromPending() {
  await pressControl(/pending/);
  await pressControl(/^Recall now, a telephone handset/);
  await pressControl('I forgot');
  await pressControl('Done');
}

describe('tapping a recall notification', () => {
  test('opens Recall from another screen, with Capture below it', async () => {
    const { app } = await renderWithNotification();
    await openTab('Settings');
    await pressControl('About Itta');

    await tapNotification(app);
    expectPathname('/recall/call');
    await pressControl('Close');

    expectPathname('/');
  });

  test('closes a sheet that would cover Recall', async () => {
    const { app } = await renderWithNotification();
    await longPressControl('Bank');
    expect(queryOpenSheet()).toBeOnTheScreen();

    await tapNotification(app);

    expectControl('I remember');
  });

  test('at 10:20 says "set 1 h 20 min ago" for a capture at 09:00', async () => {
    const { app, notification } = await renderWithNotification();
    await reopenApp(app, '2027-01-08T10:20:00Z');

    await tapNotification(app, notification);

    expectText('set 1 h 20 min ago');
  });

  test('opens Recall when it was delivered early', async () => {
    const app = await renderApp({ items: [buildItem({ id: 'call' })] });

    await tapNotification(app, listArmed(app)[0]);

    expectControl('I remember');
  });

  test('opens Recall from a follow-up', async () => {
    const { app } = await renderWithNotification();
    await reopenApp(app, '2027-01-08T10:10:00Z');
    const followUp = listDelivered(app)[1]!;

    await tapNotification(app, followUp);

    expect(followUp.body).toBe('Which task did you set aside 1 h 10 min ago?');
    expectPathname('/recall/call');
  });
});

describe('tapping an old notification', () => {
  test('for a cancelled item says so on Capture', async () => {
    const { app, notification } = await renderWithNotification();
    await pressControl(/pending/);
    await pressControl(/^Cancel the task/);
    await pressControl('Cancel task');

    await tapNotification(app, notification);

    expectPathname('/');
    expectText('This item was cancelled');
  });

  test('for a deleted item says that it was cancelled', async () => {
    const { app, notification } = await renderWithNotification();
    await forgetFromPending();
    await openTab('History');
    await pressControl(/^Call,/);
    await pressControl('Delete');
    await pressControl('Delete task');

    await tapNotification(app, notification);

    expectPathname('/');
    expectText('This item was cancelled');
  });

  test('for an answered item says so, and the item is scored once', async () => {
    const { app, notification } = await renderWithNotification();
    await forgetFromPending();

    await tapNotification(app, notification);

    expectText('You have already answered this one');
    await openTab('Dashboard');
    expectLabel('Forgotten: 1');
  });
});

test('answering one item from Pending dismisses only its notification', async () => {
  const { app } = await renderWithNotification({
    items: [buildItem({ id: 'bank', iconKey: 'bank' })],
  });

  await forgetFromPending();

  expect(listDelivered(app)).toMatchObject([{ itemId: 'bank' }]);
  expectControl('1 pending, 1 ready to recall');
});

describe('"In 10 min"', () => {
  test('confirms on Capture and leaves dueAt unchanged', async () => {
    const { app, notification } = await renderWithNotification();

    await tapNotification(app, notification, 'snooze');

    expectPathname('/');
    expectText('All right. I’ll ask again at 10:10 AM.');
    expect(readStoredItems(app)).toMatchObject([
      { status: 'due', dueAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });

  test('leads to a notification 10 minutes later that opens Recall', async () => {
    const { app, notification } = await renderWithNotification();
    await tapNotification(app, notification, 'snooze');

    await reopenApp(app, '2027-01-08T10:10:00Z');
    await tapNotification(app);

    expectText('set 1 h 10 min ago');
  });
});

test('the alarm of a task that is not in the calendar opens that task', async () => {
  const app = await renderDetailForm();
  await pressControl(/^Add to calendar/, 'switch');
  await saveDetail('Call dentist');
  await reopenApp(app, '2027-01-08T10:00:00Z');

  await tapNotification(app);

  expectPathname('/task/due');
  expectControl('Call dentist', 'heading');
});

test('the alarm of a deleted task says that it was cancelled', async () => {
  const app = await renderApp({
    items: [buildItem({ id: 'task', status: 'recalled' })],
    initialUrl: '/task/task',
  });
  const [alarm] = app.notifier.state.getState().scheduled;
  await pressControl('Delete');
  await pressControl('Delete task');

  await tapNotification(app, alarm);

  expectText('This item was cancelled');
});
