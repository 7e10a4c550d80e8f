import { selectLastDose } from '../../../features/store';
import type { Drug } from '../../../shared/schemas';
import type { Phone } from '../createPhone';
import { getDoses, resolveTie } from './data';

/** Of several doses in the same minute, any may count as the last. */
export function findLastDoseId(
  phone: Phone,
  profileId: string,
  drug: Drug,
): string | undefined {
  const doses = getDoses(phone.data, profileId, drug);
  const lastTimeMs = Math.max(...doses.map(({ timeMs }) => timeMs));
  const actualId = selectLastDose(
    phone.app.store.getState(),
    profileId,
    drug,
  )?.id;
  return resolveTie(
    doses.filter(({ timeMs }) => timeMs === lastTimeMs),
    ({ id }) => id === actualId,
  )?.id;
}

/** A bell applies to the wait after one dose. Without one, the setting applies. */
export function isReminderEnabled(
  phone: Phone,
  profileId: string,
  drug: Drug,
): boolean {
  const lastDoseId = findLastDoseId(phone, profileId, drug);
  const choice = phone.data.reminderChoices.find(
    item =>
      item.profileId === profileId &&
      item.drug === drug &&
      item.lastDoseId === lastDoseId,
  );
  return choice?.isEnabled ?? phone.data.settings.remindersByDefault;
}
