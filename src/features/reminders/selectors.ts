import type { Drug } from '../../shared/schemas';
import {
  type RootState,
  selectActiveEpisode,
  selectAreEarlierDosesUnknown,
  selectDeviceLocale,
  selectDoseStatus,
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
