import {
  type AppSetup,
  createFreshDevice,
  launchApp,
  pressControl,
  restartApp,
} from '../support/renderApp';
import { expectControl, expectNoText, expectText, queryOpenSheet } from '../support/screenQueries';
import { readStoredItems } from '../support/storeQueries';

describe('intro', () => {
  test('explains tap, wait and recall on first launch', async () => {
    await launchApp(createFreshDevice());

    for (const step of ['Tap', 'Wait', 'Recall']) expectControl(step, 'heading');
  });

  test('states the memory-training claim with its limits', async () => {
    await launchApp(createFreshDevice());

    expectText(
      'Recalling is memory training aimed at dementia prevention. Itta is not a medical device and is not proven to prevent it.',
    );
  });

  test('is in Korean on a Korean phone', async () => {
    await launchApp(createFreshDevice({ system: { language: 'ko' } }));

    expectText(
      '떠올리기는 치매 예방을 목표로 하는 기억 훈련이에요. 이따는 의료기기가 아니며 예방 효과가 입증된 것은 아니에요.',
    );
  });

  test('requests notification permission only on leaving', async () => {
    const app = await launchApp(createFreshDevice());
    expect(app.notifier.state.getState().permission).toBe('undetermined');

    await pressControl('Start');

    expect(app.notifier.state.getState().permission).toBe('granted');
  });

  test.each([
    ['Start', 'in 60 min'],
    ['Try it in 5 seconds', 'DEMO 5 s'],
  ])('"%s" opens Capture with the delay "%s"', async (buttonName, expectedDelay) => {
    await launchApp(createFreshDevice());

    await pressControl(buttonName);

    expectText(expectedDelay);
  });

  test('is not shown on the next launch', async () => {
    const app = await launchApp(createFreshDevice());
    await pressControl('Start');

    await restartApp(app);

    expectControl('Medicine');
  });

  test('stores a capture while the permission prompt is unanswered', async () => {
    const device = createFreshDevice();
    device.notifier.requestPermission = () => new Promise(() => {});
    const app = await launchApp(device);
    await pressControl('Start');

    await pressControl('Call');

    expect(readStoredItems(app)).toMatchObject([{ iconKey: 'call', status: 'pending' }]);
  });

  test('leads to a warning on Capture when the prompt is declined', async () => {
    await launchApp(createFreshDevice({ notifier: { promptAnswer: 'denied' } }));

    await pressControl('Start');

    expectControl('Turn on notifications');
  });
});

describe('exact-alarm prompt', () => {
  async function leaveIntro(notifier: AppSetup['notifier']) {
    const app = await launchApp(createFreshDevice({ notifier }));
    await pressControl('Start');
    return app;
  }

  test('follows the notification prompt with one sentence', async () => {
    await leaveIntro({ exactAlarms: 'denied' });

    expectText(
      'Allow “Alarms & reminders” on the next screen, or Android may hold a reminder for up to an hour.',
    );
  });

  test('requests the permission and leaves no warning when accepted', async () => {
    const app = await leaveIntro({ exactAlarms: 'denied' });

    await pressControl('Allow on-time alarms');

    expect(app.notifier.state.getState().exactAlarms).toBe('granted');
    expectNoText('Reminders may come late');
  });

  test('leaves a warning when postponed', async () => {
    await leaveIntro({ exactAlarms: 'denied' });

    await pressControl('Not now');

    expectControl('Reminders may come late');
  });

  test.each([
    { exactAlarms: 'granted' },
    { exactAlarms: 'notRequired' },
    { exactAlarms: 'denied', promptAnswer: 'denied' },
  ] as const)('is not shown with %j', async (notifier) => {
    await leaveIntro(notifier);

    expect(queryOpenSheet()).not.toBeOnTheScreen();
  });
});
