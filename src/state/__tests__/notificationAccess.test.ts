import { HOUR_MS } from '@/domain/time';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildItem } from '../../../test/support/buildItem';
import {
  createServices,
  installFakeTimers,
  launchApp,
  launchWithData,
  resumeAfter,
} from '../../../test/support/storeHarness';
import { describeArmed, listDelivered, readStoredItems } from '../../../test/support/storeQueries';
import { selectDueCount, selectReminderProblem } from '../selectors';

installFakeTimers();

describe.each([
  ['is denied', { permission: 'denied' }, 'notifications'],
  ['throws', { isThrowing: true }, 'scheduleFailed'],
] as const)('when the notifier %s', (_, notifierState, problem) => {
  async function captureWithoutNotifier() {
    const services = createServices();
    services.notifier.state.setState(notifierState);
    const app = await launchApp(services);
    await app.actions.captureItem('call');
    return app;
  }

  test('a capture is stored with a null notificationId', async () => {
    expect(readStoredItems(await captureWithoutNotifier())).toMatchObject([
      { status: 'pending', notificationId: null },
    ]);
  });

  test('the state names the problem', async () => {
    const app = await captureWithoutNotifier();

    expect(selectReminderProblem(app.getState())).toBe(problem);
  });

  test('the item is due when the app is next opened', async () => {
    const app = await captureWithoutNotifier();

    await resumeAfter(app, HOUR_MS);

    expect(selectDueCount(app.getState())).toBe(1);
  });

  test('the item is scheduled once the notifier works', async () => {
    const app = await captureWithoutNotifier();

    app.services.notifier.state.setState({ permission: 'granted', isThrowing: false });
    await resumeAfter(app, 0);

    expect(describeArmed(app)).toEqual(['first.new-1 10:00']);
  });
});

test('a capture does not ask for permission', async () => {
  const app = await launchApp(createFakeServices());

  await app.actions.captureItem('call');

  expect(app.services.notifier.state.getState().permission).toBe('undetermined');
});

test('leaving the intro asks for permission', async () => {
  const app = await launchApp(createFakeServices());

  await app.actions.completeIntro({ demoMode: false });

  expect(app.getState().notificationAccess?.permission).toBe('granted');
});

test.each([
  ['denied', true],
  ['notRequired', false],
] as const)(
  'with exact alarms %s, the prompt after the intro is %s',
  async (exactAlarms, isVisible) => {
    const app = await launchApp(createFakeServices());
    app.services.notifier.state.setState({ exactAlarms });

    await app.actions.completeIntro({ demoMode: false });

    expect(app.getState().isExactAlarmPromptVisible).toBe(isVisible);
  },
);

test('granting exact alarms reschedules the existing requests', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a' })] });
  app.clearCalls();

  await app.actions.requestExactAlarms();

  expect(app.listArguments('notifier.schedule')).toEqual(['a']);
});

test('a channel that was blocked in the background is reported on foreground', async () => {
  const app = await launchWithData();

  app.services.notifier.state.setState({ isChannelBlocked: true });
  await resumeAfter(app, 0);

  expect(selectReminderProblem(app.getState())).toBe('channel');
});

test('a test notification arrives after 5 seconds', async () => {
  const app = await launchWithData();

  await app.actions.sendTestNotification();
  await jest.advanceTimersByTimeAsync(5000);

  expect(listDelivered(app)).toMatchObject([{ notificationId: 'test', itemId: null }]);
});

test('a test notification without permission reports that it was not sent', async () => {
  const app = await launchApp(createFakeServices());

  await app.actions.sendTestNotification();

  expect(app.getState().toast?.text).toContain('could not be sent');
});
