import { DAY_MS } from '../../../shared/datetime';
import { DRUGS, type Profile, profileSchema } from '../../../shared/schemas';
import { profileAdded, profileDeleted, profileUpdated } from '../actions';
import {
  selectNextBadgeIndex,
  selectProfileById,
} from '../selectors/recordSelectors';
import type { AppThunk, RootState } from '../types';
import { createTimestamp } from './deviceThunks';

export type ProfileFields = Pick<
  Profile,
  'name' | 'birthDate' | 'weightKg' | 'isAdultOverride'
> &
  Partial<Pick<Profile, 'excludedDrugs'>>;

export function getProfile(state: RootState, profileId: string): Profile {
  const profile = selectProfileById(state, profileId);
  if (!profile) {
    throw new Error(`No profile has the id ${profileId}.`);
  }
  return profile;
}

/** Returns the new profile's id. */
export function addProfile(fields: ProfileFields): AppThunk<string> {
  return (dispatch, getState, { createId }) => {
    const now = dispatch(createTimestamp());
    const profile = profileSchema.parse({
      excludedDrugs: [],
      ...fields,
      id: createId(),
      weightUpdatedAt: now,
      preselectedProductIds: { paracetamol: null, ibuprofen: null },
      badgeIndex: selectNextBadgeIndex(getState()),
      createdAt: now,
      updatedAt: now,
    });
    dispatch(profileAdded(profile));
    return profile.id;
  };
}

function hasSameFields(left: Profile, right: Profile): boolean {
  return (
    left.name === right.name &&
    left.birthDate === right.birthDate &&
    left.weightKg === right.weightKg &&
    left.isAdultOverride === right.isAdultOverride &&
    DRUGS.every(
      drug =>
        left.excludedDrugs.includes(drug) ===
        right.excludedDrugs.includes(drug),
    )
  );
}

/** An import rejects a weight dated over a day ahead, so a new weight must not inherit such a date. */
function createWeightTimestamp(previous: string): AppThunk<string> {
  return (dispatch, _getState, { clock }) => {
    const isFarAhead = Date.parse(previous) > clock.getNowMs() + DAY_MS;
    return dispatch(createTimestamp(isFarAhead ? undefined : previous));
  };
}

function saveProfile(profile: Profile, isWeightCurrent: boolean): AppThunk {
  return dispatch => {
    const updatedAt = dispatch(createTimestamp(profile.updatedAt));
    const weightUpdatedAt = isWeightCurrent
      ? dispatch(createWeightTimestamp(profile.weightUpdatedAt))
      : profile.weightUpdatedAt;
    dispatch(
      profileUpdated(
        profileSchema.parse({ ...profile, weightUpdatedAt, updatedAt }),
      ),
    );
  };
}

export function updateProfile(
  profileId: string,
  changes: Partial<ProfileFields>,
): AppThunk {
  return (dispatch, getState) => {
    const stored = getProfile(getState(), profileId);
    const profile = profileSchema.parse({ ...stored, ...changes });
    if (!hasSameFields(stored, profile)) {
      dispatch(saveProfile(profile, profile.weightKg !== stored.weightKg));
    }
  };
}

/** Records that the stored weight is still correct. */
export function confirmWeight(profileId: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(saveProfile(getProfile(getState(), profileId), true));
}

export function deleteProfile(profileId: string): AppThunk {
  return dispatch => {
    dispatch(profileDeleted(profileId));
  };
}
