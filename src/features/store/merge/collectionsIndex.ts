import { groupBy, indexById } from '../../../shared/collections';
import type { Collections, Episode, Profile } from '../../../shared/schemas';
import type { Entry } from '../types';

export type CollectionsIndex = Collections & {
  profilesById: Map<string, Profile>;
  episodesById: Map<string, Episode>;
  entriesById: Map<string, Entry>;
  entriesByEpisodeId: Map<string, Entry[]>;
};

export function indexCollections(collections: Collections): CollectionsIndex {
  const entries = [...collections.doses, ...collections.temperatures];
  return {
    ...collections,
    profilesById: indexById(collections.profiles),
    episodesById: indexById(collections.episodes),
    entriesById: indexById(entries),
    entriesByEpisodeId: groupBy(entries, entry => entry.episodeId),
  };
}

/** The episode of `entry` must be in `index`. */
export function getOwnerId(
  index: Pick<CollectionsIndex, 'episodesById'>,
  entry: Entry,
): string {
  return index.episodesById.get(entry.episodeId)!.profileId;
}
