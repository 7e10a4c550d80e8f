import type {
  Clock,
  Reminder,
  ReminderScheduler,
} from '../../src/shared/services';

export type MemoryReminderScheduler = ReminderScheduler & {
  permission: { isGranted: boolean; grantsOnRequest: boolean };
  exactAlarmPermission: { isGranted: boolean };
  callCounts: {
    requestPermission: number;
    openSystemSettings: number;
    openExactAlarmSettings: number;
  };
  pressReminder(profileId: string): void;
};

/** A reminder counts as delivered once `clock` reaches its `fireAtMs`. */
export function createMemoryReminderScheduler(
  clock: Clock,
): MemoryReminderScheduler {
  const remindersById = new Map<string, Reminder>();
  const listeners = new Set<(profileId: string) => void>();
  const permission = { isGranted: false, grantsOnRequest: true };
  const exactAlarmPermission = { isGranted: true };
  const callCounts = {
    requestPermission: 0,
    openSystemSettings: 0,
    openExactAlarmSettings: 0,
  };
  let launchProfileId: string | null = null;

  const isPending = (reminder: Reminder): boolean =>
    reminder.fireAtMs > clock.getNowMs();

  return {
    permission,
    exactAlarmPermission,
    callCounts,
    hasPermission: async () => permission.isGranted,
    async requestPermission() {
      callCounts.requestPermission += 1;
      permission.isGranted ||= permission.grantsOnRequest;
      return permission.isGranted;
    },
    async openSystemSettings() {
      callCounts.openSystemSettings += 1;
    },
    hasExactAlarmPermission: async () => exactAlarmPermission.isGranted,
    async openExactAlarmSettings() {
      callCounts.openExactAlarmSettings += 1;
    },
    listPending: async () => [...remindersById.values()].filter(isPending),
    listDelivered: async () =>
      [...remindersById.values()].filter(reminder => !isPending(reminder)),
    async schedule(reminder) {
      remindersById.set(reminder.id, reminder);
    },
    async cancel(ids) {
      ids.forEach(id => remindersById.delete(id));
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      if (launchProfileId !== null) {
        listener(launchProfileId);
        launchProfileId = null;
      }
      return () => listeners.delete(listener);
    },
    pressReminder(profileId) {
      launchProfileId = listeners.size === 0 ? profileId : null;
      listeners.forEach(listener => listener(profileId));
    },
  };
}
