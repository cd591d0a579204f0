import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { buildItem } from '../support/buildItem';
import { pressControl, restartApp } from '../support/renderApp';
import {
  confirmPicker,
  openTab,
  renderSettings,
  selectOption,
  typeText,
} from '../support/screenActions';
import { expectControl, expectNoText, expectText, getControl } from '../support/screenQueries';
import { buildPendingItems } from '../support/storeItems';
import { describeArmed, listArmed, readStoredItems } from '../support/storeQueries';

describe('defaults', () => {
  test('are a 60-minute delay, vibration and follow-ups on, and the other switches off', async () => {
    await renderSettings();

    expectControl('Default delay, 60 min');
    expect(getControl(/^Demo mode/, 'switch')).not.toBeChecked();
    expect(getControl(/^Vibration/, 'switch')).toBeChecked();
    expect(getControl(/^Ask again/, 'switch')).toBeChecked();
    expect(getControl(/^Quiet hours/, 'switch')).not.toBeChecked();
  });
});

describe('default delay', () => {
  test('a preset applies to the next capture and not to pending items', async () => {
    const app = await renderSettings({ items: [buildItem()] });

    await selectOption(/^Default delay/, '15 min');
    await openTab('Capture');
    await pressControl('Bank');

    expect(readStoredItems(app)).toMatchObject([{ delaySeconds: 3600 }, { delaySeconds: 900 }]);
  });

  test('a typed value survives a restart', async () => {
    const app = await renderSettings();
    await selectOption(/^Default delay/, 'Custom');
    await typeText('Minutes', '1440');
    await pressControl('Save');

    await restartApp(app);

    expectText('in 1440 min');
  });

  test('Custom starts from the current custom value', async () => {
    await renderSettings({ settings: { defaultDelayMin: 45 } });

    await selectOption(/^Default delay/, 'Custom');

    expect(screen.getByDisplayValue('45')).toBeOnTheScreen();
  });

  test('a value out of range cannot be saved', async () => {
    await renderSettings();
    await selectOption(/^Default delay/, 'Custom');

    await typeText('Minutes', '1441');

    expect(getControl('Save')).toBeDisabled();
  });
});

test('demo mode shows in the Capture header', async () => {
  await renderSettings();

  await pressControl(/^Demo mode/, 'switch');
  await openTab('Capture');

  expectText('DEMO 5 s');
});

describe('vibration', () => {
  test('turning it off reschedules both pending items at the same times', async () => {
    const app = await renderSettings({
      items: buildPendingItems(2),
      settings: { followUpsEnabled: false },
    });

    await pressControl(/^Vibration/, 'switch');

    expect(listArmed(app)).toMatchObject([{ vibrate: false }, { vibrate: false }]);
    expect(describeArmed(app)).toEqual(['first.open-1 09:01', 'first.open-2 09:02']);
  });

  test('says on iOS only that off also silences the sound', async () => {
    const expectedName =
      Platform.OS === 'ios' ? 'Vibration, Off also silences the sound' : 'Vibration';

    await renderSettings();

    expectControl(expectedName, 'switch');
  });
});

test('turning "Ask again" off cancels the follow-ups', async () => {
  const app = await renderSettings({ items: [buildItem({ id: 'call' })] });
  expect(listArmed(app)).toHaveLength(3);

  await pressControl(/^Ask again/, 'switch');

  expect(describeArmed(app)).toEqual(['first.call 10:00']);
});

describe('quiet hours', () => {
  test('show their start and end only while they are on', async () => {
    await renderSettings();
    expectNoText('Quiet from');

    await pressControl(/^Quiet hours/, 'switch');

    expectControl('Quiet from, 10:00 PM');
    expectControl('Quiet until, 8:00 AM');
  });

  test('hold a pending notification until a newly picked end', async () => {
    const app = await renderSettings({
      items: [buildItem({ id: 'call' })],
      settings: { quietHoursEnabled: true, followUpsEnabled: false },
    });

    await pressControl(/^Quiet until/);
    await confirmPicker('time', '11:30');

    expectControl('Quiet until, 11:30 AM');
    expect(describeArmed(app)).toEqual(['first.call 11:30']);
  });

  test('refuse a start that equals the end', async () => {
    await renderSettings({ settings: { quietHoursEnabled: true } });

    await pressControl(/^Quiet from/);
    await confirmPicker('time', '08:00');

    expectText('Quiet hours must start and end at different times.');
    expectControl('Quiet from, 10:00 PM');
  });
});
