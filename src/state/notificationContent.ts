import type { PlannedNotification } from '@/domain/notificationPlan';
import type { Locale } from '@/i18n/locale';
import type { NotificationLabels, NotificationOptions } from '@/services/types';

export function getNotificationLabels({ t }: Locale): NotificationLabels {
  return {
    vibratingChannel: t('notification.vibratingChannel'),
    nonVibratingChannel: t('notification.nonVibratingChannel'),
    snoozeAction: t('notification.snooze'),
  };
}

/** No content includes the icon's label, so that the recall is genuine. */
export function getNotificationContent(
  { kind, item, fireTime }: PlannedNotification,
  { t, formatDuration, formatTime }: Locale,
): Pick<NotificationOptions, 'title' | 'body' | 'canSnooze'> {
  if (kind === 'test') {
    return {
      title: t('notification.testTitle'),
      body: t('notification.testBody'),
      canSnooze: false,
    };
  }
  if (kind === 'alarm') {
    const title = t('notification.alarmTitle', { time: formatTime(item.targetAt ?? fireTime) });
    return { title, body: item.detail ?? '', canSnooze: false };
  }
  const duration = formatDuration(fireTime - Date.parse(item.createdAt));
  return {
    title: t('notification.title'),
    body: t('notification.body', { duration }),
    canSnooze: true,
  };
}
