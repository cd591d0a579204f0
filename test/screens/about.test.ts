import { createDevice, launchApp, pressControl } from '../support/renderApp';
import { expectLabel, expectText } from '../support/screenQueries';

beforeEach(async () => {
  const device = createDevice();
  device.system.appVersion = '2.3.4';
  await launchApp(device, '/settings');
  await pressControl('About Itta');
});

test('shows the installed version', () => {
  expectText('Version 2.3.4');
});

test('states the claim with its limits, and refers to a doctor', () => {
  expectText(
    'Recalling is memory training aimed at dementia prevention. Itta is not a medical device and is not proven to prevent it.',
  );
  expectText('If your memory worries you, talk to a doctor.');
});

test('says that the app sends nothing and that the phone may sync a calendar', () => {
  expectText(/Itta never uses the internet\./);
  expectText(/The phone may copy events to the calendar’s account\./);
});

test('lists the licences of the font and the glyphs', async () => {
  await pressControl('Licences');

  expectLabel(/pretendard.*OFL/i);
  expectLabel(/fluent.emoji.*MIT/i);
});
