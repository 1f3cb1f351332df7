import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifications } from '../Notifications';
import { fromNotifeeNotification } from './notifeeMapping';

type SubscribeToTaps = Notifications['subscribeToTaps'];
type TapListener = Parameters<SubscribeToTaps>[0];

/** Registers notifee's handlers at once, and buffers each tap until the app subscribes. */
export function listenForTaps(): SubscribeToTaps {
  const listeners = new Set<TapListener>();
  const bufferedDoseIds: (string | null)[] = [];
  const reportedTapKeys = new Set<string>();

  function flushTaps(): void {
    if (listeners.size > 0) {
      for (const doseId of bufferedDoseIds.splice(0)) {
        listeners.forEach((listener) => listener(doseId));
      }
    }
  }

  function reportTap(notification: Notification): void {
    // Android reports a tap that launches the app both as an event and as the initial
    // notification. `createdAt` distinguishes a later notification with the same id.
    const tapKey = JSON.stringify([notification.id, notification.data?.createdAt]);
    if (!reportedTapKeys.has(tapKey)) {
      reportedTapKeys.add(tapKey);
      bufferedDoseIds.push(fromNotifeeNotification(notification)?.doseId ?? null);
      flushTaps();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS queues the launching tap as an event. Android drops it if JavaScript is not yet running.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then((initial) => initial && reportTap(initial.notification));
  }

  return (listener) => {
    listeners.add(listener);
    flushTaps();
    return () => listeners.delete(listener);
  };
}
