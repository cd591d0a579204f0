import { act } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { advanceTime, pressControl } from '../support/renderApp';
import { renderRecall } from '../support/screenActions';
import {
  expectControl,
  expectNoText,
  expectPathname,
  expectText,
  listControlNames,
  recordAnnouncements,
} from '../support/screenQueries';
import { listArmed, readStoredItems } from '../support/storeQueries';

describe('prompt', () => {
  test('offers only the two answers and Close', async () => {
    await renderRecall();

    expect(listControlNames()).toEqual(['Close', 'I remember', 'I forgot']);
  });

  test('describes the picture and hides the label and the hint', async () => {
    await renderRecall({ item: { hint: 'dentist' } });

    expectControl('a telephone handset', 'img');
    expectNoText(/\b(call|dentist)\b/i);
  });

  test('says how long ago the item was set', async () => {
    await renderRecall({ now: '2027-01-08T09:02:00Z' });

    expectText('set 1 h 2 min ago');
  });

  test('updates the elapsed time while it is open', async () => {
    await renderRecall({ now: '2027-01-08T09:02:57Z' });
    expectText('set 1 h 2 min ago');

    await advanceTime(1000);

    expectText('set 1 h 3 min ago');
  });

  test('Close returns to Pending with the item still due', async () => {
    await renderRecall();

    await pressControl('Close');

    expectControl(/^Recall now/);
  });

  test('"I remember" opens the form and does not resolve the item', async () => {
    const app = await renderRecall();

    await pressControl('I remember');

    expectPathname('/detail/due');
    expect(readStoredItems(app)).toMatchObject([{ status: 'due' }]);
  });

  test('an unanswered item is still due a month later', async () => {
    await renderRecall({ now: '2027-02-08T08:00:00Z' });

    expectText('set 31 d ago');
  });
});

describe('"I forgot"', () => {
  async function renderReveal(setup: Parameters<typeof renderRecall>[0] = {}) {
    const app = await renderRecall(setup);
    await pressControl('I forgot');
    return app;
  }

  test('marks the item forgotten and cancels its follow-ups', async () => {
    const app = await renderReveal();

    expect(readStoredItems(app)).toMatchObject([{ status: 'forgotten' }]);
    expect(listArmed(app)).toEqual([]);
  });

  test('reveals the label, the capture time and the hint', async () => {
    await renderReveal({ item: { hint: 'dentist' } });

    expectText('Call');
    expectText(/You set it aside at 8:00 AM\./);
    expectText('Your hint: dentist');
  });

  test('announces the label to a screen reader', async () => {
    const announcements = recordAnnouncements();

    await renderReveal();

    expect(announcements).toEqual(['It was Call']);
  });

  test('does not call forgetting a failure', async () => {
    await renderReveal();

    expectText(/It happens to everyone\./);
    expectNoText(/fail|wrong|mistake/i);
  });

  test('adds the pill-box line for Medicine', async () => {
    await renderReveal({ item: { iconKey: 'medicine' } });

    expectText('Check your pill box before taking anything.');
  });

  test('omits the pill-box line for another icon', async () => {
    await renderReveal();

    expectNoText(/pill box/);
  });

  test.each(['Done', 'Close'])('%s leads to a confirmation without Undo', async (buttonName) => {
    await renderReveal();

    await pressControl(buttonName);

    expectPathname('/');
    expectControl('Noted. It was Call', 'heading');
    expectNoText('Undo');
  });

  test('"Set it aside again" captures a new item with the same icon and hint', async () => {
    const app = await renderReveal({ item: { hint: 'dentist' } });

    await pressControl('Set it aside again');

    expectControl('1 pending');
    expect(readStoredItems(app)).toMatchObject([
      { id: 'due', status: 'forgotten' },
      { iconKey: 'call', hint: 'dentist', status: 'pending', delaySeconds: 3600 },
    ]);
  });
});

if (Platform.OS === 'android') {
  test('the Back button leaves the reveal for the confirmation on Capture', async () => {
    await renderRecall();
    await pressControl('I forgot');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));

    expectText('Noted. It was');
  });
}
