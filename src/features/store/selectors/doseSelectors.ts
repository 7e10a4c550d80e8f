import { shallowEqual } from 'react-redux';

import { DAY_MS } from '../../../shared/datetime';
import type { Drug, Product } from '../../../shared/schemas';
import {
  applyDefaultLimitsChoice,
  calculateDoseStatus,
  type DoseStatus,
  findPreselectedProduct,
} from '../../dosing';
import { getEntriesBetween } from '../records/entryTimes';
import { findLastDose, getDoseGroups } from '../records/queries';
import type { RootState } from '../types';
import { selectLocalDate, selectNowMs, selectSettings } from './appSelectors';
import { createKeyedSelector, createStableSelector } from './memoization';
import { selectProfileById } from './recordSelectors';

/** A range that follows the clock is a new key every minute. */
const MAX_CACHED_RANGE_COUNT = 50;

const selectDoseGroups = createKeyedSelector((profileId: string) =>
  createStableSelector(
    [
      state => state.records.episodeIdsByProfileId,
      state => state.records.dosesByEpisodeId,
    ],
    (episodeIdsByProfileId, dosesByEpisodeId) =>
      getDoseGroups({ episodeIdsByProfileId, dosesByEpisodeId }, profileId),
  ),
);

/** A person's doses from all episodes, oldest first. Both bounds are inclusive and may be infinite. */
export const selectDosesBetween = createKeyedSelector(
  (profileId: string, fromMs: number, toMs: number) =>
    createStableSelector(
      [state => selectDoseGroups(state, profileId)],
      groups => getEntriesBetween(groups, fromMs, toMs),
    ),
  MAX_CACHED_RANGE_COUNT,
);

/** A person's doses since 24 h ago, including any stamped in the future; oldest first. */
export const selectRecentDoses = createKeyedSelector((profileId: string) =>
  createStableSelector(
    [state => selectDoseGroups(state, profileId), selectNowMs],
    (groups, nowMs) => getEntriesBetween(groups, nowMs - DAY_MS + 1, Infinity),
  ),
);

export const selectLastDose = createKeyedSelector(
  (profileId: string, drug: Drug) =>
    createStableSelector(
      [state => selectDoseGroups(state, profileId)],
      groups => findLastDose(groups, drug),
    ),
);

export function selectPreselectedProduct(
  state: RootState,
  profileId: string,
  drug: Drug,
): Product | null {
  const profile = selectProfileById(state, profileId);
  return profile ? findPreselectedProduct(profile, drug, state.products) : null;
}

/** The profile that tiles and reminders are calculated for. Users measure the dose that a tile shows before any question is asked. */
export const selectDosingProfile = createKeyedSelector((profileId: string) =>
  createStableSelector(
    [state => selectProfileById(state, profileId), selectLocalDate],
    (profile, localDate) =>
      profile && applyDefaultLimitsChoice(profile, localDate),
  ),
);

function isSameStatus(left?: DoseStatus, right?: DoseStatus): boolean {
  return (
    shallowEqual(left?.limits, right?.limits) &&
    shallowEqual({ ...left, limits: null }, { ...right, limits: null })
  );
}

/** `undefined` for an unknown `profileId`. A minute tick that changes no field keeps the identity. */
export const selectDoseStatus = createKeyedSelector(
  (profileId: string, drug: Drug) =>
    createStableSelector(
      [
        state => selectDosingProfile(state, profileId),
        state => selectRecentDoses(state, profileId),
        state => selectLastDose(state, profileId, drug),
        state => selectPreselectedProduct(state, profileId, drug),
        selectNowMs,
        selectLocalDate,
      ],
      (profile, recentDoses, lastDose, product, nowMs, localDate) => {
        // `lastDoseAtMs` needs the last dose even when it is older than 24 h.
        const isLastDoseOlder =
          lastDose && !recentDoses.some(({ id }) => id === lastDose.id);
        const doses = isLastDoseOlder ? [lastDose] : recentDoses;
        return (
          profile &&
          calculateDoseStatus({
            profile,
            drug,
            doses,
            product,
            nowMs,
            localDate,
          })
        );
      },
      { memoizeOptions: { resultEqualityCheck: isSameStatus } },
    ),
);

/** The choice made for the wait after the person's last dose of `drug`, else the default. */
export function selectIsReminderEnabled(
  state: RootState,
  profileId: string,
  drug: Drug,
): boolean {
  const lastDoseId = selectLastDose(state, profileId, drug)?.id;
  const choice = state.reminderChoices.find(
    candidate =>
      candidate.profileId === profileId &&
      candidate.drug === drug &&
      candidate.lastDoseId === lastDoseId,
  );
  return choice?.isEnabled ?? selectSettings(state).remindersByDefault;
}
