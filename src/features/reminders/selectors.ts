import type { Drug } from '../../shared/schemas';
import {
  type RootState,
  selectActiveEpisode,
  selectAreEarlierDosesUnknown,
  selectDeviceLocale,
  selectDoseStatus,
  selectIsReminderEnabled,
  selectLocalDate,
  selectSettings,
  selectStorageStatus,
} from '../store';

/** False while the store may lack doses, so that a calculated wait may be too short. */
export function selectAreDosesComplete(state: RootState): boolean {
  return (
    selectStorageStatus(state).readStatus === 'loaded' &&
    !selectAreEarlierDosesUnknown(state)
  );
}

/** When a reminder for the current wait would fire. `null` when no reminder is possible. */
export function selectReminderTimeMs(
  state: RootState,
  profileId: string,
  drug: Drug,
): number | null {
  if (
    !selectAreDosesComplete(state) ||
    !selectActiveEpisode(state, profileId)
  ) {
    return null;
  }
  return selectDoseStatus(state, profileId, drug)?.nextAllowedAtMs ?? null;
}

/** True when reminders are on by default, or are on for one current wait. */
export function selectAreRemindersInUse(state: RootState): boolean {
  return (
    selectSettings(state).remindersByDefault ||
    state.reminderChoices.some(
      ({ profileId, drug }) =>
        selectIsReminderEnabled(state, profileId, drug) &&
        selectReminderTimeMs(state, profileId, drug) !== null,
    )
  );
}

/** The values that the reminders depend on, for a shallow comparison. The current minute is not one. */
export function selectReminderInputs(state: RootState): unknown[] {
  return [
    state.records.profiles,
    state.records.episodesById,
    state.records.dosesByEpisodeId,
    state.reminderChoices,
    selectSettings(state).remindersByDefault,
    selectDeviceLocale(state).region,
    selectLocalDate(state),
    selectAreDosesComplete(state),
  ];
}
