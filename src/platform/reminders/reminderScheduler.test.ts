import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { AppState, Linking, NativeModules, Platform } from 'react-native';

import { createReminderScheduler } from './reminderScheduler';

// Only the native modules are replaced, so notifee's own validation runs.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: () => {},
    removeListeners: () => {},
  };
  return jest.requireActual('@notifee/react-native');
});

const NOW_MS = Date.parse('2027-01-13T12:00:00Z');
const REMINDER = {
  id: 'mia:paracetamol',
  profileId: 'mia',
  fireAtMs: NOW_MS + 60_001,
  title: 'Mia <b> & co',
  body: 'Paracetamol is allowed again if still needed.',
};

const native = NativeModules.NotifeeApiModule;

let pendingById;
let settings;
let scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  pendingById = new Map();
  settings = {
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.ENABLED },
  };
  Object.assign(native, {
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn(async () => settings),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      pendingById.set(notification.id, { notification, trigger });
    }),
    getTriggerNotifications: async () => [...pendingById.values()],
    getDisplayedNotifications: jest.fn(),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => pendingById.delete(id)),
  });
  NativeModules.ReminderTrigger = { replaceWithIntervalTrigger: jest.fn() };
  scheduler = createReminderScheduler();
});

async function scheduleReminder(reminder = REMINDER) {
  await scheduler.schedule(reminder);
  return pendingById.get(reminder.id);
}

function returnToForeground() {
  AppState.addEventListener.mock.lastCall[1]('active');
}

describe('permission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('reads status %s without a prompt', async (status, expected) => {
    settings.authorizationStatus = AuthorizationStatus[status];

    expect(await scheduler.hasPermission()).toBe(expected);
    expect(native.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
  ])('reports the answer %s to the prompt', async (status, expected) => {
    settings.authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
    native.requestPermission.mockImplementation(async () =>
      Object.assign(settings, {
        authorizationStatus: AuthorizationStatus[status],
      }),
    );

    expect(await scheduler.requestPermission()).toBe(expected);
  });

  test('opens the system settings', async () => {
    await scheduler.openSystemSettings();

    expect(
      Platform.select({
        android: native.openNotificationSettings,
        ios: Linking.openSettings,
      }),
    ).toHaveBeenCalled();
  });
});

describe('schedule', () => {
  test('rounds the trigger up to a whole second', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger.timestamp).toBe(NOW_MS + 61_000);
  });

  test('fires at once when fireAtMs has just passed', async () => {
    const { trigger } = await scheduleReminder({
      ...REMINDER,
      fireAtMs: NOW_MS,
    });

    expect(trigger.timestamp).toBe(NOW_MS + 1000);
  });

  test('shows markup in a name as text', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.title).toBe(
      Platform.select({ android: 'Mia &lt;b> &amp; co', ios: 'Mia <b> & co' }),
    );
  });

  test('rejects when the system refuses the trigger', async () => {
    native.createTriggerNotification.mockRejectedValue(new Error('refused'));

    await expect(scheduler.schedule(REMINDER)).rejects.toThrow('refused');
  });
});

describe('listing and cancelling', () => {
  test('lists a pending reminder with the scheduled fields', async () => {
    await scheduleReminder();

    expect(await scheduler.listPending()).toEqual([REMINDER]);
  });

  test('lists a delivered reminder and no group summary', async () => {
    native.getDisplayedNotifications.mockResolvedValue([
      await scheduleReminder(),
      { notification: { id: '2147483647' } },
    ]);

    expect(await scheduler.listDelivered()).toEqual([REMINDER]);
  });

  test('cancels the given ids, whether pending or delivered', async () => {
    const cancelAll = jest.spyOn(notifee, 'cancelAllNotifications');

    await scheduler.cancel(['a', 'b']);

    expect(cancelAll).toHaveBeenCalledWith(['a', 'b']);
  });
});

describe('recreating triggers', () => {
  async function countCreatedTriggers() {
    await scheduler.listPending();
    return native.createTriggerNotification.mock.calls.length;
  }

  beforeEach(async () => {
    await scheduleReminder();
    native.createTriggerNotification.mockClear();
  });

  test('happens at start-up', async () => {
    scheduler = createReminderScheduler();

    expect(await countCreatedTriggers()).toBe(1);
  });

  test('happens on return to the foreground', async () => {
    returnToForeground();

    expect(await countCreatedTriggers()).toBe(1);
  });

  test('skips a reminder whose time has passed', async () => {
    jest.setSystemTime(REMINDER.fireAtMs);
    returnToForeground();

    expect(await countCreatedTriggers()).toBe(0);
  });

  test('does not restore a reminder that is cancelled meanwhile', async () => {
    returnToForeground();
    await scheduler.cancel([REMINDER.id]);
    await jest.runAllTimersAsync();

    expect(await scheduler.listPending()).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  test('counts a blocked channel as denied', async () => {
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await scheduler.hasPermission()).toBe(false);
  });

  test('uses the channel that it created', async () => {
    const { notification } = await scheduleReminder();

    expect(native.createChannel.mock.lastCall[0].id).toBe(
      notification.android.channelId,
    );
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s uses %s', async (setting, expectedType) => {
    settings.android.alarm = AndroidNotificationSetting[setting];

    const { trigger } = await scheduleReminder();

    expect(trigger.alarmManager.type).toBe(AlarmType[expectedType]);
  });

  test.each([
    ['ENABLED', true],
    ['NOT_SUPPORTED', true],
    ['DISABLED', false],
  ])('reads the exact-alarm setting %s as %s', async (setting, expected) => {
    settings.android.alarm = AndroidNotificationSetting[setting];

    expect(await scheduler.hasExactAlarmPermission()).toBe(expected);
  });

  test('opens the exact-alarm settings', async () => {
    await scheduler.openExactAlarmSettings();

    expect(native.openAlarmPermissionSettings).toHaveBeenCalled();
  });

  test('makes a pending reminder exact on return with the permission', async () => {
    settings.android.alarm = AndroidNotificationSetting.DISABLED;
    await scheduleReminder();

    settings.android.alarm = AndroidNotificationSetting.ENABLED;
    returnToForeground();
    await scheduler.listPending();

    expect(pendingById.get(REMINDER.id).trigger.alarmManager.type).toBe(
      AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    );
  });
}

if (Platform.OS === 'ios') {
  test('needs no exact-alarm permission', async () => {
    delete settings.android;

    expect(await scheduler.hasExactAlarmPermission()).toBe(true);
  });

  test('makes the trigger independent of the wall clock', async () => {
    await scheduleReminder();

    expect(
      NativeModules.ReminderTrigger.replaceWithIntervalTrigger,
    ).toHaveBeenCalledWith(REMINDER.id, NOW_MS + 61_000);
  });
}
