import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { DeviceLocale, KeyValueStorage } from '../AppServices';
import type { LocalNotification, Notifications, ScheduledNotification } from '../Notifications';
import { listenForTaps } from './listenForTaps';
import { CHANNEL_ID, fromNotifeeNotification, toNotifeeNotification } from './notifeeMapping';
import {
  canScheduleExactAlarms,
  getPermissions,
  requestPermission,
} from './notificationPermissions';

/** notifee throws on a past timestamp, and iOS truncates a trigger to whole seconds. */
const MIN_TRIGGER_DELAY_MS = 2000;

async function displayNotification(notification: LocalNotification): Promise<void> {
  await notifee.displayNotification(toNotifeeNotification(notification));
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  // Without the alarm permission, notifee drops an exact trigger and reports no error.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(toNotifeeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(notification.triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: { type: alarmType },
  });
}

async function getScheduledNotifications(): Promise<ScheduledNotification[]> {
  const entries = await notifee.getTriggerNotifications();
  return entries.flatMap(({ notification, trigger }) => {
    const content = fromNotifeeNotification(notification);
    return content && trigger.type === TriggerType.TIMESTAMP
      ? { ...content, triggerAt: trigger.timestamp }
      : [];
  });
}

export function createNotifications(storage: KeyValueStorage, locale: DeviceLocale): Notifications {
  let registeredConditions: string | null = null;

  /**
   * notifee keeps listing triggers that the system no longer fires on time: Android cancels alarms
   * on a force stop or a revoked alarm permission, and iOS follows the wall clock into a new time
   * zone. So they are registered again once a launch, and when the permission or zone changes.
   */
  async function renewTriggers(notifications: ScheduledNotification[]): Promise<void> {
    const conditions = JSON.stringify([await canScheduleExactAlarms(), locale.getTimeZone()]);
    if (conditions !== registeredConditions) {
      const upcoming = notifications.filter(({ triggerAt }) => triggerAt > Date.now());
      await Promise.all(upcoming.map(scheduleNotification));
      registeredConditions = conditions;
    }
  }

  return {
    getPermissions: () => getPermissions(storage),
    requestPermission: () => requestPermission(storage),
    // notifee's method does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async configureChannel(channelName) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    },

    async getScheduled() {
      const notifications = await getScheduledNotifications();
      await renewTriggers(notifications);
      return notifications;
    },

    async getDisplayed() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.flatMap(({ notification }) => fromNotifeeNotification(notification) ?? []);
    },

    schedule: scheduleNotification,
    display: displayNotification,
    cancel: (ids) => notifee.cancelAllNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToTaps: listenForTaps(),
  };
}
