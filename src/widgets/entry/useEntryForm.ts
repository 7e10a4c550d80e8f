import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { EntryDraft } from '../../features/entryForm';
import {
  type AppThunk,
  refreshDevice,
  type RootState,
  selectProfileById,
  type Undo,
  useAppSelector,
  useAppStore,
} from '../../features/store';
import { useToasts } from '../../shared/ui';
import { useUndoToast } from '../common/useUndoToast';

type Options<Draft> = {
  createDraft: (state: RootState) => Draft;
  onDone: () => void;
};

export type EntryForm<Draft> = {
  draft: Draft;
  initialDraft: Draft;
  submitCount: number;
  hasUnsavedChanges: boolean;
  isCommitted(): boolean;
  updateDraft(changes: Partial<Draft>): void;
  /** Counts a submission and returns the state at the time of the tap, or `null` once a change is committed. */
  beginSubmit(): RootState | null;
  /** Dispatches `change`, closes the sheet and offers Undo. Only the first call has an effect. */
  commitChange(change: AppThunk<Undo>, message: string): void;
};

/** The state of an entry sheet. It closes the sheet if recovery from a failed read replaces the draft's profile with the stored one. */
export function useEntryForm<Draft extends EntryDraft>({
  createDraft,
  onDone,
}: Options<Draft>): EntryForm<Draft> {
  const { t } = useTranslation('entry');
  const store = useAppStore();
  const { showToast } = useToasts();
  const showUndoToast = useUndoToast();
  const [initialDraft] = useState(() => createDraft(store.getState()));
  const [draft, setDraft] = useState(initialDraft);
  const [submitCount, setSubmitCount] = useState(0);
  const isCommittedRef = useRef(false);

  const hasProfile = useAppSelector(
    state => selectProfileById(state, draft.profileId) !== undefined,
  );
  useEffect(() => {
    if (!hasProfile && !isCommittedRef.current) {
      onDone();
      showToast({ message: t('profileReplaced'), isError: true });
    }
  }, [hasProfile, onDone, showToast, t]);

  return {
    draft,
    initialDraft,
    submitCount,
    hasUnsavedChanges: !shallowEqual(draft, initialDraft),
    isCommitted: () => isCommittedRef.current,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    beginSubmit() {
      if (isCommittedRef.current) {
        return null;
      }
      setSubmitCount(count => count + 1);
      store.dispatch(refreshDevice());
      return store.getState();
    },
    commitChange(change, message) {
      if (isCommittedRef.current) {
        return;
      }
      isCommittedRef.current = true;
      const undo = store.dispatch(change);
      onDone();
      showUndoToast(message, undo);
    },
  };
}
