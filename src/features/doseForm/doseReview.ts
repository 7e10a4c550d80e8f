import { createSelector } from '@reduxjs/toolkit';

import { getLocalDate, toTimestamp } from '../../shared/datetime';
import type { DoseEntry, Drug } from '../../shared/schemas';
import {
  applyDefaultLimitsChoice,
  assessDose,
  assessStoredDose,
  calculateDoseStatus,
  DOSE_WINDOW_MS,
  type DoseAssessment,
  type DoseStatus,
} from '../dosing';
import type { EntryContext } from '../entryForm';
import {
  type RootState,
  selectDeviceLocale,
  selectDosesBetween,
  selectNowMs,
  selectProfileById,
  selectRecentDoses,
} from '../store';
import { type AmountResult, parseAmount } from './doseAmount';
import type { DoseDraft, DoseSheetRequest } from './doseDraft';

/** A draft checked against the person's limits and doses. The sheet, the warning and Save all use it. */
export type DoseReview = EntryContext & {
  drug: Drug;
  givenAtMs: number;
  /** The date and weight from which `assessment.limits` were calculated. */
  localDate: string;
  weightKg: number;
  amountResult: AmountResult;
  /** Without a valid amount it assesses 0 mg, which still finds the timing violations. */
  assessment: DoseAssessment;
  /** True for an edit that keeps the person, time and mg. It needs no warning. */
  isUnchanged: boolean;
  /** True for an edited or back-dated dose. */
  isAlreadyGiven: boolean;
  /** The timers at `nowMs`. They count this dose if it `isAlreadyGiven`. */
  status: DoseStatus;
};

function selectNearbyDoses(state: RootState, draft: DoseDraft): DoseEntry[] {
  const givenAtMs = draft.timeMs ?? selectNowMs(state);
  return selectDosesBetween(
    state,
    draft.profileId,
    givenAtMs - DOSE_WINDOW_MS,
    givenAtMs + DOSE_WINDOW_MS,
  );
}

/** Null when the draft's profile no longer exists. */
export const selectDoseReview = createSelector(
  [
    (_state: RootState, draft: DoseDraft) => draft,
    (_state: RootState, _draft: DoseDraft, request: DoseSheetRequest) =>
      request,
    (state: RootState, draft: DoseDraft) =>
      selectProfileById(state, draft.profileId),
    selectNearbyDoses,
    (state: RootState, draft: DoseDraft) =>
      selectRecentDoses(state, draft.profileId),
    selectNowMs,
    selectDeviceLocale,
  ],
  (
    draft,
    { profileId: ownerId, drug, entry },
    profile,
    nearbyDoses,
    recentDoses,
    nowMs,
    locale,
  ): DoseReview | null => {
    if (!profile) {
      return null;
    }
    const isOtherDose = (dose: DoseEntry): boolean => dose.id !== entry?.id;
    const givenAtMs = draft.timeMs ?? nowMs;
    const localDate = getLocalDate(givenAtMs, locale.timeZone);
    const amountResult = parseAmount(draft.amountText, draft.product);
    const candidateDose = {
      drug,
      givenAt: toTimestamp(givenAtMs),
      mg: amountResult.amount?.mg ?? 0,
    };
    // An entry keeps the limits it was logged with, unless it moves to another person.
    const ownEntry = draft.profileId === ownerId ? entry : undefined;
    const isUnchanged =
      ownEntry?.givenAt === candidateDose.givenAt &&
      ownEntry.mg === candidateDose.mg;
    const isAlreadyGiven = entry !== undefined || givenAtMs < nowMs;

    const assessment = isUnchanged
      ? assessStoredDose(ownEntry, nearbyDoses)
      : assessDose({
          profile: applyDefaultLimitsChoice(profile, localDate),
          drug,
          localDate,
          candidateDose,
          doses: nearbyDoses.filter(isOtherDose),
          limits: ownEntry?.limits,
        });
    const today = getLocalDate(nowMs, locale.timeZone);
    const status = calculateDoseStatus({
      profile: applyDefaultLimitsChoice(profile, today),
      drug,
      doses: [
        ...recentDoses.filter(isOtherDose),
        ...(isAlreadyGiven ? [candidateDose] : []),
      ],
      product: null,
      nowMs,
      localDate: today,
    });

    return {
      profile,
      nowMs,
      locale,
      drug,
      givenAtMs,
      localDate,
      weightKg: ownEntry?.weightKgAtDose ?? profile.weightKg,
      amountResult,
      assessment,
      isUnchanged,
      isAlreadyGiven,
      status,
    };
  },
);
