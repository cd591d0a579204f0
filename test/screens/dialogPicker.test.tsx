import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/services/types';

import { buildItem } from '../support/buildItem';
import { type AppSetup, createDevice, launchApp, pressControl } from '../support/renderApp';
import { expectControl, queryOpenSheet } from '../support/screenQueries';

function SystemDialog(props: DateTimePickerProps) {
  return <View aria-label="System dialog" {...props} />;
}

function queryDialog() {
  return screen.queryByLabelText('System dialog');
}

function renderFormWithDialog(setup: AppSetup = {}) {
  const device = createDevice({ ...setup, items: [buildItem({ id: 'due', status: 'due' })] });
  const dateTimePicker = { presentation: 'dialog', Picker: SystemDialog } as const;
  return launchApp({ ...device, dateTimePicker }, '/detail/due');
}

test('opens at the target time, in the system’s clock format, without a sheet', async () => {
  await renderFormWithDialog({ system: { is24Hour: true } });

  await pressControl(/^Change the time/);

  expect(queryDialog()?.props).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-08T10:00:00Z'),
    is24Hour: true,
  });
  expect(queryOpenSheet()).not.toBeOnTheScreen();
});

test('offers no date before today', async () => {
  await renderFormWithDialog();

  await pressControl('Date', 'radio');

  expect(queryDialog()).toHaveProp('minimumDate', new Date('2027-01-08T00:00:00Z'));
});

test('takes only the time of day from a confirmed time, and closes', async () => {
  await renderFormWithDialog();
  await pressControl('Tomorrow', 'radio');
  await pressControl(/^Change the time/);

  await fireEvent(queryDialog()!, 'change', new Date('2027-01-08T14:30:27Z'));

  expectControl('Change the time, now Tomorrow 2:30 PM');
  expect(queryDialog()).not.toBeOnTheScreen();
});

test('takes only the date from a confirmed date', async () => {
  await renderFormWithDialog();
  await pressControl('Date', 'radio');

  await fireEvent(queryDialog()!, 'change', new Date('2027-02-14T00:00:00Z'));

  expectControl('Change the time, now Sun, Feb 14 10:00 AM');
});

test('closes without a change when dismissed', async () => {
  await renderFormWithDialog();
  await pressControl(/^Change the time/);

  await fireEvent(queryDialog()!, 'dismiss');

  expectControl('Change the time, now Today 10:00 AM');
  expect(queryDialog()).not.toBeOnTheScreen();
});
