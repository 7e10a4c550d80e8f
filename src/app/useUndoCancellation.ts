import { useEffect } from 'react';

import { selectUndoGeneration, useAppStore } from '../features/store';
import { useToasts } from '../shared/ui';

/** Removes the Undo toasts when the store cancels the pending undos. */
export function useUndoCancellation(): void {
  const store = useAppStore();
  const { dismissUndoToasts } = useToasts();

  useEffect(() => {
    let generation = selectUndoGeneration(store.getState());
    return store.subscribe(() => {
      const previousGeneration = generation;
      generation = selectUndoGeneration(store.getState());
      if (generation !== previousGeneration) {
        dismissUndoToasts();
      }
    });
  }, [store, dismissUndoToasts]);
}
