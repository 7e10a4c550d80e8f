import { current } from '@reduxjs/toolkit';

import { compareStrings } from '../../../shared/collections';
import { type Episode, NOTE_MAX_LENGTH } from '../../../shared/schemas';
import type { Entry, EntryGroups, RecordsState } from '../types';
import { compareEntries } from './entryTimes';
import { refreshFlags } from './flags';
import { findEntryTimeRange, getProfileEpisodes, isActive } from './queries';

export function addEpisode(records: RecordsState, episode: Episode): void {
  records.episodesById[episode.id] = episode;
  (records.episodeIdsByProfileId[episode.profileId] ??= []).push(episode.id);
}

/** Returns `episode`, or a copy whose start and end enclose its entries and agree with its status. */
export function encloseEntries(
  records: RecordsState,
  episode: Episode,
): Episode {
  const { first = episode.startedAt, last = episode.startedAt } =
    findEntryTimeRange(records, episode.id) ?? {};
  const startedAt = first < episode.startedAt ? first : episode.startedAt;
  const earliestEnd =
    episode.endedAt !== null && episode.endedAt > last ? episode.endedAt : last;
  const endedAt = isActive(episode) ? null : earliestEnd;
  return startedAt === episode.startedAt && endedAt === episode.endedAt
    ? episode
    : { ...episode, startedAt, endedAt };
}

export function putEpisode(draft: RecordsState, episode: Episode): void {
  draft.episodesById[episode.id] = encloseEntries(draft, episode);
}

export function removeEntries(draft: RecordsState, episodeId: string): void {
  delete draft.dosesByEpisodeId[episodeId];
  delete draft.temperaturesByEpisodeId[episodeId];
}

export function clearEpisode(draft: RecordsState, episodeId: string): void {
  const episode = draft.episodesById[episodeId];
  if (episode) {
    const removedDoses = draft.dosesByEpisodeId[episodeId] ?? [];
    removeEntries(draft, episodeId);
    refreshFlags(draft, episode.profileId, removedDoses);
  }
}

export function removeEpisode(draft: RecordsState, episodeId: string): void {
  const episode = draft.episodesById[episodeId];
  if (episode) {
    clearEpisode(draft, episodeId);
    const episodeIds = draft.episodeIdsByProfileId[episode.profileId]!;
    episodeIds.splice(episodeIds.indexOf(episodeId), 1);
    delete draft.episodesById[episodeId];
  }
}

function moveEntries<E extends Entry>(
  groups: EntryGroups<E>,
  sourceId: string,
  targetId: string,
): void {
  const movedEntries = (groups[sourceId] ?? []).map(entry => ({
    ...entry,
    episodeId: targetId,
  }));
  if (movedEntries.length > 0) {
    groups[targetId] = [...(groups[targetId] ?? []), ...movedEntries].sort(
      compareEntries,
    );
    delete groups[sourceId];
  }
}

/** Idempotent, so that a repeated import does not repeat the text. */
export function joinNotes(
  first: string | null,
  second: string | null,
): string | null {
  if (!first || !second) {
    return first || second;
  }
  if (second.includes(first)) {
    return second;
  }
  return first.includes(second)
    ? first
    : [...`${first}\n${second}`].slice(0, NOTE_MAX_LENGTH).join('');
}

/** Merges a person's active episodes into the one that started first; on a tie, the lowest id. */
export function mergeActiveEpisodes(
  draft: RecordsState,
  profileId: string,
): void {
  const [target, ...sources] = getProfileEpisodes(current(draft), profileId)
    .filter(isActive)
    .sort(
      (left, right) =>
        compareStrings(left.startedAt, right.startedAt) ||
        compareStrings(left.id, right.id),
    );
  if (!target || sources.length === 0) {
    return;
  }
  for (const source of sources) {
    moveEntries(draft.dosesByEpisodeId, source.id, target.id);
    moveEntries(draft.temperaturesByEpisodeId, source.id, target.id);
    removeEpisode(draft, source.id);
  }
  const note = sources
    .map(source => source.note)
    .reduce(joinNotes, target.note);
  putEpisode(draft, { ...target, note });
}
