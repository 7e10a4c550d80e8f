import type { PayloadActionCreator } from '@reduxjs/toolkit';

import { type DoseEntry, doseEntrySchema } from '../../../shared/schemas';
import * as actions from '../actions';
import { findStoredEntry } from '../records/queries';
import type { AppThunk, RootState, Undo } from '../types';
import { createTimestamp } from './deviceThunks';
import { invertProductChange } from './doseProductUndo';
import {
  calculateLimitFields,
  createLoggedAt,
  type DoseInput,
  getEditedLimitFields,
  isSameDose,
  toDoseFields,
} from './doseFields';
import {
  assignProduct,
  findPreselections,
  reassignProduct,
  withdrawPreselection,
} from './doseProducts';
import {
  assignActiveEpisode,
  findSourceEpisodeId,
  invertEntryChange,
  reassignEpisode,
} from './entryChanges';
import { createUndo, NO_UNDO } from './undo';

function findDose(state: RootState, entry: DoseEntry): DoseEntry | undefined {
  return findStoredEntry(state.records.dosesByEpisodeId, entry);
}

function commitDoseChange(
  createAction: PayloadActionCreator<actions.DoseChange>,
  change: actions.DoseChange,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const stateBefore = getState();
    dispatch(createAction(change));

    return createUndo(stateBefore, () => {
      const dose = (change.next ?? change.previous)!;
      const stored = findDose(getState(), dose);
      const inverse = dispatch(invertEntryChange(change, stored, stateBefore));
      if (inverse) {
        const productChange = invertProductChange(
          stateBefore,
          getState(),
          dose,
          change,
        );
        dispatch(actions.doseChangeUndone({ ...inverse, ...productChange }));
      }
    });
  };
}

/** A `strength` that no saved product has is saved as one. */
export function logDose(input: DoseInput): AppThunk<Undo> {
  return (dispatch, getState, { createId }) => {
    const updatedAt = dispatch(createTimestamp());
    const fields = toDoseFields(input);
    const { productId, savedProduct } = dispatch(assignProduct(input));
    const { episodeId, startedEpisode } = dispatch(
      assignActiveEpisode(input.profileId, fields.givenAt),
    );
    const next = doseEntrySchema.parse({
      ...fields,
      ...calculateLimitFields(getState(), input),
      id: createId(),
      episodeId,
      productId,
      flagged: false,
      flagReason: null,
      loggedAt: dispatch(createLoggedAt(input)),
      updatedAt,
    });
    const preselections = findPreselections(
      getState(),
      undefined,
      next,
      input.profileId,
    );
    return dispatch(
      commitDoseChange(actions.doseLogged, {
        next,
        startedEpisode,
        savedProduct,
        preselections,
      }),
    );
  };
}

/** If `original` was deleted meanwhile, the edited entry is stored again. */
export function editDose(
  original: DoseEntry,
  input: DoseInput,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const previous = findDose(getState(), original);
    const base = previous ?? original;
    const updatedAt = dispatch(createTimestamp(base.updatedAt));
    const fields = toDoseFields(input);
    const { productId, savedProduct } = dispatch(reassignProduct(base, input));
    const { episodeId, startedEpisode } = dispatch(
      reassignEpisode(base, input.profileId, fields.givenAt),
    );
    const limitFields = getEditedLimitFields(getState(), base, input);
    const edited = { ...base, ...fields, ...limitFields, episodeId, productId };
    if (previous && isSameDose(previous, edited)) {
      return NO_UNDO;
    }
    const affectsFlags = (['episodeId', 'drug', 'givenAt', 'mg'] as const).some(
      key => edited[key] !== previous?.[key],
    );
    const loggedAt = affectsFlags
      ? dispatch(createLoggedAt(input))
      : base.loggedAt;
    const next = doseEntrySchema.parse({ ...edited, loggedAt, updatedAt });
    const preselections = findPreselections(
      getState(),
      previous,
      next,
      input.profileId,
    );
    return dispatch(
      commitDoseChange(actions.doseEdited, {
        previous,
        next,
        startedEpisode,
        discardedEpisodeId: findSourceEpisodeId(previous, next),
        savedProduct,
        preselections,
      }),
    );
  };
}

export function deleteDose(entry: DoseEntry): AppThunk<Undo> {
  return (dispatch, getState) => {
    const previous = findDose(getState(), entry);
    return previous
      ? dispatch(
          commitDoseChange(actions.doseDeleted, {
            previous,
            preselections: withdrawPreselection(getState(), previous),
          }),
        )
      : NO_UNDO;
  };
}
