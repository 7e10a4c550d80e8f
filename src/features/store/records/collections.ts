import { createNextState, freeze } from '@reduxjs/toolkit';

import type { Collections, DoseEntry, Product } from '../../../shared/schemas';
import type { Entry, EntryGroups, RecordsState } from '../types';
import { compareEntries } from './entryTimes';
import { addEpisode, encloseEntries, mergeActiveEpisodes } from './episodes';
import { refreshFlags } from './flags';
import { getProfileEpisodes, isActive } from './queries';
import { createEmptyRecords } from './recordsReducer';

function assertUniqueIds(collections: Collections): void {
  const { profiles, episodes, doses, temperatures, products } = collections;
  for (const records of [profiles, episodes, doses, temperatures, products]) {
    const ids = new Set<string>();
    for (const { id } of records) {
      if (ids.has(id)) {
        throw new Error(`Two records have the id ${id}.`);
      }
      ids.add(id);
    }
  }
}

function groupEntries<E extends Entry>(
  entries: E[],
  episodesById: RecordsState['episodesById'],
): EntryGroups<E> {
  const groups: EntryGroups<E> = {};
  for (const entry of entries) {
    if (!episodesById[entry.episodeId]) {
      throw new Error(
        `Entry ${entry.id} has the unknown episodeId ${entry.episodeId}.`,
      );
    }
    (groups[entry.episodeId] ??= []).push(entry);
  }
  // Immer's deep freeze stops at a frozen array, so it visits no entry.
  Object.values(groups).forEach(group => freeze(group.sort(compareEntries)));
  return groups;
}

function normalizeCollections(collections: Collections): RecordsState {
  assertUniqueIds(collections);
  const records = {
    ...createEmptyRecords(),
    profiles: [...collections.profiles],
  };
  const profileIds = new Set(records.profiles.map(profile => profile.id));
  for (const episode of collections.episodes) {
    if (!profileIds.has(episode.profileId)) {
      throw new Error(
        `Episode ${episode.id} has the unknown profileId ${episode.profileId}.`,
      );
    }
    addEpisode(records, episode);
  }
  const { episodesById } = records;
  records.dosesByEpisodeId = groupEntries(collections.doses, episodesById);
  records.temperaturesByEpisodeId = groupEntries(
    collections.temperatures,
    episodesById,
  );
  for (const episode of collections.episodes) {
    episodesById[episode.id] = encloseEntries(records, episode);
  }
  return freeze(records, true);
}

/**
 * Normalizes `collections` and restores the invariants: each episode encloses its
 * entries, and a person's active episodes become one. Flags are refreshed around
 * `changedDoses`, by default every dose. Throws on a duplicate id or an orphan.
 */
export function buildRecordsState(
  collections: Collections,
  changedDoses: DoseEntry[] = collections.doses,
): RecordsState {
  const records = normalizeCollections(collections);
  const changedDoseGroups = groupEntries(changedDoses, records.episodesById);

  return createNextState(records, draft => {
    for (const { id } of records.profiles) {
      const episodes = getProfileEpisodes(records, id);
      if (episodes.filter(isActive).length > 1) {
        mergeActiveEpisodes(draft, id);
      }
      refreshFlags(
        draft,
        id,
        episodes.flatMap(episode => changedDoseGroups[episode.id] ?? []),
      );
    }
  });
}

export function flattenRecords(
  records: RecordsState,
  products: Product[],
): Collections {
  return {
    profiles: records.profiles,
    episodes: Object.values(records.episodesById),
    doses: Object.values(records.dosesByEpisodeId).flat(),
    temperatures: Object.values(records.temperaturesByEpisodeId).flat(),
    products,
  };
}
