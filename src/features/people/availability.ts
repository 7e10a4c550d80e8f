import type { Drug } from '../../shared/schemas';
import type { DoseStatus } from '../dosing';
import {
  type RootState,
  selectAreEarlierDosesUnknown,
  selectDoseStatus,
} from '../store';

/** What a tile or pill says about the next dose. `unused` is allowed, with no dose in the last 24 h. */
export type Availability =
  | 'notSuitable'
  | 'clockSkew'
  | 'atLimit'
  | 'waiting'
  | 'unknown'
  | 'allowed'
  | 'unused';

const AVAILABILITY_BY_BLOCKING_REASON = {
  contraindicated: 'notSuitable',
  clockSkew: 'clockSkew',
  dailyMax: 'atLimit',
  early: 'waiting',
} as const;

function getAvailability(
  status: DoseStatus,
  areEarlierDosesUnknown: boolean,
): Availability {
  if (status.blockingReason !== null) {
    return AVAILABILITY_BY_BLOCKING_REASON[status.blockingReason];
  }
  if (areEarlierDosesUnknown) {
    return 'unknown';
  }
  return status.windowDoseCount === 0 ? 'unused' : 'allowed';
}

/** `undefined` for an unknown `profileId`. */
export function selectAvailability(
  state: RootState,
  profileId: string,
  drug: Drug,
): Availability | undefined {
  const status = selectDoseStatus(state, profileId, drug);
  return status && getAvailability(status, selectAreEarlierDosesUnknown(state));
}
