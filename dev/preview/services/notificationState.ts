import type {
  LocalNotification,
  NotificationPermissions,
  ScheduledNotification,
} from '@services/Notifications';

/**
 * The localStorage key that holds `NotificationState` as JSON. End-to-end tests read it, and write
 * it to set `permissions`. A missing property keeps its current value.
 */
export const NOTIFICATION_STORAGE_KEY = 'tomoni.preview.notifications';

export interface NotificationState {
  permissions: NotificationPermissions;
  scheduled: ScheduledNotification[];
  displayed: LocalNotification[];
}

export const INITIAL_NOTIFICATION_STATE: NotificationState = {
  permissions: { status: 'undetermined', canScheduleExactAlarms: true },
  scheduled: [],
  displayed: [],
};
