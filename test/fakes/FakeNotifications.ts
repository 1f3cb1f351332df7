import type {
  LocalNotification,
  NotificationPermissions,
  Notifications,
  ScheduledNotification,
} from '@services/Notifications';

type TapListener = (doseId: string | null) => void;

export class FakeNotifications implements Notifications {
  scheduled: ScheduledNotification[] = [];
  displayed: LocalNotification[] = [];
  channelName: string | null = null;
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];
  permissionRequestCount = 0;
  /** The user's answer to a permission request while the status is undetermined. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  private permissions: NotificationPermissions = {
    status: 'granted',
    canScheduleExactAlarms: true,
  };
  private readonly tapListeners = new Set<TapListener>();
  private readonly unreportedTaps: (string | null)[] = [];

  setPermissions(permissions: Partial<NotificationPermissions>): void {
    this.permissions = { ...this.permissions, ...permissions };
  }

  /** A tap with no subscriber counts as the one that launches the app. */
  simulateTap(doseId: string | null): void {
    if (this.tapListeners.size === 0) {
      this.unreportedTaps.push(doseId);
    }
    this.tapListeners.forEach((listener) => listener(doseId));
  }

  getPermissions(): Promise<NotificationPermissions> {
    return Promise.resolve(this.permissions);
  }

  requestPermission(): Promise<NotificationPermissions> {
    this.permissionRequestCount += 1;
    if (this.permissions.status === 'undetermined') {
      this.setPermissions({ status: this.permissionAnswer });
    }
    return this.getPermissions();
  }

  openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
    return Promise.resolve();
  }

  openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
    return Promise.resolve();
  }

  configureChannel(channelName: string): Promise<void> {
    this.channelName = channelName;
    return Promise.resolve();
  }

  getScheduled(): Promise<ScheduledNotification[]> {
    return Promise.resolve(this.scheduled);
  }

  getDisplayed(): Promise<LocalNotification[]> {
    return Promise.resolve(this.displayed);
  }

  schedule(notification: ScheduledNotification): Promise<void> {
    this.scheduled = [...this.scheduled.filter(({ id }) => id !== notification.id), notification];
    return Promise.resolve();
  }

  display(notification: LocalNotification): Promise<void> {
    this.displayed = [...this.displayed.filter(({ id }) => id !== notification.id), notification];
    return Promise.resolve();
  }

  cancel(ids: string[]): Promise<void> {
    this.scheduled = this.scheduled.filter(({ id }) => !ids.includes(id));
    this.displayed = this.displayed.filter(({ id }) => !ids.includes(id));
    return Promise.resolve();
  }

  cancelAll(): Promise<void> {
    this.scheduled = [];
    this.displayed = [];
    return Promise.resolve();
  }

  subscribeToTaps(listener: TapListener): () => void {
    this.tapListeners.add(listener);
    this.unreportedTaps.splice(0).forEach((doseId) => listener(doseId));
    return () => this.tapListeners.delete(listener);
  }
}
