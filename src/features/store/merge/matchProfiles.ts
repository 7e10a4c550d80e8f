import { groupBy } from '../../../shared/collections';
import { getNameKey } from '../../../shared/format';
import type { Episode, Profile } from '../../../shared/schemas';
import { type CollectionsIndex, getOwnerId } from './collectionsIndex';

export type ProfilePair = { local: Profile; incoming: Profile };

export type ProfileMatches = {
  /** Incoming profiles without a key are added as new people. */
  localIdsByIncomingId: Map<string, string>;
  /** The first pair for which `isSamePerson` had no answer. */
  openPair: ProfilePair | null;
};

/** Equal on two phones for one person, whatever their ids. */
export function getPersonKey(profile: Profile): string {
  return `${profile.birthDate} ${getNameKey(profile.name)}`;
}

/** A confirmation on either phone counts. */
function isConfirmedPair({ local, incoming }: ProfilePair): boolean {
  return Boolean(
    local.aliasIds?.includes(incoming.id) ||
    incoming.aliasIds?.includes(local.id),
  );
}

/** An episode never changes its person, so a shared one proves an earlier match. */
function findEpisodeOwner(
  local: CollectionsIndex,
  episodes: Episode[],
): Profile | undefined {
  const shared = episodes.find(({ id }) => local.episodesById.has(id));
  const ownerId = shared && local.episodesById.get(shared.id)!.profileId;
  return ownerId ? local.profilesById.get(ownerId) : undefined;
}

/** Moving an entry to another person changes its `updatedAt`, so only equal versions count. */
function findEntryOwners(
  local: CollectionsIndex,
  incoming: CollectionsIndex,
  episodes: Episode[],
): Profile[] {
  const ownerIds = episodes
    .flatMap(({ id }) => incoming.entriesByEpisodeId.get(id) ?? [])
    .flatMap(({ id, updatedAt }) => {
      const entry = local.entriesById.get(id);
      return entry?.updatedAt === updatedAt ? getOwnerId(local, entry) : [];
    });
  return [...new Set(ownerIds)].map(id => local.profilesById.get(id)!);
}

/**
 * Finds each incoming person among the local ones: by id, by an earlier confirmation or the
 * records that a merge left on both sides, else by name and birth date if `isSamePerson` agrees.
 */
export function matchProfiles(
  local: CollectionsIndex,
  incoming: CollectionsIndex,
  isSamePerson: (pair: ProfilePair) => boolean | undefined,
): ProfileMatches {
  const episodeGroups = groupBy(incoming.episodes, item => item.profileId);
  const namesakeGroups = groupBy(local.profiles, getPersonKey);
  const localIdsByIncomingId = new Map<string, string>();
  const candidatePairs: ProfilePair[] = [];

  for (const profile of incoming.profiles) {
    const episodes = episodeGroups.get(profile.id) ?? [];
    const namesakes = namesakeGroups.get(getPersonKey(profile)) ?? [];
    const entryOwners = findEntryOwners(local, incoming, episodes);
    const match =
      local.profilesById.get(profile.id) ??
      findEpisodeOwner(local, episodes) ??
      local.profiles.find(other =>
        isConfirmedPair({ local: other, incoming: profile }),
      ) ??
      namesakes.find(namesake => entryOwners.includes(namesake));
    if (match) {
      localIdsByIncomingId.set(profile.id, match.id);
    } else {
      for (const candidate of [...namesakes, ...entryOwners]) {
        candidatePairs.push({ local: candidate, incoming: profile });
      }
    }
  }

  const matchedLocalIds = new Set(localIdsByIncomingId.values());
  for (const pair of candidatePairs) {
    const isAvailable =
      !matchedLocalIds.has(pair.local.id) &&
      !localIdsByIncomingId.has(pair.incoming.id);
    const answer = isAvailable && isSamePerson(pair);
    if (answer === undefined) {
      return { localIdsByIncomingId, openPair: pair };
    }
    if (answer) {
      localIdsByIncomingId.set(pair.incoming.id, pair.local.id);
      matchedLocalIds.add(pair.local.id);
    }
  }
  return { localIdsByIncomingId, openPair: null };
}
