import { DAY_MS } from '../../../shared/datetime';
import type { Phone } from '../createPhone';
import { listReminders, type ListedReminder } from '../device/listReminders';
import { findActiveEpisode } from '../expected/data';
import { findWaitEndMs } from '../expected/dosing';
import { isReminderEnabled } from '../expected/reminders';
import { areEarlierDosesUnknown } from '../expected/storage';
import { listExpectedTiles } from './dosing';
import { expectEqual } from './records';

function serializeReminders(reminders: ListedReminder[]): string[] {
  return reminders
    .map(
      ({ profileId, drug, fireAtMs, title }) =>
        `${profileId} ${drug} ${fireAtMs} ${title}`,
    )
    .sort();
}

function expectSameReminders(
  actual: ListedReminder[],
  expected: ListedReminder[],
): void {
  expectEqual(serializeReminders(actual), serializeReminders(expected));
}

/** Compares no title, since a delivered reminder keeps the name that it was shown with. */
function expectAllowedReminders(
  actual: ListedReminder[],
  allowedReminders: ListedReminder[],
): void {
  const invalidReminders = actual.filter(
    ({ profileId, drug, fireAtMs }) =>
      !allowedReminders.some(
        allowed =>
          allowed.profileId === profileId &&
          allowed.drug === drug &&
          allowed.fireAtMs === fireAtMs,
      ),
  );
  expectEqual(
    { invalidReminders, allowedReminders },
    { invalidReminders: [], allowedReminders },
  );
}

/** The reminders are left alone, except those that a recent dose of their drug could make early. */
function listKeptReminders(phone: Phone): ListedReminder[] {
  const recentDrugs = phone.data.entries
    .filter(({ timeMs }) => timeMs > phone.getMinuteMs() - DAY_MS)
    .map(entry => entry.drug);
  return phone.previousReminders.filter(
    ({ drug }) => !recentDrugs.includes(drug),
  );
}

function listTileReminders(phone: Phone): ListedReminder[] {
  return listExpectedTiles(phone)
    .filter(
      ({ profile, drug, doses, limits }) =>
        doses.length > 0 &&
        !limits.isContraindicated &&
        findActiveEpisode(phone.data, profile.id) &&
        isReminderEnabled(phone, profile.id, drug),
    )
    .map(({ profile, drug, doses, limits }) => ({
      profileId: profile.id,
      drug,
      fireAtMs: findWaitEndMs(doses, limits),
      title: profile.name,
    }));
}

function checkRemindersMatchTiles(
  phone: Phone,
  actual: ListedReminder[],
  expected: ListedReminder[],
): void {
  expectAllowedReminders(actual, expected);
  const isPending = ({ fireAtMs }) => fireAtMs > phone.getNowMs();
  if (phone.reminderScheduler.permission.isGranted) {
    expectSameReminders(actual.filter(isPending), expected.filter(isPending));
  }
  actual.forEach(reminder =>
    phone.countEvent(
      isPending(reminder) ? 'reminder pending' : 'reminder delivered',
    ),
  );
}

/** A reminder may be missing. An outdated one may stay only if the app cannot list or cancel it. */
function checkRemindersDuringFault(
  phone: Phone,
  actual: ListedReminder[],
  expected: ListedReminder[],
): void {
  const canCancel = phone.schedulerProxy.fault.methodName === 'schedule';
  expectAllowedReminders(
    actual,
    canCancel ? expected : [...expected, ...phone.previousReminders],
  );
}

export async function checkReminders(phone: Phone): Promise<void> {
  const actual = await listReminders(phone.reminderScheduler);
  const areDosesUnknown =
    phone.unreadSinceMs !== null || areEarlierDosesUnknown(phone);
  const expected = areDosesUnknown
    ? listKeptReminders(phone)
    : listTileReminders(phone);
  if (phone.schedulerProxy.fault?.hasRejected) {
    checkRemindersDuringFault(phone, actual, expected);
  } else if (areDosesUnknown) {
    expectSameReminders(actual, expected);
  } else {
    checkRemindersMatchTiles(phone, actual, expected);
  }
}
