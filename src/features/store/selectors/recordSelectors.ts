import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '../../../shared/collections';
import type {
  DoseEntry,
  Drug,
  Episode,
  Profile,
  TemperatureEntry,
} from '../../../shared/schemas';
import { findPeakTemperature } from '../../temperature';
import { flattenRecords } from '../records/collections';
import { getEntryTimeMs } from '../records/entryTimes';
import {
  findLeastUsedBadgeIndex,
  findProfile,
  getProfileEpisodes,
  isActive,
} from '../records/queries';
import type { RecordsState, RootState } from '../types';
import { createKeyedSelector, createStableSelector } from './memoization';

export type EpisodeSummary = {
  peak: TemperatureEntry | null;
  doseCounts: Record<Drug, number>;
  lastEntryAtMs: number | null;
};

const NO_ENTRIES: never[] = [];

const selectRecords = (state: RootState): RecordsState => state.records;

/** In order of creation. */
export const selectProfiles = (state: RootState): Profile[] =>
  state.records.profiles;

export function selectProfileById(
  state: RootState,
  profileId: string,
): Profile | undefined {
  return findProfile(state.records, profileId);
}

export function selectNextBadgeIndex(state: RootState): number {
  return findLeastUsedBadgeIndex(selectProfiles(state));
}

export function selectEpisodeById(
  state: RootState,
  episodeId: string,
): Episode | undefined {
  return state.records.episodesById[episodeId];
}

function sortNewestFirst(episodes: Episode[]): Episode[] {
  return [...episodes].sort((left, right) =>
    compareStrings(right.startedAt, left.startedAt),
  );
}

const selectUnsortedEpisodes = createKeyedSelector((profileId: string) =>
  createStableSelector(
    [
      state => state.records.episodeIdsByProfileId,
      state => state.records.episodesById,
    ],
    (episodeIdsByProfileId, episodesById) =>
      getProfileEpisodes({ episodeIdsByProfileId, episodesById }, profileId),
  ),
);

/** Newest first, by start. */
export const selectProfileEpisodes = createSelector(
  [selectUnsortedEpisodes],
  sortNewestFirst,
);

export const selectActiveEpisode = createSelector(
  [selectUnsortedEpisodes],
  episodes => episodes.find(isActive),
);

/** Everyone's, newest first, by start. */
export const selectCompletedEpisodes = createStableSelector(
  [state => state.records.episodesById],
  episodesById =>
    sortNewestFirst(
      Object.values(episodesById).filter(episode => !isActive(episode)),
    ),
);

/** Oldest first. */
export function selectEpisodeDoses(
  state: RootState,
  episodeId: string,
): DoseEntry[] {
  return state.records.dosesByEpisodeId[episodeId] ?? NO_ENTRIES;
}

/** Oldest first. */
export function selectEpisodeTemperatures(
  state: RootState,
  episodeId: string,
): TemperatureEntry[] {
  return state.records.temperaturesByEpisodeId[episodeId] ?? NO_ENTRIES;
}

/** The latest reading of the person's active episode. */
export function selectLatestTemperature(
  state: RootState,
  profileId: string,
): TemperatureEntry | undefined {
  const episode = selectActiveEpisode(state, profileId);
  return episode && selectEpisodeTemperatures(state, episode.id).at(-1);
}

export const selectEpisodeSummary = createSelector(
  [selectEpisodeDoses, selectEpisodeTemperatures],
  (doses, temperatures): EpisodeSummary => {
    const countDoses = (drug: Drug): number =>
      doses.filter(dose => dose.drug === drug).length;
    const lastTimesMs = [...doses.slice(-1), ...temperatures.slice(-1)].map(
      getEntryTimeMs,
    );
    return {
      peak: findPeakTemperature(temperatures),
      doseCounts: {
        paracetamol: countDoses('paracetamol'),
        ibuprofen: countDoses('ibuprofen'),
      },
      lastEntryAtMs: lastTimesMs.length > 0 ? Math.max(...lastTimesMs) : null,
    };
  },
);

/** Copies every record, so it suits an export and not a render. */
export const selectCollections = createSelector(
  [selectRecords, (state: RootState) => state.products],
  flattenRecords,
);
