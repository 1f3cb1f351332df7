import { AndroidCategory, AndroidImportance, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { LocalNotification } from '../Notifications';

export const CHANNEL_ID = 'reminders';

/** The `data` of every notification that this app creates. notifee accepts no null or boolean. */
const dataSchema = z.object({
  version: z.literal('1'),
  id: z.string(),
  title: z.string(),
  body: z.string(),
  doseId: z.string(),
  isTimeSensitive: z.stringbool(),
});

/** notifee renders the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function toNotifeeNotification(notification: LocalNotification): Notification {
  const { id, title, body, doseId, isTimeSensitive } = notification;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {
      version: '1',
      id,
      title,
      body,
      doseId: doseId ?? '',
      isTimeSensitive: String(isTimeSensitive),
      createdAt: String(Date.now()),
    },
    android: {
      channelId: CHANNEL_ID,
      category: isTimeSensitive ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: '#0E5F72',
      showTimestamp: true,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default', interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active' },
  };
}

/** Returns null for a notification that the system created, such as a group summary. */
export function fromNotifeeNotification({ data }: Notification): LocalNotification | null {
  const result = dataSchema.safeParse(data);
  if (!result.success) {
    return null;
  }
  const { version, doseId, ...content } = result.data;
  return { ...content, doseId: doseId || null };
}
