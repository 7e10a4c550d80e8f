import { isDeepStrictEqual } from 'node:util';

import { selectProfileEpisodes } from '../../../features/store';
import { toTimestamp } from '../../../shared/datetime';
import { readActualData } from '../actualData';
import type { Phone } from '../createPhone';
import { findById } from '../expected/data';
import type { ModelData } from '../types';

const indexById = (items: { id: string }[]) =>
  Object.fromEntries(items.map(item => [item.id, item]));

/** Compares natively first, because Jest's comparison would take most of the run time. */
export function expectEqual(actual: unknown, expected: unknown): void {
  if (!isDeepStrictEqual(actual, expected)) {
    expect(actual).toEqual(expected);
  }
}

/** Ignores the order of the episodes and entries, but not a repeated one. */
export function expectSameData(actual: ModelData, expected: ModelData): void {
  const normalizeData = (data: ModelData) => ({
    ...data,
    episodes: indexById(data.episodes),
    entries: indexById(data.entries),
    entryCount: data.entries.length,
  });
  expectEqual(normalizeData(actual), normalizeData(expected));
}

export function checkRecords(phone: Phone): void {
  expectSameData(readActualData(phone.app.store.getState()), phone.data);
}

export function checkInvariants(phone: Phone): void {
  const state = phone.app.store.getState();
  const { profiles, episodes } = phone.getCollections();
  const { dosesByEpisodeId, temperaturesByEpisodeId } = state.records;
  const violations = {
    profilesWithTwoActiveEpisodes: profiles.filter(
      ({ id }) =>
        selectProfileEpisodes(state, id).filter(
          ({ status }) => status === 'active',
        ).length > 1,
    ),
    orphanEpisodes: episodes.filter(
      episode =>
        !findById(profiles, episode.profileId) ||
        !selectProfileEpisodes(state, episode.profileId).includes(episode),
    ),
    episodesWithInvalidEnd: episodes.filter(({ status, startedAt, endedAt }) =>
      status === 'active' ? endedAt !== null : !(endedAt >= startedAt),
    ),
    unsortedEntryGroups: [dosesByEpisodeId, temperaturesByEpisodeId]
      .flatMap(groups => Object.values(groups))
      .map(group => group.map(entry => entry.givenAt ?? entry.takenAt))
      .filter(times => times.some((time, index) => time < times[index - 1])),
    entriesOutsideAnEpisode: readActualData(state).entries.filter(
      ({ episodeId, timeMs }) => {
        const episode = findById(episodes, episodeId);
        const time = toTimestamp(timeMs);
        return (
          !episode ||
          time < episode.startedAt ||
          time > (episode.endedAt ?? time)
        );
      },
    ),
  };
  expectEqual(
    Object.entries(violations).filter(([, records]) => records.length > 0),
    [],
  );
}
