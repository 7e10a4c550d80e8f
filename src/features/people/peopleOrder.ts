import { DRUGS } from '../../shared/schemas';
import {
  type RootState,
  selectActiveEpisode,
  selectDoseStatus,
  selectProfiles,
} from '../store';

export const PEOPLE_ORDERS = ['unwellFirst', 'nextAllowed'] as const;
export type PeopleOrder = (typeof PEOPLE_ORDERS)[number];

const LAST_RANK = Number.MAX_SAFE_INTEGER;

function selectIsUnwell(state: RootState, profileId: string): boolean {
  return selectActiveEpisode(state, profileId) !== undefined;
}

/** Only drugs given in the last 24 h count, since an unused drug is always allowed. Zero means now. */
function selectEarliestAllowedMs(state: RootState, profileId: string): number {
  const timesMs = DRUGS.map(drug => {
    const status = selectDoseStatus(state, profileId, drug);
    const isInUse =
      status && status.windowDoseCount > 0 && status.contraindication === null;
    return isInUse ? (status.nextAllowedAtMs ?? 0) : LAST_RANK;
  });
  return Math.min(...timesMs);
}

/** The unwell come first in both orders. Ties keep the order of creation. */
export function selectOrderedProfileIds(
  state: RootState,
  order: PeopleOrder,
): string[] {
  return selectProfiles(state)
    .map(({ id }) => ({
      id,
      healthRank: selectIsUnwell(state, id) ? 0 : 1,
      timeRank:
        order === 'nextAllowed' ? selectEarliestAllowedMs(state, id) : 0,
    }))
    .sort(
      (left, right) =>
        left.healthRank - right.healthRank || left.timeRank - right.timeRank,
    )
    .map(({ id }) => id);
}

export function selectUnwellCount(state: RootState): number {
  return selectProfiles(state).filter(({ id }) => selectIsUnwell(state, id))
    .length;
}
