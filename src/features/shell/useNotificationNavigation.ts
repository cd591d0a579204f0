import { router } from 'expo-router';
import { useEffect } from 'react';

import { useActions, useServices } from '@/hooks/appContext';
import type { NotificationDestination } from '@/state/actions/notificationActions';

import { getItemHref, goToCapture, openFromCapture } from './navigation';

/** Mount this once storage and the navigator are ready: the launch response arrives at once. */
export function useNotificationNavigation(): void {
  const { notifier } = useServices();
  const { handleNotificationResponse } = useActions();

  useEffect(
    () =>
      notifier.addResponseListener((response) => {
        void handleNotificationResponse(response).then(openDestination);
      }),
    [handleNotificationResponse, notifier],
  );
}

function openDestination(destination: NotificationDestination): void {
  if ('itemId' in destination) openFromCapture(getItemHref(destination.screen, destination.itemId));
  else if (destination.screen === 'reminderCheck') router.navigate('/reminders');
  else goToCapture();
}
