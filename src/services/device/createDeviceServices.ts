import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '../types';

import { calendarGateway } from './calendarGateway';
import { createLauncherGateway } from './createLauncherGateway';
import { createNotifier } from './createNotifier';
import { DateTimeDialog } from './DateTimeDialog';
import { DateTimeSpinner } from './DateTimeSpinner';
import { logError } from './logError';
import { readFailureLog } from './readFailureLog';
import { shareGateway } from './shareGateway';
import { storage } from './storage';
import { systemGateway } from './systemGateway';

/** Performs no I/O and needs no activity, because the widget's headless task also calls it. */
export function createDeviceServices(): AppServices {
  return {
    storage,
    readFailureLog,
    notifier: createNotifier(),
    calendar: calendarGateway,
    share: shareGateway,
    system: systemGateway,
    launcher: createLauncherGateway(),
    dateTimePicker:
      Platform.OS === 'android'
        ? { presentation: 'dialog', Picker: DateTimeDialog }
        : { presentation: 'inline', Picker: DateTimeSpinner },
    SafeAreaProvider,
    getTime: () => Date.now(),
    createId: randomUUID,
    logError,
  };
}
