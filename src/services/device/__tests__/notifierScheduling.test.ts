import { isAndroid } from './nativeModules';
import { device, nativeModules } from './nativeNotifications';
import { buildOptions, DUE_AT, scheduleAndDeliver, setUpNotifier } from './notifierFixtures';

jest.mock('expo', () =>
  require('./nativeModules').createExpoMock(require('./nativeNotifications').nativeModules),
);

let notifier;

beforeEach(async () => {
  notifier = await setUpNotifier();
});

describe('trigger, scheduled at 09:00:00.300', () => {
  test.each([
    ['keeps a whole second', '10:00:00.000', '10:00:00.000'],
    ['rounds a fractional second up', '10:00:00.001', '10:00:01.000'],
    ['is at least 2 s ahead for an imminent dueAt', '09:00:01.000', '09:00:03.000'],
    ['is at least 2 s ahead for a past dueAt', '08:00:00.000', '09:00:03.000'],
  ])('%s', async (_name, dueTime, expectedTime) => {
    jest.setSystemTime(new Date('2027-01-08T09:00:00.300Z'));

    const { date } = await scheduleAndDeliver(notifier, {
      dueAt: new Date(`2027-01-08T${dueTime}Z`),
    });

    expect(new Date(date).toISOString()).toBe(`2027-01-08T${expectedTime}Z`);
  });
});

describe('content', () => {
  test('has the given title and body', async () => {
    const { request } = await scheduleAndDeliver(notifier);

    expect(request.content).toMatchObject({
      title: 'Time to recall',
      body: 'Which task did you set aside 1 h ago?',
    });
  });

  test('has only the item id in its payload', async () => {
    const { request } = await scheduleAndDeliver(notifier, { itemId: 'a' });

    expect(request.content.data).toStrictEqual({ itemId: 'a' });
  });

  test('has an empty payload for a null item id', async () => {
    const { request } = await scheduleAndDeliver(notifier, { itemId: null });

    expect(request.content.data).toStrictEqual({});
  });

  test.each([
    [true, [0, 250, 250, 250]],
    [false, undefined],
  ])('maps vibrate %s to the Android 7 pattern %j', async (vibrate, expectedPattern) => {
    const { request } = await scheduleAndDeliver(notifier, { vibrate });

    expect(request.content.vibrate).toEqual(expectedPattern);
  });

  test('offers a snooze action that opens the app', async () => {
    const { actions } = await scheduleAndDeliver(notifier, { canSnooze: true });

    expect(actions).toEqual([
      { identifier: 'snooze', buttonTitle: 'In 10 min', options: { opensAppToForeground: true } },
    ]);
  });

  test('offers no action when canSnooze is false', async () => {
    const { actions } = await scheduleAndDeliver(notifier, { canSnooze: false });

    expect(actions).toEqual([]);
  });
});

describe.each(['background', 'foreground'])('delivery in the %s', (appState) => {
  beforeEach(() => {
    device.isForeground = appState === 'foreground';
  });

  test('shows a banner with vibration', async () => {
    const notification = await scheduleAndDeliver(notifier, { vibrate: true });

    expect(notification).toMatchObject({ hasBanner: true, hasVibration: true });
  });

  test('shows a banner without vibration when vibrate is false', async () => {
    const notification = await scheduleAndDeliver(notifier, { vibrate: false });

    expect(notification).toMatchObject({ hasBanner: true, hasVibration: false });
  });

  test('keeps the sound only on Android when vibrate is false', async () => {
    const { hasSound } = await scheduleAndDeliver(notifier, { vibrate: false });

    expect(hasSound).toBe(isAndroid);
  });
});

describe('permission', () => {
  test.each(['undetermined', 'denied'])('schedules nothing while %s', async (permission) => {
    device.permission = permission;

    expect(await notifier.schedule('a', DUE_AT, buildOptions())).toBeNull();
    expect(await notifier.listScheduled()).toEqual([]);
  });

  test('schedules immediately after a grant in the system settings', async () => {
    device.permission = 'denied';
    await notifier.getAccess(true);
    device.permission = 'granted';

    expect(await notifier.schedule('a', DUE_AT, buildOptions())).toBe('a.first');
  });

  test('stops scheduling once getAccess has read a revocation', async () => {
    await notifier.schedule('a', DUE_AT, buildOptions());
    device.permission = 'denied';
    await notifier.getAccess(true);

    expect(await notifier.schedule('a', DUE_AT, buildOptions())).toBeNull();
  });

  test('is read once for 64 requests', async () => {
    for (let index = 0; index < 64; index += 1) {
      await notifier.schedule('a', DUE_AT, buildOptions({ notificationId: `a.${index}` }));
    }

    expect(device.permissionReadCount).toBe(1);
  });
});

test('replaces the request that has the same notification id', async () => {
  await notifier.schedule('a', DUE_AT, buildOptions());
  await notifier.schedule('a', DUE_AT, buildOptions({ vibrate: false }));

  expect(await notifier.listScheduled()).toEqual(['a.first']);
});

test('cancels only the given request', async () => {
  await notifier.schedule('a', DUE_AT, buildOptions({ notificationId: 'a.first' }));
  await notifier.schedule('b', DUE_AT, buildOptions({ notificationId: 'b.first' }));

  await notifier.cancel('a.first');

  expect(await notifier.listScheduled()).toEqual(['b.first']);
});

test('rejects when the native scheduler fails', async () => {
  jest
    .spyOn(nativeModules.ExpoNotificationScheduler, 'scheduleNotificationAsync')
    .mockRejectedValueOnce(new Error('alarm limit reached'));

  await expect(notifier.schedule('a', DUE_AT, buildOptions())).rejects.toThrow('alarm limit');
});
