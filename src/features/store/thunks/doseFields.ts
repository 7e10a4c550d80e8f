import { shallowEqual } from 'react-redux';

import { DAY_MS, getLocalDate } from '../../../shared/datetime';
import type { DoseEntry } from '../../../shared/schemas';
import { applyDefaultLimitsChoice, getDoseLimits } from '../../dosing';
import { getEntriesBetween } from '../records/entryTimes';
import { getDoseGroups } from '../records/queries';
import type { AppThunk, RootState } from '../types';
import { createTimestamp } from './deviceThunks';
import { findOwnerId } from './entryChanges';
import { normalizeNote, toMinuteTimestamp } from './fields';
import { getProfile } from './profileThunks';

export type DoseInput = Pick<
  DoseEntry,
  'drug' | 'mg' | 'ml' | 'unitCount' | 'strength' | 'productId' | 'note'
> & { profileId: string; givenAtMs: number };

type DoseFields = Pick<
  DoseEntry,
  'drug' | 'givenAt' | 'mg' | 'ml' | 'unitCount' | 'strength' | 'note'
>;

export function toDoseFields(input: DoseInput): DoseFields {
  const { drug, mg, ml, unitCount, strength } = input;
  const givenAt = toMinuteTimestamp(input.givenAtMs);
  return {
    drug,
    givenAt,
    mg,
    ml,
    unitCount,
    strength,
    note: normalizeNote(input.note),
  };
}

/** The person's limits on the day of the dose, at `weightKg` (by default their present weight). */
export function calculateLimitFields(
  state: RootState,
  { profileId, drug, givenAtMs }: DoseInput,
  weightKg = getProfile(state, profileId).weightKg,
): Pick<DoseEntry, 'limits' | 'weightKgAtDose'> {
  const localDate = getLocalDate(givenAtMs, state.device.locale.timeZone);
  const profile = applyDefaultLimitsChoice(
    { ...getProfile(state, profileId), weightKg },
    localDate,
  );
  return {
    limits: getDoseLimits({ profile, drug, localDate }),
    weightKgAtDose: weightKg,
  };
}

/** The limits of an edited dose: its own, unless its person or drug changes. */
export function getEditedLimitFields(
  state: RootState,
  dose: DoseEntry,
  input: DoseInput,
): Pick<DoseEntry, 'limits' | 'weightKgAtDose'> {
  if (findOwnerId(state, dose) !== input.profileId) {
    return calculateLimitFields(state, input);
  }
  return input.drug === dose.drug
    ? { limits: dose.limits, weightKgAtDose: dose.weightKgAtDose }
    : calculateLimitFields(state, input, dose.weightKgAtDose);
}

/** Later than the `loggedAt` of every nearby dose, so that the flag lands on this dose even if the clock went back. */
export function createLoggedAt({
  profileId,
  givenAtMs,
}: DoseInput): AppThunk<string> {
  return (dispatch, getState) => {
    const nearbyDoses = getEntriesBetween(
      getDoseGroups(getState().records, profileId),
      givenAtMs - DAY_MS,
      givenAtMs + DAY_MS,
    );
    return dispatch(createTimestamp(...nearbyDoses.map(dose => dose.loggedAt)));
  };
}

export function isSameDose(left: DoseEntry, right: DoseEntry): boolean {
  return (
    shallowEqual(left.strength, right.strength) &&
    shallowEqual({ ...left, strength: null }, { ...right, strength: null })
  );
}
