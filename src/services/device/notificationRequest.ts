import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationOptions } from '../types';

import { getChannelId, SNOOZE_CATEGORY_ID } from './notificationConfiguration';

/** A past trigger never fires on Android and rejects on iOS, and the native call takes time. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** Applies only to Android 7, which has no channels and does not vibrate without a pattern. */
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];

function getTriggerTime(dueAt: Date): number {
  const earliestTime = Math.max(dueAt.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS);
  // iOS truncates the trigger to whole seconds, which would fire it before `dueAt`.
  return Math.ceil(earliestTime / 1000) * 1000;
}

export function buildNotificationRequest(
  itemId: string | null,
  dueAt: Date,
  options: NotificationOptions,
): Notifications.NotificationRequestInput {
  return {
    identifier: options.notificationId,
    content: {
      title: options.title,
      body: options.body,
      // iOS requires property list values in the payload, and null is not one.
      data: itemId === null ? {} : { itemId },
      // iOS vibrates only with a sound. On Android the channel decides, and `false` overrides it.
      sound: Platform.OS === 'android' || options.vibrate,
      ...(options.vibrate && { vibrate: VIBRATION_PATTERN_MS }),
      ...(options.canSnooze && { categoryIdentifier: SNOOZE_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: getTriggerTime(dueAt),
      channelId: getChannelId(options.vibrate),
    },
  };
}

export function getItemId(request: Notifications.NotificationRequest): string | null {
  const itemId = request.content.data?.itemId;
  return typeof itemId === 'string' ? itemId : null;
}
