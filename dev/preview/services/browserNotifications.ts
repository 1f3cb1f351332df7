import type { LocalNotification, Notifications } from '@services/Notifications';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  INITIAL_NOTIFICATION_STATE,
  NOTIFICATION_STORAGE_KEY,
  type NotificationState,
} from './notificationState';

export const notificationStore = createStore<NotificationState>()(
  persist(() => INITIAL_NOTIFICATION_STATE, {
    name: NOTIFICATION_STORAGE_KEY,
    // Stores the bare state, without zustand's envelope, for the end-to-end tests that read it.
    storage: {
      getItem: (key) => ({
        state: JSON.parse(localStorage.getItem(key) ?? '{}') as NotificationState,
      }),
      setItem: (key, { state }) => localStorage.setItem(key, JSON.stringify(state)),
      removeItem: (key) => localStorage.removeItem(key),
    },
  }),
);

const tapListeners = new Set<(doseId: string | null) => void>();

/** Reloads the state first, because a test can write to localStorage at any time. */
function readState(): NotificationState {
  void notificationStore.persist.rehydrate();
  return notificationStore.getState();
}

function updateState(getChanges: (state: NotificationState) => Partial<NotificationState>): void {
  notificationStore.setState(getChanges(readState()));
}

function excludeIds<Item extends LocalNotification>(items: Item[], ids: string[]): Item[] {
  return items.filter(({ id }) => !ids.includes(id));
}

function displayNotification(notification: LocalNotification): void {
  updateState(({ permissions, displayed }) =>
    permissions.status === 'granted'
      ? { displayed: [...excludeIds(displayed, [notification.id]), notification] }
      : {},
  );
}

export function cancelNotifications(ids: string[]): void {
  updateState(({ scheduled, displayed }) => ({
    scheduled: excludeIds(scheduled, ids),
    displayed: excludeIds(displayed, ids),
  }));
}

export function displayDueNotifications(): void {
  for (const { triggerAt, ...notification } of readState().scheduled) {
    if (triggerAt <= Date.now()) {
      cancelNotifications([notification.id]);
      displayNotification(notification);
    }
  }
}

export function tapNotification({ id, doseId }: LocalNotification): void {
  cancelNotifications([id]);
  tapListeners.forEach((listener) => listener(doseId));
}

export const browserNotifications: Notifications = {
  getPermissions: () => Promise.resolve(readState().permissions),
  requestPermission() {
    updateState(({ permissions }) =>
      permissions.status === 'undetermined'
        ? { permissions: { ...permissions, status: 'granted' } }
        : {},
    );
    return Promise.resolve(readState().permissions);
  },
  // The preview has no system settings, so opening them acts as if the user allowed the setting.
  openNotificationSettings() {
    updateState(({ permissions }) => ({ permissions: { ...permissions, status: 'granted' } }));
    return Promise.resolve();
  },
  openExactAlarmSettings() {
    updateState(({ permissions }) => ({
      permissions: { ...permissions, canScheduleExactAlarms: true },
    }));
    return Promise.resolve();
  },
  configureChannel: () => Promise.resolve(),
  getScheduled: () => Promise.resolve(readState().scheduled),
  getDisplayed: () => Promise.resolve(readState().displayed),
  schedule(notification) {
    updateState(({ scheduled }) => ({
      scheduled: [...excludeIds(scheduled, [notification.id]), notification],
    }));
    return Promise.resolve();
  },
  display: (notification) => Promise.resolve(displayNotification(notification)),
  cancel: (ids) => Promise.resolve(cancelNotifications(ids)),
  cancelAll: () => Promise.resolve(updateState(() => ({ scheduled: [], displayed: [] }))),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
