import { createReducer } from '@reduxjs/toolkit';

import * as actions from '../actions';
import type { StorageStatus } from '../types';

const INITIAL_STATUS: StorageStatus = {
  readStatus: 'loading',
  unreadSinceMs: null,
  dataLoss: null,
  hasUnsavedChanges: false,
};

function markLoaded(
  draft: StorageStatus,
  dataLoss: StorageStatus['dataLoss'],
): void {
  draft.readStatus = 'loaded';
  draft.unreadSinceMs = null;
  draft.dataLoss = dataLoss;
}

export const storageStatusReducer = createReducer(INITIAL_STATUS, builder =>
  builder
    .addCase(actions.storageLoaded, (draft, { payload }) =>
      markLoaded(draft, payload.dataLoss),
    )
    .addCase(actions.storageFoundEmpty, draft => markLoaded(draft, null))
    .addCase(actions.storageFoundCorrupt, (draft, { payload }) =>
      markLoaded(draft, { ...payload, isNoticeDismissed: false }),
    )
    .addCase(actions.storageLeftUnread, (draft, { payload }) => {
      draft.readStatus = payload.reason;
      draft.unreadSinceMs ??= payload.nowMs;
    })
    .addCase(actions.storageWriteFailed, draft => {
      draft.hasUnsavedChanges = true;
    })
    .addCase(actions.storageWriteSucceeded, draft => {
      draft.hasUnsavedChanges = false;
    })
    .addCase(actions.dataLossNoticeDismissed, draft => {
      if (draft.dataLoss) {
        draft.dataLoss.isNoticeDismissed = true;
      }
    })
    .addCase(actions.allDataDeleted, draft => {
      markLoaded(draft, null);
      draft.hasUnsavedChanges = false;
    }),
);
