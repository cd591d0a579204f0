import { buildItem } from '../support/buildItem';
import {
  advanceTime,
  type AppSetup,
  createDevice,
  launchApp,
  pressControl,
} from '../support/renderApp';
import { renderSettings, reopenApp, tapNotification } from '../support/screenActions';
import {
  expectControl,
  expectLabel,
  expectNoText,
  expectPathname,
  expectText,
} from '../support/screenQueries';
import { listDelivered } from '../support/storeQueries';

describe('Settings', () => {
  test('shows the status of each permission', async () => {
    await renderSettings({ calendar: { permission: 'denied' } });

    expectLabel('Notifications, Allowed');
    expectLabel('On-time alarms, Allowed');
    expectLabel('Calendar, Not allowed, Open system settings');
  });

  test('omits on-time alarms where the system needs no such permission', async () => {
    await renderSettings({ notifier: { exactAlarms: 'notRequired' } });

    expectNoText(/On-time alarms/);
  });

  test('follows a permission that is revoked in system settings', async () => {
    const app = await renderSettings();

    app.notifier.state.setState({ permission: 'denied' });
    await reopenApp(app);

    expectControl(/^Notifications, Not allowed/);
  });

  test.each([
    ['Open system settings', {}],
    [/^Notifications, Not allowed/, { notifier: { permission: 'denied' } }],
    [/^Alert category, Not allowed/, { notifier: { isChannelBlocked: true } }],
    [/^Calendar, Not allowed/, { calendar: { permission: 'denied' } }],
  ] as const)('the row %s opens system settings', async (rowName, setup) => {
    const app = await renderSettings(setup);

    await pressControl(rowName);

    expect(app.system.state.getState().openedSettings).toEqual(['app']);
  });

  test.each([
    ['Notifications', { notifier: { permission: 'undetermined' } }],
    ['On-time alarms', { notifier: { exactAlarms: 'denied' } }],
    ['Calendar', { calendar: { permission: 'undetermined' } }],
  ] as const)('the row %s requests its permission', async (title, setup) => {
    await renderSettings(setup);

    await pressControl(new RegExp(`^${title}, Not`));

    expectLabel(`${title}, Allowed`);
  });
});

describe('Check reminders', () => {
  async function renderReminderCheck(setup: AppSetup = {}) {
    const app = await renderSettings(setup);
    await pressControl('Check reminders');
    return app;
  }

  test('asks for help until the missing permission is granted', async () => {
    await renderReminderCheck({ notifier: { exactAlarms: 'denied' } });
    expectText('Reminders need help');

    await pressControl(/^On-time alarms, Not allowed/);

    expectText('Reminders are set up');
  });

  test('explains a reminder that the phone refused', async () => {
    await renderReminderCheck({ items: [buildItem()], notifier: { isThrowing: true } });

    expectText('The phone refused a reminder. Your task is kept, and Itta keeps trying.');
  });

  test('links to the battery settings with a line on sleeping apps', async () => {
    const app = await renderReminderCheck();

    await pressControl(/^Battery settings, A sleeping app cannot ring/);

    expect(app.system.state.getState().openedSettings).toEqual(['battery']);
  });

  test('omits the battery settings on a system that has none', async () => {
    const device = createDevice();
    device.system.openBatterySettings = null;

    await launchApp(device, '/reminders');

    expectNoText('Battery settings');
  });

  test('sends a test notification after 5 seconds', async () => {
    const app = await renderReminderCheck();

    await pressControl('Send a test notification');
    expectText('It comes in 5 seconds. Lock the phone and listen.');
    await advanceTime(5000);

    expect(listDelivered(app)).toMatchObject([{ title: 'Reminders work' }]);
  });

  test('is not opened a second time by a tap on the test notification', async () => {
    const app = await renderReminderCheck();
    await pressControl('Send a test notification');
    await advanceTime(5000);

    await tapNotification(app);
    expectPathname('/reminders');
    await pressControl('Back');

    expectPathname('/settings');
  });

  test('says so when the test cannot be sent', async () => {
    await renderReminderCheck({ notifier: { permission: 'denied' } });

    await pressControl('Send a test notification');

    expectText('The test could not be sent. Check that notifications are allowed.');
  });
});
