import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Logo } from '@/components/Logo';

import type { FakeNotification, FakeNotifier } from '../fakes/fakeNotifier';

/** Shows the latest delivered notification until it is tapped, hidden or dismissed by the app. */
export function NotificationBanner({ notifier }: { notifier: FakeNotifier }): ReactNode {
  const { delivered, labels } = useStore(notifier.state);
  const [hiddenNotifications, setHiddenNotifications] = useState<FakeNotification[]>([]);
  const notification = delivered.findLast((other) => !hiddenNotifications.includes(other));
  if (notification === undefined) return null;

  const sendResponse = (action: 'open' | 'snooze'): void => {
    setHiddenNotifications(delivered);
    notifier.tapNotification(notification, action);
  };

  return (
    <section className="system-card notification" aria-label="Notification">
      <button className="notification-content" onClick={() => sendResponse('open')}>
        <Logo size={38} />
        <span>
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
        </span>
      </button>
      <div className="system-actions">
        {notification.canSnooze && (
          <button onClick={() => sendResponse('snooze')}>{labels?.snoozeAction}</button>
        )}
        <button onClick={() => setHiddenNotifications(delivered)}>Hide</button>
      </div>
    </section>
  );
}
