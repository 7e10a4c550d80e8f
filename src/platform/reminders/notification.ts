import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Reminder } from '../../shared/services';

export const CHANNEL_ID = 'doseReminders';

/** notifee parses the title and body as HTML on Android, and they contain a name that the user typed. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function toNotification(reminder: Reminder): Notification {
  return {
    id: reminder.id,
    title: toDisplayText(reminder.title),
    body: toDisplayText(reminder.body),
    data: { reminder: JSON.stringify(reminder) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: '#7A3FD8',
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
      // Android 7 has no channels and reads the sound from here.
      sound: 'default',
      showTimestamp: true,
    },
    ios: { sound: 'default' },
  };
}

/** Returns `null` for a notification that the app did not schedule, such as Android's group summary. */
export function parseReminder(
  notification: Notification | undefined,
): Reminder | null {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? JSON.parse(json) : null;
}
