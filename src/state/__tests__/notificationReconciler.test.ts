import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { buildItem } from '../../../test/support/buildItem';
import {
  createApp,
  createServices,
  flushPromises,
  installFakeTimers,
  interruptAction,
  launchApp,
  launchWithData,
  restartApp,
  resumeAfter,
} from '../../../test/support/storeHarness';
import { buildPendingItems } from '../../../test/support/storeItems';
import { describeArmed, listArmed, listIds } from '../../../test/support/storeQueries';

installFakeTimers();

describe('the notifier is called only for what changed', () => {
  async function launchReconciledApp(itemCount: number) {
    const app = await launchWithData({ items: buildPendingItems(itemCount) });
    app.clearCalls();
    return app;
  }

  test('the 30-second check writes nothing', async () => {
    const app = await launchReconciledApp(10);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(app.listWrites()).toEqual([]);
  });

  test('a cancellation cancels one request', async () => {
    const app = await launchReconciledApp(10);

    await app.actions.cancelItem('open-3');

    expect(app.listArguments('notifier.cancel')).toEqual(['first.open-3']);
    expect(app.listArguments('notifier.schedule')).toEqual([]);
  });

  test('a capture among 499 open items cancels the latest request, then adds its own', async () => {
    const app = await launchReconciledApp(499);

    await app.actions.captureItem('call', { delayMin: 15 });

    expect(app.listWrites().filter((method) => method.startsWith('notifier.'))).toEqual([
      'notifier.cancel',
      'notifier.schedule',
    ]);
  });
});

describe('with 70 items due at +1 to +70 min', () => {
  const items = buildPendingItems(70);

  test('items 1–64 are scheduled', async () => {
    const app = await launchWithData({ items });

    expect(listArmed(app).map(({ itemId }) => itemId)).toEqual(listIds(items.slice(0, 64)));
  });

  test('leaving the app fills the slot of a notification that just fired', async () => {
    const app = await launchWithData({ items });
    await jest.advanceTimersByTimeAsync(MINUTE_MS + 5000);

    app.services.system.setForeground(false);
    await flushPromises();

    expect(describeArmed(app).at(-1)).toBe('first.open-65 10:05');
  });

  test('items 7–70 are scheduled on foreground at +6.5 min', async () => {
    const app = await launchWithData({ items });

    await resumeAfter(app, 6.5 * MINUTE_MS);

    expect(listArmed(app).map(({ itemId }) => itemId)).toEqual(listIds(items.slice(6)));
  });
});

test('a launch at 09:30 after a force-stop arms exactly one notification at 10:00', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a' })] });
  app.kill();
  app.services.notifier.forceStop();
  await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

  expect(describeArmed(await restartApp(app))).toEqual(['first.a 10:00']);
});

test('a launch cancels a request whose item was cancelled just before a kill', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a' })] });

  const restartedApp = await interruptAction(app, 2, () => app.actions.cancelItem('a'));

  expect(restartedApp.listArguments('notifier.cancel')).toEqual(['first.a']);
});

test('an overdue request is left for the system to deliver late', async () => {
  const app = await launchWithData({ items: [buildItem()] });
  app.services.notifier.forceStop();

  await resumeAfter(app, 70 * MINUTE_MS);

  expect(app.listArguments('notifier.cancel')).toEqual([]);
});

test('nothing is cancelled before the items are loaded', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a' })] });
  app.kill();

  await createApp(app.services).actions.requestNotificationPermission();

  expect(describeArmed(app)).toEqual(['first.a 10:00']);
});

test('an alarm that fired under a wrong clock is armed again when the clock is corrected', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a', status: 'recalled' })] });
  app.services.clock.advanceTime(2 * DAY_MS);
  await flushPromises();

  app.services.clock.advanceTime(-2 * DAY_MS);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(describeArmed(app)).toEqual(['alarm.a 09:45']);
});

test('a request that the system dropped after a failed cancellation is restored', async () => {
  const services = createServices({ items: buildPendingItems(64) });
  jest.spyOn(services.notifier, 'cancel').mockRejectedValueOnce(new Error('cancel failed'));
  const app = await launchApp(services);

  await app.actions.captureItem('call', { delayMin: 15 });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(describeArmed(app)).toContain('first.open-1 09:01');
});

test('turning vibration off reschedules both pending items at the same times', async () => {
  const app = await launchWithData({ items: buildPendingItems(2) });

  await app.actions.updateSettings({ vibrate: false });

  expect(listArmed(app)).toMatchObject([
    { vibrate: false, fireTime: Date.parse('2027-01-08T09:01Z') },
    { vibrate: false, fireTime: Date.parse('2027-01-08T09:02Z') },
  ]);
});

test.each([
  ['en', 'Time to recall', 'Which task did you set aside 1 h ago?'],
  ['ko', '떠올릴 시간이에요', '1시간 전에 담아 둔 일이 무엇이었나요?'],
] as const)('a scheduled notification follows a change to %s', async (language, title, body) => {
  const app = await launchWithData({ items: [buildItem({ id: 'a' })] });

  await app.actions.updateSettings({ language });

  expect(listArmed(app)).toMatchObject([{ itemId: 'a', title, body }]);
});

test('an answer cancels the follow-ups', async () => {
  const app = await launchWithData({
    items: [buildItem({ id: 'a', status: 'due' })],
    settings: { followUpsEnabled: true },
  });

  await app.actions.forgetItem('a');

  expect(app.listArguments('notifier.cancel')).toEqual(['followUp.a.10', 'followUp.a.30']);
});
