// The rules of docs/backup-format.md for people and entries. A recovery after a failed read uses them too.
import { isDeepStrictEqual } from 'node:util';

import { DRUGS } from '../../../shared/schemas';
import { readActualData } from '../actualData';
import type { Phone } from '../createPhone';
import type { ModelData, ModelEntry, ModelProfile } from '../types';
import { adoptEpisodes, adoptProducts } from './adoption';
import { findById, resolveTie, upsertItem } from './data';

export type MergeSource = Pick<ModelData, 'profiles' | 'episodes' | 'entries'>;

function findCandidates(
  local: ModelData,
  incoming: MergeSource,
  profile: ModelProfile,
) {
  const sharedEpisode = incoming.episodes
    .filter(({ profileId }) => profileId === profile.id)
    .map(({ id }) => findById(local.episodes, id))
    .find(Boolean);
  const confirmedProfile = local.profiles.find(
    ({ id, aliasIds }) =>
      aliasIds?.includes(profile.id) || profile.aliasIds?.includes(id),
  );
  const namesakeIds = local.profiles
    .filter(
      ({ name, birthDate }) =>
        name === profile.name && birthDate === profile.birthDate,
    )
    .map(({ id }) => id);
  const entryOwnerIds = incoming.entries
    .filter(({ profileId }) => profileId === profile.id)
    .flatMap(({ id, updatedAtMs }) => {
      const entry = findById(local.entries, id);
      return entry?.updatedAtMs === updatedAtMs ? entry.profileId : [];
    });
  return {
    certainId:
      findById(local.profiles, profile.id)?.id ??
      sharedEpisode?.profileId ??
      confirmedProfile?.id ??
      namesakeIds.find(id => entryOwnerIds.includes(id)),
    possibleIds: [...namesakeIds, ...entryOwnerIds],
  };
}

/** Returns the local id of each incoming person. `isSamePerson` answers where the match is not certain. */
function matchProfiles(
  local: ModelData,
  incoming: MergeSource,
  isSamePerson: (incomingId: string) => boolean,
): Record<string, string> {
  const candidates = incoming.profiles.map(profile =>
    findCandidates(local, incoming, profile),
  );
  const usedIds = candidates.map(({ certainId }) => certainId);
  return Object.fromEntries(
    incoming.profiles.map(({ id }, index) => {
      const { certainId, possibleIds } = candidates[index];
      const localId =
        certainId ??
        possibleIds.find(
          possibleId => !usedIds.includes(possibleId) && isSamePerson(id),
        ) ??
        id;
      usedIds.push(localId);
      return [id, localId];
    }),
  );
}

function mergeProfile(
  local: ModelProfile,
  incoming: ModelProfile,
): ModelProfile {
  const versions = [local, incoming];
  const [earlier, later] = [...versions].sort(
    (left, right) =>
      left.updatedAtMs - right.updatedAtMs ||
      left.birthDate.localeCompare(right.birthDate) ||
      left.name.localeCompare(right.name),
  );
  const [{ weightKg, weightUpdatedAtMs }] = [...versions].sort(
    (left, right) =>
      right.weightUpdatedAtMs - left.weightUpdatedAtMs ||
      left.weightKg - right.weightKg,
  );
  const strictestOverride = [false, null, true].find(value =>
    versions.some(({ isAdultOverride }) => isAdultOverride === value),
  );
  const isLaterOverrideChosen =
    later.updatedAtMs > earlier.updatedAtMs && later.isAdultOverride !== null;
  return {
    ...later,
    aliasIds: local.aliasIds,
    weightKg,
    weightUpdatedAtMs,
    isAdultOverride: isLaterOverrideChosen
      ? later.isAdultOverride
      : strictestOverride,
    excludedDrugs: DRUGS.filter(drug =>
      versions.some(({ excludedDrugs }) => excludedDrugs.includes(drug)),
    ),
  };
}

function mergeEntry(
  local: ModelEntry,
  incoming: ModelEntry,
  actual?: ModelEntry,
): ModelEntry {
  const latestMs = Math.max(local.updatedAtMs, incoming.updatedAtMs);
  return resolveTie(
    [local, incoming].filter(({ updatedAtMs }) => updatedAtMs === latestMs),
    entry =>
      isDeepStrictEqual({ ...entry, episodeId: actual?.episodeId }, actual),
  );
}

/** Call it after the app has merged. Returns the local id of each incoming person. */
export function mergeIntoModel(
  phone: Phone,
  incoming: MergeSource,
  isSamePerson: (incomingId: string) => boolean,
): Record<string, string> {
  const { data } = phone;
  const localIds = matchProfiles(data, incoming, isSamePerson);
  for (const incomingProfile of incoming.profiles) {
    const profile = { ...incomingProfile, id: localIds[incomingProfile.id] };
    const local = findById(data.profiles, profile.id);
    data.profiles = upsertItem(
      data.profiles,
      local ? mergeProfile(local, profile) : profile,
    );
  }
  const actualEntries = readActualData(phone.app.store.getState()).entries;
  for (const incomingEntry of incoming.entries) {
    const entry = {
      ...incomingEntry,
      profileId: localIds[incomingEntry.profileId],
    };
    const local = findById(data.entries, entry.id);
    data.entries = upsertItem(
      data.entries,
      local
        ? mergeEntry(local, entry, findById(actualEntries, entry.id))
        : entry,
    );
  }
  adoptEpisodes(phone);
  adoptProducts(phone);
  return localIds;
}
