import type { Collections, Episode } from '../../../shared/schemas';
import { buildRecordsState } from '../records/collections';
import type { Entry, RootState } from '../types';
import {
  type CollectionsIndex,
  getOwnerId,
  indexCollections,
} from './collectionsIndex';
import { getPersonKey } from './matchProfiles';
import { mergeEntries } from './mergeEntries';
import { mergeEpisodes } from './mergeEpisodes';
import { mergeProducts } from './mergeProducts';
import { mergeProfiles } from './mergeProfiles';

export type MergedState = Pick<RootState, 'records' | 'products'>;

/** Two parts and a hyphen fit the 64 characters of an id. */
const DERIVED_ID_PART_LENGTH = 31;

function replaceProfileIds(
  collections: Collections,
  newIds: Map<string, string>,
): Collections {
  const getNewId = (id: string): string => newIds.get(id) ?? id;
  return {
    ...collections,
    profiles: collections.profiles.map(profile => ({
      ...profile,
      id: getNewId(profile.id),
    })),
    episodes: collections.episodes.map(episode => ({
      ...episode,
      profileId: getNewId(episode.profileId),
    })),
  };
}

function replaceEpisodeIds<E extends Entry>(
  entries: E[],
  newIds: Map<string, string>,
): E[] {
  return entries.map(entry => ({
    ...entry,
    episodeId: newIds.get(entry.episodeId) ?? entry.episodeId,
  }));
}

/** Deterministic, so that a repeated import finds the episode again. The result satisfies `idSchema`. */
function deriveEpisodeId({ id, profileId }: Episode): string {
  return [id, profileId]
    .map(part => part.replace(/-/g, '').slice(0, DERIVED_ID_PART_LENGTH))
    .join('-');
}

/**
 * If only the other phone has matched two people, an episode has a different person on
 * each. It gets a new id, since its new entries would otherwise count for the wrong one.
 */
function renameConflictingEpisodes(
  local: CollectionsIndex,
  incoming: Collections,
): Collections {
  const newIds = new Map(
    incoming.episodes
      .filter(({ id, profileId }) => {
        const localEpisode = local.episodesById.get(id);
        return localEpisode && localEpisode.profileId !== profileId;
      })
      .map(episode => [episode.id, deriveEpisodeId(episode)]),
  );
  if (newIds.size === 0) {
    return incoming;
  }
  return {
    ...incoming,
    episodes: incoming.episodes.map(episode => ({
      ...episode,
      id: newIds.get(episode.id) ?? episode.id,
    })),
    doses: replaceEpisodeIds(incoming.doses, newIds),
    temperatures: replaceEpisodeIds(incoming.temperatures, newIds),
  };
}

/**
 * For an `episode` that has no entries after the merge. If only one side has it, and had
 * entries in it, the other side has moved them all, so only a local note keeps it.
 */
function keepsEmptyEpisode(
  local: CollectionsIndex,
  incoming: CollectionsIndex,
  { id, note }: Episode,
): boolean {
  if (!local.episodesById.has(id)) {
    return !incoming.entriesByEpisodeId.has(id);
  }
  return (
    incoming.episodesById.has(id) ||
    !local.entriesByEpisodeId.has(id) ||
    note !== null
  );
}

/**
 * Adds `incomingCollections` to `local` and deletes no entry, in time linear in the entries.
 * `localProfileIds` is the result of `matchProfiles`. docs/backup-format.md lists the rules.
 */
export function mergeCollections(
  local: CollectionsIndex,
  incomingCollections: Collections,
  localProfileIds: Map<string, string>,
): MergedState {
  const incoming = indexCollections(
    renameConflictingEpisodes(
      local,
      replaceProfileIds(incomingCollections, localProfileIds),
    ),
  );
  const profilesById = mergeProfiles(local.profiles, incoming.profiles);
  const { episodesById, localIdsByIncomingId } = mergeEpisodes(local, incoming);
  const profiles = [...profilesById.values()];
  const ownersById = new Map(
    profiles.map(profile => [
      profile.id,
      { id: profile.id, personKey: getPersonKey(profile) },
    ]),
  );

  function mergeKind<E extends Entry>(
    localEntries: E[],
    incomingEntries: E[],
  ): E[] {
    return mergeEntries(
      localEntries,
      replaceEpisodeIds(incomingEntries, localIdsByIncomingId),
      entry => ownersById.get(getOwnerId({ episodesById }, entry))!,
    );
  }
  const doses = mergeKind(local.doses, incoming.doses);
  const temperatures = mergeKind(local.temperatures, incoming.temperatures);

  const usedEpisodeIds = new Set(
    [...doses, ...temperatures].map(entry => entry.episodeId),
  );
  const episodes = [...episodesById.values()].filter(
    episode =>
      usedEpisodeIds.has(episode.id) ||
      keepsEmptyEpisode(local, incoming, episode),
  );

  const products = mergeProducts(local.products, incoming.products);
  return {
    records: buildRecordsState({
      profiles,
      episodes,
      doses,
      temperatures,
      products,
    }),
    products,
  };
}
