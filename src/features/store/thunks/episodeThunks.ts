import type { PayloadActionCreator } from '@reduxjs/toolkit';

import { type Episode, episodeSchema } from '../../../shared/schemas';
import * as actions from '../actions';
import {
  selectActiveEpisode,
  selectEpisodeById,
} from '../selectors/recordSelectors';
import type { AppThunk, Undo } from '../types';
import { createTimestamp, refreshDevice } from './deviceThunks';
import { normalizeNote, toMinuteTimestamp } from './fields';
import { createUndo, NO_UNDO } from './undo';

function saveEpisode(
  createAction: PayloadActionCreator<Episode>,
  episode: Episode,
): AppThunk {
  return dispatch => {
    const updatedAt = dispatch(createTimestamp(episode.updatedAt));
    dispatch(createAction(episodeSchema.parse({ ...episode, updatedAt })));
  };
}

function activateEpisode(episode: Episode): AppThunk {
  return saveEpisode(actions.episodeReopened, {
    ...episode,
    status: 'active',
    endedAt: null,
  });
}

/**
 * Ends an active episode at `endedAtMs` (by default now), or at its start or last
 * entry if that is later. The undo merges an episode started meanwhile with this one.
 */
export function endEpisode(
  episodeId: string,
  endedAtMs?: number,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const episode = selectEpisodeById(getState(), episodeId);
    if (episode?.status !== 'active') {
      return NO_UNDO;
    }
    const endedAt = toMinuteTimestamp(endedAtMs ?? dispatch(refreshDevice()));
    dispatch(
      saveEpisode(actions.episodeEnded, {
        ...episode,
        status: 'completed',
        endedAt,
      }),
    );

    return createUndo(getState(), () => {
      const endedEpisode = selectEpisodeById(getState(), episodeId);
      if (endedEpisode?.status === 'completed') {
        dispatch(activateEpisode(endedEpisode));
      }
    });
  };
}

/** Returns whether the episode is now active: false if the person has another active episode. */
export function reopenEpisode(episodeId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const episode = selectEpisodeById(getState(), episodeId);
    if (!episode) {
      return false;
    }
    const activeEpisode = selectActiveEpisode(getState(), episode.profileId);
    if (activeEpisode) {
      return activeEpisode.id === episodeId;
    }
    dispatch(activateEpisode(episode));
    return true;
  };
}

export function updateEpisodeNote(
  episodeId: string,
  text: string | null,
): AppThunk {
  return (dispatch, getState) => {
    const episode = selectEpisodeById(getState(), episodeId);
    if (!episode) {
      throw new Error(`No episode has the id ${episodeId}.`);
    }
    const note = normalizeNote(text);
    if (note !== episode.note) {
      dispatch(saveEpisode(actions.episodeNoteUpdated, { ...episode, note }));
    }
  };
}

/** Removes the episode's entries and keeps the episode. */
export function resetEpisode(episodeId: string): AppThunk {
  return dispatch => {
    dispatch(actions.episodeReset(episodeId));
  };
}

export function deleteEpisode(episodeId: string): AppThunk {
  return dispatch => {
    dispatch(actions.episodeDeleted(episodeId));
  };
}
