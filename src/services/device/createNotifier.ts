import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAccess, Notifier, PermissionStatus } from '../types';

import { configureNotifications, isChannelBlocked } from './notificationConfiguration';
import { buildNotificationRequest, getItemId } from './notificationRequest';
import { createResponseSubscriber } from './notificationResponses';
import { toPermissionStatus } from './toPermissionStatus';

async function getExactAlarmAccess(): Promise<NotificationAccess['exactAlarms']> {
  if (Platform.OS !== 'android') return 'notRequired';
  const { granted } = await Notifications.getExactAlarmPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

export function createNotifier(): Notifier {
  let cachedPermission: PermissionStatus = 'undetermined';

  async function refreshPermission(): Promise<PermissionStatus> {
    cachedPermission = toPermissionStatus(await Notifications.getPermissionsAsync());
    return cachedPermission;
  }

  // A cached grant holds until the next `getAccess`: if stale, it costs a request that the system
  // does not show. Any other status is read again, because a stale one would lose a reminder.
  async function hasPermission(): Promise<boolean> {
    return cachedPermission === 'granted' || (await refreshPermission()) === 'granted';
  }

  return {
    configure: configureNotifications,

    async getAccess(vibrate) {
      return {
        permission: await refreshPermission(),
        isChannelBlocked: await isChannelBlocked(vibrate),
        exactAlarms: await getExactAlarmAccess(),
      };
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },

    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    async schedule(itemId, dueAt, options) {
      // The native scheduler accepts a request without checking the permission.
      if (!(await hasPermission())) return null;
      return Notifications.scheduleNotificationAsync(
        buildNotificationRequest(itemId, dueAt, options),
      );
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async dismiss(itemId) {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      await Promise.all(
        notifications
          .filter(({ request }) => getItemId(request) === itemId)
          .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
      );
    },

    addReceivedListener(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => {
        listener();
      });
      return () => {
        subscription.remove();
      };
    },

    addResponseListener: createResponseSubscriber(),
  };
}
