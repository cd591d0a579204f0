import { isAndroid } from './nativeModules';
import { device, IMPORTANCE_HIGH, IMPORTANCE_NONE } from './nativeNotifications';
import { LABELS, setUpNotifier } from './notifierFixtures';

jest.mock('expo', () =>
  require('./nativeModules').createExpoMock(require('./nativeNotifications').nativeModules),
);

let notifier;

beforeEach(async () => {
  notifier = await setUpNotifier();
});

test.each(['undetermined', 'granted', 'denied'])(
  'reports the %s permission',
  async (permission) => {
    device.permission = permission;

    expect(await notifier.getAccess(true)).toMatchObject({ permission });
  },
);

test('obtains the permission through the system prompt', async () => {
  device.permission = 'undetermined';

  await notifier.requestPermission();

  expect(await notifier.getAccess(true)).toMatchObject({ permission: 'granted' });
});

if (isAndroid) {
  test('creates two high-importance channels with the default sound', () => {
    expect([...device.channels.values()]).toEqual([
      { name: 'Reminders', importance: IMPORTANCE_HIGH, enableVibrate: true },
      { name: 'Reminders without vibration', importance: IMPORTANCE_HIGH, enableVibrate: false },
    ]);
  });

  test('renames the existing channels when the labels change', async () => {
    await notifier.configure({
      ...LABELS,
      vibratingChannel: '알림',
      nonVibratingChannel: '무진동',
    });

    expect([...device.channels.values()].map(({ name }) => name)).toEqual(['알림', '무진동']);
  });

  test('reports a blocked channel only for the vibration setting that selects it', async () => {
    device.channels.get('reminders_vibrating').importance = IMPORTANCE_NONE;

    expect(await notifier.getAccess(true)).toMatchObject({ isChannelBlocked: true });
    expect(await notifier.getAccess(false)).toMatchObject({ isChannelBlocked: false });
  });

  test('reports exact alarms as denied on a fresh install', async () => {
    expect(await notifier.getAccess(true)).toMatchObject({ exactAlarms: 'denied' });
  });

  test('reports exact alarms as granted after the user allows them', async () => {
    await notifier.requestExactAlarms();

    expect(await notifier.getAccess(true)).toMatchObject({ exactAlarms: 'granted' });
  });
} else {
  test('requires neither a channel nor exact alarms', async () => {
    expect(await notifier.getAccess(true)).toEqual({
      permission: 'granted',
      isChannelBlocked: false,
      exactAlarms: 'notRequired',
    });
  });
}
