import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';

import { createDeviceServices } from '../createDeviceServices';
import { DateTimeDialog } from '../DateTimeDialog';
import { DateTimeSpinner } from '../DateTimeSpinner';

import { nativeModules as calendarModules } from './nativeCalendar';
import { isAndroid } from './nativeModules';
import { nativeModules as notificationModules } from './nativeNotifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () =>
  require('./nativeModules').createExpoMock({
    ...require('./nativeCalendar').nativeModules,
    ...require('./nativeNotifications').nativeModules,
  }),
);

afterEach(() => {
  jest.restoreAllMocks();
});

test('calls no storage, file, calendar or notification function', () => {
  const modules = Object.values({ AsyncStorage, ...calendarModules, ...notificationModules });
  const spies = modules.flatMap((module) =>
    Object.keys(module)
      .filter((name) => typeof module[name] === 'function')
      .map((name) => jest.spyOn(module, name).mockName(name)),
  );
  // The `File` constructor calls `validatePath`.
  spies.push(jest.spyOn(File.prototype, 'validatePath').mockName('File'));

  createDeviceServices();

  const calledSpies = spies.filter((spy) => spy.mock.calls.length > 0);
  expect(calledSpies.map((spy) => spy.getMockName())).toEqual([]);
});

test("selects the platform's picker", () => {
  expect(createDeviceServices().dateTimePicker).toEqual(
    isAndroid
      ? { presentation: 'dialog', Picker: DateTimeDialog }
      : { presentation: 'inline', Picker: DateTimeSpinner },
  );
});

test('reads the system clock', () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);

  expect(createDeviceServices().getTime()).toBe(1_800_000_000_000);
});

test('logs an error with its operation', () => {
  const consoleError = jest.spyOn(console, 'error').mockReturnValue(undefined);
  const error = new Error('disk full');

  createDeviceServices().logError('saveItems', error);

  expect(consoleError).toHaveBeenCalledWith('saveItems failed', error);
});

// On Android, the push functions of expo-notifications throw in Expo Go.
test('loads in Expo Go', () => {
  jest.spyOn(console, 'warn').mockReturnValue(undefined);

  jest.isolateModules(() => {
    const { isRunningInExpoGo } = require('expo');
    isRunningInExpoGo.mockClear().mockReturnValue(true);

    expect(() => require('../createDeviceServices').createDeviceServices()).not.toThrow();
    expect(isRunningInExpoGo).toHaveBeenCalled();
  });
});
