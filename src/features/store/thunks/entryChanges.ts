import { type Episode, episodeSchema } from '../../../shared/schemas';
import type { EntryChange, EpisodeBounds } from '../actions';
import { getEntryTime } from '../records/entryTimes';
import { findEntryTimeRange, isActive } from '../records/queries';
import {
  selectActiveEpisode,
  selectEpisodeById,
  selectProfileEpisodes,
} from '../selectors/recordSelectors';
import type { AppThunk, Entry, RootState } from '../types';
import { createTimestamp } from './deviceThunks';
import { getProfile } from './profileThunks';

export type EpisodeAssignment = { episodeId: string; startedEpisode?: Episode };

export function findOwnerId(
  state: RootState,
  entry: Entry | undefined,
): string | undefined {
  return entry && selectEpisodeById(state, entry.episodeId)?.profileId;
}

/** A new entry joins the person's active episode, else starts one at `time`. */
export function assignActiveEpisode(
  profileId: string,
  time: string,
): AppThunk<EpisodeAssignment> {
  return (dispatch, getState, { createId }) => {
    const activeEpisode = selectActiveEpisode(getState(), profileId);
    if (activeEpisode) {
      return { episodeId: activeEpisode.id };
    }
    const startedEpisode = episodeSchema.parse({
      id: createId(),
      profileId: getProfile(getState(), profileId).id,
      startedAt: time,
      endedAt: null,
      note: null,
      status: 'active',
      updatedAt: dispatch(createTimestamp()),
    });
    return { episodeId: startedEpisode.id, startedEpisode };
  };
}

/** An existing entry stays in its episode if that is the person's; else it joins the one that covers `time`. */
export function reassignEpisode(
  entry: Entry,
  profileId: string,
  time: string,
): AppThunk<EpisodeAssignment> {
  return (dispatch, getState) => {
    if (findOwnerId(getState(), entry) === profileId) {
      return { episodeId: entry.episodeId };
    }
    const coveringEpisode = selectProfileEpisodes(getState(), profileId).find(
      episode =>
        episode.startedAt <= time &&
        (isActive(episode) || time <= episode.endedAt!),
    );
    return coveringEpisode
      ? { episodeId: coveringEpisode.id }
      : dispatch(assignActiveEpisode(profileId, time));
  };
}

/** The id of the episode that an edit takes `previous` out of. */
export function findSourceEpisodeId(
  previous: Entry | undefined,
  next: Entry,
): string | undefined {
  return previous?.episodeId === next.episodeId
    ? undefined
    : previous?.episodeId;
}

/** Restores the episode that a move discarded, unless its person would then have two active ones. */
function restoreDiscardedEpisode(
  { discardedEpisodeId }: EntryChange<Entry>,
  stateBefore: RootState,
  state: RootState,
): EpisodeAssignment | undefined {
  if (!discardedEpisodeId || selectEpisodeById(state, discardedEpisodeId)) {
    return undefined;
  }
  const episode = selectEpisodeById(stateBefore, discardedEpisodeId)!;
  return isActive(episode) && selectActiveEpisode(state, episode.profileId)
    ? undefined
    : { episodeId: episode.id, startedEpisode: episode };
}

/**
 * The bounds of `stateBefore` that `entry` has displaced and still defines. A start that
 * another entry defined is omitted, since the reducer derives it from the remaining entries.
 */
function findDisplacedBounds(
  stateBefore: RootState,
  state: RootState,
  entry: Entry,
): EpisodeBounds | undefined {
  const before = selectEpisodeById(stateBefore, entry.episodeId);
  const episode = selectEpisodeById(state, entry.episodeId);
  if (!before || !episode) {
    return undefined;
  }
  const time = getEntryTime(entry);
  const firstTimeBefore = findEntryTimeRange(
    stateBefore.records,
    before.id,
  )?.first;
  const displacesStart =
    episode.startedAt === time && before.startedAt !== firstTimeBefore;
  const displacesEnd =
    episode.endedAt === time && episode.updatedAt === before.updatedAt;
  return {
    ...(displacesStart && { startedAt: before.startedAt }),
    ...(displacesEnd && { endedAt: before.endedAt }),
  };
}

/**
 * Returns the change that reverts `change`, or `undefined` if a later change has superseded it.
 * `stored` is the entry's present version, and `stateBefore` the state in which `change` was made.
 */
export function invertEntryChange<E extends Entry>(
  change: EntryChange<E>,
  stored: E | undefined,
  stateBefore: RootState,
): AppThunk<EntryChange<E> | undefined> {
  return (dispatch, getState) => {
    const { previous, next, startedEpisode } = change;
    if (Boolean(stored) !== Boolean(next)) {
      return undefined;
    }
    const removal = {
      previous: stored,
      discardedEpisodeId: startedEpisode?.id,
      restoredBounds:
        stored && findDisplacedBounds(stateBefore, getState(), stored),
    };
    const previousOwnerId = findOwnerId(stateBefore, previous);
    if (!previous || !previousOwnerId) {
      return removal;
    }
    const { episodeId, ...assignment } =
      restoreDiscardedEpisode(change, stateBefore, getState()) ??
      dispatch(
        reassignEpisode(previous, previousOwnerId, getEntryTime(previous)),
      );
    const updatedAt = dispatch(createTimestamp((stored ?? previous).updatedAt));
    return {
      ...removal,
      ...assignment,
      next: { ...previous, episodeId, updatedAt },
    };
  };
}
