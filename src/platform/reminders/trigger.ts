import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { i18n } from '../../shared/i18n';
import type { Reminder } from '../../shared/services';
import { CHANNEL_ID, toNotification } from './notification';

/** Implemented in ios/FeverDoseTracker/ReminderTrigger.m. */
type ReminderTriggerModule = {
  replaceWithIntervalTrigger(id: string, timestampMs: number): Promise<void>;
};

const SECOND_MS = 1000;

/** notifee throws on a timestamp that is not in the future, and iOS truncates it to seconds. */
function getTriggerTimestampMs(fireAtMs: number): number {
  const timestampMs = Math.max(fireAtMs, Date.now() + SECOND_MS);
  return Math.ceil(timestampMs / SECOND_MS) * SECOND_MS;
}

/** Android 14 denies exact alarms by default. On iOS notifee reports `ENABLED`. */
export async function hasExactAlarmPermission(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Without the permission, notifee drops an exact trigger and reports no error. */
async function getAlarmType(): Promise<AlarmType> {
  return (await hasExactAlarmPermission())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export async function createTrigger(reminder: Reminder): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('reminders:switch.title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const alarmType = await getAlarmType();
  const timestampMs = getTriggerTimestampMs(reminder.fireAtMs);
  await notifee.createTriggerNotification(toNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: timestampMs,
    alarmManager: { type: alarmType },
  });

  if (Platform.OS === 'ios') {
    // notifee's iOS trigger matches wall-clock fields, which come early after
    // travel to the east and in the hour that daylight saving repeats.
    const triggerModule: ReminderTriggerModule = NativeModules.ReminderTrigger;
    await triggerModule.replaceWithIntervalTrigger(reminder.id, timestampMs);
  }
}
