import type { ReactNode } from 'react';

import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { PermissionRow } from './PermissionRow';

export function PermissionRows(): ReactNode {
  const { t } = useLocale();
  const actions = useActions();
  const notifications = useAppState((state) => state.notificationAccess);
  const calendar = useAppState((state) => state.calendarAccess);
  return (
    <>
      <PermissionRow
        icon="notifications"
        title={t('permission.notifications')}
        status={notifications?.permission ?? 'undetermined'}
        onRequest={actions.requestNotificationPermission}
      />
      {notifications?.isChannelBlocked && (
        <PermissionRow icon="notifications-off" title={t('permission.channel')} status="denied" />
      )}
      {notifications && notifications.exactAlarms !== 'notRequired' && (
        <PermissionRow
          icon="timer"
          title={t('permission.exactAlarms')}
          status={notifications.exactAlarms}
          onOpenSettings={actions.requestExactAlarms}
        />
      )}
      {calendar && (
        <PermissionRow
          icon="calendar-clear"
          title={t('permission.calendar')}
          status={calendar.permission}
          onRequest={actions.requestCalendarPermission}
        />
      )}
    </>
  );
}
