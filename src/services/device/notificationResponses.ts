import * as Notifications from 'expo-notifications';

import type { NotificationResponse, Notifier } from '../types';

import { logError } from './logError';
import { SNOOZE_ACTION_ID } from './notificationConfiguration';
import { getItemId } from './notificationRequest';

function toNotificationResponse(
  nativeResponse: Notifications.NotificationResponse,
): NotificationResponse {
  const { request } = nativeResponse.notification;
  return {
    notificationId: request.identifier,
    itemId: getItemId(request),
    action: nativeResponse.actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open',
  };
}

export function createResponseSubscriber(): Notifier['addResponseListener'] {
  // A tap during start-up can arrive twice: as the last response and as an event. The key holds the
  // delivery time, because an identifier can be scheduled, delivered and tapped again.
  const handledKeys = new Set<string>();

  return (listener) => {
    function handleResponse(nativeResponse: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const response = toNotificationResponse(nativeResponse);
      const key = JSON.stringify([response.notificationId, nativeResponse.notification.date]);
      if (handledKeys.has(key)) return;
      handledKeys.add(key);

      if (response.action === 'snooze') {
        // Android leaves a notification in the tray after a tap on its action button.
        Notifications.dismissNotificationAsync(response.notificationId).catch((error: unknown) => {
          logError('dismissNotificationAsync', error);
        });
      }
      listener(response);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => {
      subscription.remove();
    };
  };
}
