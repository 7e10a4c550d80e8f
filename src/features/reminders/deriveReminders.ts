import { formatDrugName } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { type Drug, DRUGS, type Profile } from '../../shared/schemas';
import type { Reminder } from '../../shared/services';
import { calculateDoseStatus, DOSE_WINDOW_MS } from '../dosing';
import {
  type RootState,
  selectActiveEpisode,
  selectDeviceLocale,
  selectDosesBetween,
  selectDosingProfile,
  selectIsReminderEnabled,
  selectLastDose,
  selectLocalDate,
  selectProfiles,
} from '../store';

/**
 * The end of the wait after the last dose, also when it is in the past.
 * `null` when `drug` has no dose or is contraindicated.
 */
function findWaitEndMs(
  state: RootState,
  profileId: string,
  drug: Drug,
): number | null {
  const profile = selectDosingProfile(state, profileId);
  const lastDose = selectLastDose(state, profileId, drug);
  if (!profile || !lastDose) {
    return null;
  }
  const lastDoseAtMs = Date.parse(lastDose.givenAt);
  const windowStartMs = lastDoseAtMs - DOSE_WINDOW_MS;
  return calculateDoseStatus({
    profile,
    drug,
    doses: selectDosesBetween(state, profileId, windowStartMs, Infinity),
    product: null,
    nowMs: lastDoseAtMs,
    localDate: selectLocalDate(state),
  }).nextAllowedAtMs;
}

function deriveReminder(
  state: RootState,
  profile: Profile,
  drug: Drug,
): Reminder | null {
  const isEnabled =
    selectActiveEpisode(state, profile.id) !== undefined &&
    selectIsReminderEnabled(state, profile.id, drug);
  const fireAtMs = isEnabled ? findWaitEndMs(state, profile.id, drug) : null;
  if (fireAtMs === null) {
    return null;
  }
  return {
    id: `${drug}:${profile.id}:${fireAtMs}`,
    profileId: profile.id,
    fireAtMs,
    title: profile.name,
    body: i18n.t('reminders:notification', {
      drug: formatDrugName(drug, selectDeviceLocale(state).region),
    }),
  };
}

export function isReminderForDrug(reminder: Reminder, drug: Drug): boolean {
  return reminder.id.startsWith(`${drug}:`);
}

/**
 * Every reminder that is valid for `state`, ascending by `fireAtMs`. It includes
 * elapsed ones, which stay valid until the next dose. A different `fireAtMs` is a different `id`.
 */
export function deriveReminders(state: RootState): Reminder[] {
  return selectProfiles(state)
    .flatMap(profile =>
      DRUGS.flatMap(drug => deriveReminder(state, profile, drug) ?? []),
    )
    .sort((left, right) => left.fireAtMs - right.fireAtMs);
}
