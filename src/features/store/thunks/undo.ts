import type { AppThunk, RootState, Undo } from '../types';

export const NO_UNDO: Undo = () => {};

/** Wraps `revert` so that it runs at most once, and only in the undo generation of `state`. */
export function createUndo(state: RootState, revert: AppThunk): Undo {
  const { undoGeneration } = state;
  let hasRun = false;
  return (dispatch, getState) => {
    if (!hasRun && getState().undoGeneration === undoGeneration) {
      hasRun = true;
      dispatch(revert);
    }
  };
}
