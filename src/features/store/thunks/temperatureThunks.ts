import type { PayloadActionCreator } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  type TemperatureEntry,
  temperatureEntrySchema,
} from '../../../shared/schemas';
import * as actions from '../actions';
import { findStoredEntry } from '../records/queries';
import type { AppThunk, RootState, Undo } from '../types';
import { createTimestamp } from './deviceThunks';
import {
  assignActiveEpisode,
  findSourceEpisodeId,
  invertEntryChange,
  reassignEpisode,
} from './entryChanges';
import { normalizeNote, toMinuteTimestamp } from './fields';
import { createUndo, NO_UNDO } from './undo';

export type TemperatureInput = Pick<
  TemperatureEntry,
  'celsius' | 'enteredFahrenheit' | 'note'
> & { profileId: string; takenAtMs: number };

function toEntryFields(
  input: TemperatureInput,
): Omit<TemperatureEntry, 'id' | 'episodeId' | 'updatedAt'> {
  return {
    takenAt: toMinuteTimestamp(input.takenAtMs),
    celsius: input.celsius,
    enteredFahrenheit: input.enteredFahrenheit,
    note: normalizeNote(input.note),
  };
}

function findTemperature(
  state: RootState,
  entry: TemperatureEntry,
): TemperatureEntry | undefined {
  return findStoredEntry(state.records.temperaturesByEpisodeId, entry);
}

function commitTemperatureChange(
  createAction: PayloadActionCreator<actions.TemperatureChange>,
  change: actions.TemperatureChange,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const stateBefore = getState();
    dispatch(createAction(change));

    return createUndo(stateBefore, () => {
      const stored = findTemperature(
        getState(),
        (change.next ?? change.previous)!,
      );
      const inverse = dispatch(invertEntryChange(change, stored, stateBefore));
      if (inverse) {
        dispatch(actions.temperatureChangeUndone(inverse));
      }
    });
  };
}

export function logTemperature(input: TemperatureInput): AppThunk<Undo> {
  return (dispatch, _getState, { createId }) => {
    const fields = toEntryFields(input);
    const { episodeId, startedEpisode } = dispatch(
      assignActiveEpisode(input.profileId, fields.takenAt),
    );
    const next = temperatureEntrySchema.parse({
      ...fields,
      id: createId(),
      episodeId,
      updatedAt: dispatch(createTimestamp()),
    });
    return dispatch(
      commitTemperatureChange(actions.temperatureLogged, {
        next,
        startedEpisode,
      }),
    );
  };
}

/** If `original` was deleted meanwhile, the edited entry is stored again. */
export function editTemperature(
  original: TemperatureEntry,
  input: TemperatureInput,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const previous = findTemperature(getState(), original);
    const base = previous ?? original;
    const fields = toEntryFields(input);
    const { episodeId, startedEpisode } = dispatch(
      reassignEpisode(base, input.profileId, fields.takenAt),
    );
    const edited = { ...base, ...fields, episodeId };
    if (shallowEqual(previous, edited)) {
      return NO_UNDO;
    }
    const updatedAt = dispatch(createTimestamp(base.updatedAt));
    const next = temperatureEntrySchema.parse({ ...edited, updatedAt });
    return dispatch(
      commitTemperatureChange(actions.temperatureEdited, {
        previous,
        next,
        startedEpisode,
        discardedEpisodeId: findSourceEpisodeId(previous, next),
      }),
    );
  };
}

export function deleteTemperature(entry: TemperatureEntry): AppThunk<Undo> {
  return (dispatch, getState) => {
    const previous = findTemperature(getState(), entry);
    return previous
      ? dispatch(
          commitTemperatureChange(actions.temperatureDeleted, { previous }),
        )
      : NO_UNDO;
  };
}
