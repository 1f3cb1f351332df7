import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../AppServices';
import type { NotificationPermissions } from '../Notifications';
import { CHANNEL_ID } from './notifeeMapping';

const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';
const ANDROID_13_API_LEVEL = 33;

export async function canScheduleExactAlarms(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Android 13 and later report a permission that was never requested as denied. */
async function isAndroidRequestPending(storage: KeyValueStorage): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) {
    return false;
  }
  const flags = await storage.getMany([HAS_REQUESTED_KEY]);
  return !flags[HAS_REQUESTED_KEY];
}

async function getStatus(storage: KeyValueStorage): Promise<NotificationPermissions['status']> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAndroidRequestPending(storage)) ? 'undetermined' : 'denied';
    default:
      return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }
}

export async function getPermissions(storage: KeyValueStorage): Promise<NotificationPermissions> {
  return {
    status: await getStatus(storage),
    canScheduleExactAlarms: await canScheduleExactAlarms(),
  };
}

export async function requestPermission(
  storage: KeyValueStorage,
): Promise<NotificationPermissions> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false });
  await storage.setMany({ [HAS_REQUESTED_KEY]: 'true' });
  return getPermissions(storage);
}
