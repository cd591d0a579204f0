import {
  AndroidImportance,
  getNotificationChannelAsync,
  type NotificationBehavior,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationLabels } from '../types';

import { logError } from './logError';

/** A category id cannot contain `:` or `-`. */
export const SNOOZE_CATEGORY_ID = 'recall';
export const SNOOZE_ACTION_ID = 'snooze';

const FOREGROUND_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // On Android, `false` also suppresses the vibration and the banner.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** A channel's vibration is fixed at creation, so each value of `vibrate` has its own channel. */
export function getChannelId(vibrate: boolean): string {
  return vibrate ? 'reminders_vibrating' : 'reminders_non_vibrating';
}

async function setChannel(name: string, vibrate: boolean): Promise<void> {
  // Omitting `sound` selects the default sound. The value 'default' is looked up as a file name.
  await setNotificationChannelAsync(getChannelId(vibrate), {
    name,
    importance: AndroidImportance.HIGH,
    enableVibrate: vibrate,
  });
}

export async function configureNotifications(labels: NotificationLabels): Promise<void> {
  setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
    handleError: (_notificationId, error) => {
      logError('handleNotification', error);
    },
  });
  if (Platform.OS === 'android') {
    await setChannel(labels.vibratingChannel, true);
    await setChannel(labels.nonVibratingChannel, false);
  }
  await setNotificationCategoryAsync(SNOOZE_CATEGORY_ID, [
    {
      identifier: SNOOZE_ACTION_ID,
      buttonTitle: labels.snoozeAction,
      // A background action runs no listener when the app's process is not running.
      options: { opensAppToForeground: true },
    },
  ]);
}

export async function isChannelBlocked(vibrate: boolean): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(getChannelId(vibrate));
  return channel?.importance === AndroidImportance.NONE;
}
