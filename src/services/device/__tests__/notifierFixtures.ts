import { createNotifier } from '../createNotifier';

import { deliverNotification, resetDevice } from './nativeNotifications';

export const DUE_AT = new Date('2027-01-08T10:00:00.000Z');

export const LABELS = {
  vibratingChannel: 'Reminders',
  nonVibratingChannel: 'Reminders without vibration',
  snoozeAction: 'In 10 min',
};

export function buildOptions(overrides = {}) {
  return {
    notificationId: 'a.first',
    title: 'Time to recall',
    body: 'Which task did you set aside 1 h ago?',
    vibrate: true,
    canSnooze: true,
    ...overrides,
  };
}

/** Resets the device, sets the time to 09:00 UTC and returns a configured notifier. */
export async function setUpNotifier() {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00.000Z') });
  resetDevice();
  const notifier = createNotifier();
  await notifier.configure(LABELS);
  return notifier;
}

export async function scheduleAndDeliver(
  notifier,
  { itemId = 'a', dueAt = DUE_AT, ...overrides } = {},
) {
  return deliverNotification(await notifier.schedule(itemId, dueAt, buildOptions(overrides)));
}
