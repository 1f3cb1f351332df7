export interface NotificationPermissions {
  status: 'granted' | 'denied' | 'undetermined';
  /** False on Android while the user has not allowed exact alarms. */
  canScheduleExactAlarms: boolean;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The dose that a tap opens, or null to open the app only. */
  doseId: string | null;
  isTimeSensitive: boolean;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the epoch. */
  triggerAt: number;
}

export interface Notifications {
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<NotificationPermissions>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Creates or renames the Android channel. Call it before `schedule` or `display`. */
  configureChannel(channelName: string): Promise<void>;
  getScheduled(): Promise<ScheduledNotification[]>;
  getDisplayed(): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification that has the same `id`. */
  schedule(notification: ScheduledNotification): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** Cancels scheduled and displayed notifications. */
  cancel(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap once, including one that launched the app before this call. */
  subscribeToTaps(listener: (doseId: string | null) => void): () => void;
}
