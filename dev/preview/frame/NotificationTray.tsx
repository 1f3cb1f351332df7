import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  cancelNotifications,
  displayDueNotifications,
  notificationStore,
  tapNotification,
} from '../services/browserNotifications';

const POLL_INTERVAL_MS = 1000;

/** Stands in for the operating system's notification banners. */
export function NotificationTray(): ReactElement {
  const displayed = useStore(notificationStore, (state) => state.displayed);

  useEffect(() => {
    const interval = setInterval(displayDueNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <section className="notifications" aria-label="System notifications">
      {displayed.map((notification) => (
        <div key={notification.id} className="notification">
          <button className="card" onClick={() => tapNotification(notification)}>
            <strong>{notification.title}</strong>
            <span>{notification.body}</span>
          </button>
          <button
            className="dismiss"
            aria-label="Dismiss notification"
            onClick={() => cancelNotifications([notification.id])}>
            ×
          </button>
        </div>
      ))}
    </section>
  );
}
