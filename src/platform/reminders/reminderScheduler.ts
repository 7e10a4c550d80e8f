import notifee, {
  AuthorizationStatus,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createSerialQueue } from '../../shared/async';
import { runNowAndOnForeground } from '../../shared/react/runNowAndOnForeground';
import type { Reminder, ReminderScheduler } from '../../shared/services';
import { CHANNEL_ID, parseReminder } from './notification';
import { registerPressHandlers } from './presses';
import { createTrigger, hasExactAlarmPermission } from './trigger';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function requestPermission(): Promise<boolean> {
  await notifee.requestPermission({ badge: false, carPlay: false });
  return hasPermission();
}

/** `openNotificationSettings` does nothing on iOS. */
function openSystemSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

function parseReminders(items: { notification: Notification }[]): Reminder[] {
  return items.flatMap(item => parseReminder(item.notification) ?? []);
}

async function listPending(): Promise<Reminder[]> {
  return parseReminders(await notifee.getTriggerNotifications());
}

async function listDelivered(): Promise<Reminder[]> {
  return parseReminders(await notifee.getDisplayedNotifications());
}

/**
 * Applies the current time zone and exact-alarm permission. It also restores the
 * alarms that Android deletes on a force stop, which notifee still lists as pending.
 */
async function recreatePendingTriggers(): Promise<void> {
  for (const reminder of await listPending()) {
    if (reminder.fireAtMs > Date.now()) {
      await createTrigger(reminder);
    }
  }
}

/** Call once, outside React: Android also runs the bundle without a UI to deliver notification events. */
export function createReminderScheduler(): ReminderScheduler {
  // One call at a time, so that recreatePendingTriggers cannot restore a cancelled reminder.
  const enqueue = createSerialQueue();

  function refreshTriggers(): void {
    enqueue(recreatePendingTriggers).catch(error =>
      console.warn('recreatePendingTriggers failed.', error),
    );
  }

  runNowAndOnForeground(refreshTriggers);

  return {
    hasPermission,
    requestPermission,
    openSystemSettings,
    hasExactAlarmPermission,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    listPending: () => enqueue(listPending),
    listDelivered: () => enqueue(listDelivered),
    schedule: reminder => enqueue(() => createTrigger(reminder)),
    cancel: ids => enqueue(() => notifee.cancelAllNotifications(ids)),
    subscribeToPresses: registerPressHandlers(),
  };
}
