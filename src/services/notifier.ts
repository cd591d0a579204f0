import type { PermissionStatus, Unsubscribe } from './common';

export interface NotificationAccess {
  permission: PermissionStatus;
  /** Android only: the user turned off the channel that the vibration setting selects. */
  isChannelBlocked: boolean;
  exactAlarms: 'granted' | 'denied' | 'notRequired';
}

export interface NotificationLabels {
  vibratingChannel: string;
  nonVibratingChannel: string;
  snoozeAction: string;
}

export interface NotificationOptions {
  /** Scheduling an existing `notificationId` replaces that request. */
  notificationId: string;
  title: string;
  body: string;
  vibrate: boolean;
  canSnooze: boolean;
}

export interface NotificationResponse {
  notificationId: string;
  /** Null for the test notification. */
  itemId: string | null;
  action: 'open' | 'snooze';
}

/** Local notifications. Only the reconciler calls `schedule` and `cancel`. */
export interface Notifier {
  /** Creates or renames the channels and the snooze action. Precedes every other async call. */
  configure: (labels: NotificationLabels) => Promise<void>;
  getAccess: (vibrate: boolean) => Promise<NotificationAccess>;
  requestPermission: () => Promise<void>;
  /** Opens Android's "Alarms & reminders" page. */
  requestExactAlarms: () => Promise<void>;
  /** Resolves to the notification id, or to null without permission. The payload is `{itemId}`. */
  schedule: (
    itemId: string | null,
    dueAt: Date,
    options: NotificationOptions,
  ) => Promise<string | null>;
  cancel: (notificationId: string) => Promise<void>;
  /** Resolves to notification ids. After a force-stop, Android lists requests that never fire. */
  listScheduled: () => Promise<string[]>;
  /** Removes the item's delivered notifications from the notification tray. */
  dismiss: (itemId: string) => Promise<void>;
  /** Runs only while the app is in the foreground. */
  addReceivedListener: (listener: () => void) => Unsubscribe;
  /** Delivers each response once, beginning with the one that launched the app, if any. */
  addResponseListener: (listener: (response: NotificationResponse) => void) => Unsubscribe;
}
