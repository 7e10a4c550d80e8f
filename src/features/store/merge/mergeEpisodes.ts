import { groupBy } from '../../../shared/collections';
import type { Episode } from '../../../shared/schemas';
import { compareEntries, getEntryTime } from '../records/entryTimes';
import { joinNotes } from '../records/episodes';
import { isActive } from '../records/queries';
import type { Entry } from '../types';
import type { CollectionsIndex } from './collectionsIndex';

export type MergedEpisodes = {
  episodesById: Map<string, Episode>;
  /** For each incoming episode that an earlier merge joined with a local one, the id of the latter. */
  localIdsByIncomingId: Map<string, string>;
};

/** The local episode that holds the entries of `episode`, because an earlier merge joined the two. */
function findJoinedEpisode(
  local: CollectionsIndex,
  incoming: CollectionsIndex,
  episode: Episode,
): Episode | undefined {
  const entries = incoming.entriesByEpisodeId.get(episode.id) ?? [];
  const joined = [...entries]
    .sort(compareEntries)
    .flatMap(({ id }) => local.entriesById.get(id) ?? [])
    .map(({ episodeId }) => local.episodesById.get(episodeId)!)
    .filter(({ profileId }) => profileId === episode.profileId)
    .filter(({ id }) => !incoming.episodesById.has(id))
    .at(-1);
  // `buildRecordsState` joins these two, and chooses the same id as the other phone.
  const joinsAsActive =
    joined !== undefined &&
    isActive(joined) &&
    isActive(episode) &&
    entries.some(({ id }) => !local.entriesById.has(id));
  return joinsAsActive ? undefined : joined;
}

/** The later version wins, but keeps a note that only the earlier has. On a tie, an active one wins. */
function mergeVersions(local: Episode, incoming: Episode): Episode {
  if (local.updatedAt === incoming.updatedAt) {
    const { status, endedAt } = isActive(incoming) ? incoming : local;
    const note = joinNotes(local.note, incoming.note);
    return { ...local, status, endedAt, note };
  }
  const [earlier, later] =
    incoming.updatedAt > local.updatedAt
      ? [local, incoming]
      : [incoming, local];
  const { id, profileId } = local;
  return { ...later, id, profileId, note: later.note ?? earlier.note };
}

/** `local` holds the notes of both episodes, so `incoming` may only add to them. */
function mergeJoinedVersions(local: Episode, incoming: Episode): Episode {
  if (incoming.updatedAt <= local.updatedAt) {
    return local;
  }
  const { status, endedAt, updatedAt } =
    incoming.status === local.status ? local : incoming;
  const note = joinNotes(local.note, incoming.note);
  return { ...local, status, endedAt, note, updatedAt };
}

/** Whether `activeEntries` go on after the end of `episode`, and no other episode has succeeded it. */
function isContinued(
  episode: Episode,
  activeEntries: Entry[],
  personEpisodes: Episode[],
): boolean {
  const { endedAt } = episode;
  return (
    endedAt !== null &&
    activeEntries.some(entry => getEntryTime(entry) > endedAt) &&
    !personEpisodes.some(other => isActive(other) || other.startedAt > endedAt)
  );
}

/** The incoming episodes must already have local profile ids. */
export function mergeEpisodes(
  local: CollectionsIndex,
  incoming: CollectionsIndex,
): MergedEpisodes {
  const episodesById = new Map(local.episodesById);
  const localIdsByIncomingId = new Map<string, string>();
  /** For an episode that only one side has ended, the entries of the other side. */
  const activeEntriesById = new Map<string, Entry[]>();

  for (const episode of incoming.episodes) {
    const match =
      local.episodesById.get(episode.id) ??
      findJoinedEpisode(local, incoming, episode);
    if (!match) {
      episodesById.set(episode.id, episode);
      continue;
    }
    const merge = match.id === episode.id ? mergeVersions : mergeJoinedVersions;
    episodesById.set(match.id, merge(episodesById.get(match.id)!, episode));
    localIdsByIncomingId.set(episode.id, match.id);
    if (match.status !== episode.status) {
      const activeEntries = isActive(match)
        ? local.entriesByEpisodeId.get(match.id)
        : incoming.entriesByEpisodeId.get(episode.id);
      activeEntriesById.set(match.id, activeEntries ?? []);
    }
  }

  const episodeGroups = groupBy(
    [...episodesById.values()],
    episode => episode.profileId,
  );
  for (const [id, activeEntries] of activeEntriesById) {
    const episode = episodesById.get(id)!;
    const personEpisodes = episodeGroups.get(episode.profileId)!;
    if (isContinued(episode, activeEntries, personEpisodes)) {
      episodesById.set(id, { ...episode, status: 'active', endedAt: null });
    }
  }
  return { episodesById, localIdsByIncomingId };
}
