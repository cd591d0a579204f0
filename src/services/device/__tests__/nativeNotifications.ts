// Simulates the Kotlin and Swift modules of expo-notifications, on Android 14 and on iOS.
import { createCodedError, createEventEmitter, isAndroid } from './nativeModules';

export const IMPORTANCE_NONE = 2;
export const IMPORTANCE_HIGH = 6;
const DEFAULT_ACTION_ID = 'expo.modules.notifications.actions.DEFAULT';

const emitterEvents = createEventEmitter();
const handlerEvents = createEventEmitter();

export const device = {};

export function resetDevice() {
  emitterEvents.removeAllListeners();
  Object.assign(device, {
    permission: 'granted',
    promptResult: 'granted',
    permissionReadCount: 0,
    hasExactAlarms: false,
    isForeground: false,
    channels: new Map(),
    categories: new Map(),
    scheduled: new Map(),
    tray: new Map(),
    lastResponse: null,
  });
}

function getPermissionResponse() {
  const granted = device.permission === 'granted';
  const status = isAndroid && !granted ? 'denied' : device.permission;
  return { status, granted, canAskAgain: device.permission !== 'denied' };
}

function presentNotification(request, behavior) {
  const { content, trigger } = request;
  const hasSound = content.sound !== false && behavior.shouldPlaySound;
  // Android's fallback for a missing channel vibrates.
  const channelVibrates = device.channels.get(trigger.channelId)?.enableVibrate ?? true;
  device.tray.set(request.identifier, {
    request,
    date: trigger.timestamp,
    hasSound,
    hasBanner: behavior.shouldShowBanner && (hasSound || !isAndroid),
    hasVibration: hasSound && (channelVibrates || !isAndroid),
    actions: device.categories.get(content.categoryIdentifier) ?? [],
  });
}

export async function deliverNotification(identifier) {
  const request = device.scheduled.get(identifier);
  if (device.isForeground) {
    const notification = { request, date: request.trigger.timestamp };
    emitterEvents.emit('onDidReceiveNotification', notification);
    await Promise.all(handlerEvents.emit('onHandleNotification', { id: identifier, notification }));
  } else {
    presentNotification(request, { shouldPlaySound: true, shouldShowBanner: true });
  }
  device.scheduled.delete(identifier);
  return device.tray.get(identifier);
}

export function emitResponse(response) {
  emitterEvents.emit('onDidReceiveNotificationResponse', response);
}

export function tapNotification(identifier, actionIdentifier = DEFAULT_ACTION_ID) {
  const response = { actionIdentifier, notification: device.tray.get(identifier) };
  if (!isAndroid || actionIdentifier === DEFAULT_ACTION_ID) device.tray.delete(identifier);
  device.lastResponse = response;
  emitResponse(response);
  return response;
}

export const nativeModules = {
  ExpoNotificationPermissionsModule: {
    async getPermissionsAsync() {
      device.permissionReadCount += 1;
      return getPermissionResponse();
    },
    async requestPermissionsAsync() {
      const canPrompt = !isAndroid || device.channels.size > 0;
      if (device.permission === 'undetermined' && canPrompt)
        device.permission = device.promptResult;
      return getPermissionResponse();
    },
    getExactAlarmPermissionsAsync: async () => ({ granted: device.hasExactAlarms }),
    async requestExactAlarmPermissionsAsync() {
      device.hasExactAlarms = device.promptResult === 'granted';
      return { granted: device.hasExactAlarms };
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async (channelId) => device.channels.get(channelId) ?? null,
    async setNotificationChannelAsync(channelId, channel) {
      // Only the name of an existing channel can change.
      const settings = device.channels.get(channelId) ?? channel;
      device.channels.set(channelId, { ...settings, name: channel.name });
    },
  },
  ExpoNotificationCategoriesModule: {
    async setNotificationCategoryAsync(categoryId, actions) {
      if (!/[:-]/.test(categoryId)) device.categories.set(categoryId, actions);
    },
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const timestamp = isAndroid ? trigger.timestamp : Math.floor(trigger.timestamp / 1000) * 1000;
      if (timestamp > Date.now()) {
        device.scheduled.set(identifier, {
          identifier,
          content,
          trigger: { ...trigger, timestamp },
        });
      } else if (!isAndroid) {
        throw createCodedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
      }
      return identifier;
    },
    async cancelScheduledNotificationAsync(identifier) {
      device.scheduled.delete(identifier);
    },
    getAllScheduledNotificationsAsync: async () => [...device.scheduled.values()],
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [...device.tray.values()],
    async dismissNotificationAsync(identifier) {
      device.tray.delete(identifier);
    },
  },
  ExpoNotificationsEmitter: {
    ...emitterEvents,
    getLastNotificationResponse: () => device.lastResponse,
    clearLastNotificationResponse() {
      device.lastResponse = null;
    },
  },
  ExpoNotificationsHandlerModule: {
    ...handlerEvents,
    async handleNotificationAsync(identifier, behavior) {
      presentNotification(device.scheduled.get(identifier), behavior);
    },
  },
};
