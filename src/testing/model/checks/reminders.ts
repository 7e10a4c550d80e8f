import { DAY_MS } from '../../../shared/datetime';
import type { Phone } from '../createPhone';
import { listReminders, type ListedReminder } from '../device/listReminders';
import { findActiveEpisode } from '../expected/data';
import { findWaitEndMs } from '../expected/dosing';
import { isReminderEnabled } from '../expected/reminders';
import { areEarlierDosesUnknown } from '../expected/storage';
import { listExpectedTiles } from './dosing';
import { expectEqual } from './records';

function expectSameReminders(
  actual: ListedReminder[],
  expected: ListedReminder[],
): void {
  const serializeReminders = (reminders: ListedReminder[]) =>
    reminders
      .map(
        ({ profileId, drug, fireAtMs, title }) =>
          `${profileId} ${drug} ${fireAtMs} ${title}`,
      )
      .sort();
  expectEqual(serializeReminders(actual), serializeReminders(expected));
}

/** The reminders are left alone, except those that a recent dose of their drug could make early. */
function checkRemindersKept(phone: Phone, actual: ListedReminder[]): void {
  const recentDrugs = phone.data.entries
    .filter(({ timeMs }) => timeMs > phone.getMinuteMs() - DAY_MS)
    .map(entry => entry.drug);
  expectSameReminders(
    actual,
    phone.previousReminders.filter(({ drug }) => !recentDrugs.includes(drug)),
  );
}

function checkRemindersMatchTiles(
  phone: Phone,
  actual: ListedReminder[],
): void {
  const validReminders = listExpectedTiles(phone)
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
  const invalidReminders = actual.filter(
    ({ profileId, drug, fireAtMs }) =>
      !validReminders.some(
        valid =>
          valid.profileId === profileId &&
          valid.drug === drug &&
          valid.fireAtMs === fireAtMs,
      ),
  );
  expectEqual(
    { invalidReminders, validReminders },
    { invalidReminders: [], validReminders },
  );

  const isPending = ({ fireAtMs }) => fireAtMs > phone.getNowMs();
  if (phone.reminderScheduler.permission.isGranted) {
    expectSameReminders(
      actual.filter(isPending),
      validReminders.filter(isPending),
    );
  }
  actual.forEach(reminder =>
    phone.countEvent(
      isPending(reminder) ? 'reminder pending' : 'reminder delivered',
    ),
  );
}

export async function checkReminders(phone: Phone): Promise<void> {
  const actual = await listReminders(phone.reminderScheduler);
  if (phone.unreadSinceMs !== null || areEarlierDosesUnknown(phone)) {
    checkRemindersKept(phone, actual);
  } else {
    checkRemindersMatchTiles(phone, actual);
  }
}
