import { type Episode, episodeSchema } from '../../../shared/schemas';
import type { EntryChange } from '../actions';
import { getEntryTime, isActive } from '../records/queries';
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

/**
 * Returns the change that reverts `change`, or `undefined` if a later change made that moot.
 * `stored` is the entry's present version, and `previousOwnerId` the profile of `change.previous`.
 */
export function invertEntryChange<E extends Entry>(
  change: EntryChange<E>,
  stored: E | undefined,
  previousOwnerId: string | undefined,
): AppThunk<EntryChange<E> | undefined> {
  return dispatch => {
    const { previous, next, startedEpisode } = change;
    if (Boolean(stored) !== Boolean(next)) {
      return undefined;
    }
    const removal = {
      previous: stored,
      discardedEpisodeId: startedEpisode?.id,
    };
    if (!previous || !previousOwnerId) {
      return removal;
    }
    const { episodeId, ...assignment } = dispatch(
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
