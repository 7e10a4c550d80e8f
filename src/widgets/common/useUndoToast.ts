import { useCallback } from 'react';

import { type Undo, useAppDispatch } from '../../features/store';
import { i18n } from '../../shared/i18n';
import { announceMessage, useToasts } from '../../shared/ui';

/** Returns a function that confirms a change in a toast whose Undo button dispatches `undo`. */
export function useUndoToast(): (message: string, undo: Undo) => void {
  const dispatch = useAppDispatch();
  const { showToast } = useToasts();
  return useCallback(
    (message, undo) =>
      showToast({
        message,
        onUndo: () => {
          dispatch(undo);
          announceMessage(i18n.t('undone'));
        },
      }),
    [dispatch, showToast],
  );
}
