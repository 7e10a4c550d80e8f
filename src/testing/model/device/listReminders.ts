import { type Drug, DRUGS } from '../../../shared/schemas';
import type { Reminder, ReminderScheduler } from '../../../shared/services';

export type ListedReminder = Pick<
  Reminder,
  'profileId' | 'fireAtMs' | 'title'
> & { drug: Drug };

/** The pending and the delivered reminders, with the drug that their text names. */
export async function listReminders(
  scheduler: ReminderScheduler,
): Promise<ListedReminder[]> {
  const reminders = [
    ...(await scheduler.listPending()),
    ...(await scheduler.listDelivered()),
  ];
  return reminders.map(({ profileId, fireAtMs, title, body }) => ({
    profileId,
    fireAtMs,
    title,
    drug: DRUGS.find(drug => body.toLowerCase().includes(drug)),
  }));
}
