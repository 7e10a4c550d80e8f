import { isDeepStrictEqual } from 'node:util';

import * as store from '../../../features/store';
import { DAY_MS } from '../../../shared/datetime';
import type { Phone } from '../createPhone';
import { createStampMs, removeById, upsertItem } from '../expected/data';
import type { Command, ModelProfile, StepContext } from '../types';
import {
  ADULT_OVERRIDES,
  EXCLUSIONS,
  NAMES,
  pickBirthDate,
  pickProfile,
  WEIGHTS_KG,
} from './inputs';

const MAX_PROFILE_COUNT = 4;

export const addProfile: Command = context => {
  const { phone, otherPhone, random } = context;
  if (phone.data.profiles.length >= MAX_PROFILE_COUNT) {
    return false;
  }
  // Someone on the other phone, or in the unread storage, is entered again.
  const namesake = random.pickItem([
    undefined,
    ...otherPhone.data.profiles,
    ...phone.storageModel.savedData.profiles,
  ]);
  const isNamesake =
    namesake?.birthDate <= phone.getLocalDate() && random.pickBoolean();
  const fields = {
    name: isNamesake ? namesake.name : random.pickItem(NAMES),
    birthDate: isNamesake ? namesake.birthDate : pickBirthDate(context),
    weightKg: random.pickItem(WEIGHTS_KG),
    isAdultOverride: random.pickItem(ADULT_OVERRIDES),
    excludedDrugs: [],
  };
  const id = phone.dispatch(store.addProfile(fields));
  const nowMs = phone.getNowMs();
  phone.data.profiles = [
    ...phone.data.profiles,
    {
      ...fields,
      aliasIds: undefined,
      id,
      weightUpdatedAtMs: nowMs,
      updatedAtMs: nowMs,
    },
  ];
  return true;
};

function saveProfile(
  phone: Phone,
  profile: ModelProfile,
  isWeighed: boolean,
): void {
  const nowMs = phone.getNowMs();
  const { weightUpdatedAtMs } = profile;
  const weighedAtMs =
    weightUpdatedAtMs > nowMs + DAY_MS
      ? nowMs
      : createStampMs(nowMs, weightUpdatedAtMs);
  phone.data.profiles = upsertItem(phone.data.profiles, {
    ...profile,
    weightUpdatedAtMs: isWeighed ? weighedAtMs : weightUpdatedAtMs,
    updatedAtMs: createStampMs(nowMs, profile.updatedAtMs),
  });
}

function createEditCommand(
  pickChanges: (context: StepContext) => Partial<store.ProfileFields>,
): Command {
  return context => {
    const profile = pickProfile(context);
    if (!profile) {
      return false;
    }
    const changes = pickChanges(context);
    context.phone.dispatch(store.updateProfile(profile.id, changes));
    const edited = { ...profile, ...changes };
    if (isDeepStrictEqual(edited, profile)) {
      return false;
    }
    saveProfile(context.phone, edited, edited.weightKg !== profile.weightKg);
    return true;
  };
}

export const renameProfile = createEditCommand(({ random }) => ({
  name: random.pickItem(NAMES),
}));
export const changeWeight = createEditCommand(({ random }) => ({
  weightKg: random.pickItem(WEIGHTS_KG),
}));
export const changeBirthDate = createEditCommand(context => ({
  birthDate: pickBirthDate(context),
}));
export const chooseLimits = createEditCommand(({ random }) => ({
  isAdultOverride: random.pickItem(ADULT_OVERRIDES),
}));
export const changeExclusions = createEditCommand(({ random }) => ({
  excludedDrugs: random.pickItem(EXCLUSIONS),
}));

export const confirmWeight: Command = context => {
  const profile = pickProfile(context);
  if (!profile) {
    return false;
  }
  context.phone.dispatch(store.confirmWeight(profile.id));
  saveProfile(context.phone, profile, true);
  return true;
};

export const deleteProfile: Command = ({ phone, random }) => {
  const { data } = phone;
  const profile = random.pickItem(data.profiles);
  if (!profile) {
    return false;
  }
  phone.dispatch(store.deleteProfile(profile.id));
  data.profiles = removeById(data.profiles, profile.id);
  for (const name of [
    'episodes',
    'entries',
    'preselections',
    'reminderChoices',
  ]) {
    data[name] = data[name].filter(({ profileId }) => profileId !== profile.id);
  }
  phone.cancelUndos();
  return true;
};
