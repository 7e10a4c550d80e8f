import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import * as actions from '../actions';

const cancelsPendingUndos = isAnyOf(
  actions.episodeReset,
  actions.episodeDeleted,
  actions.profileDeleted,
  actions.backupImported,
  actions.storageLoaded,
  actions.allDataDeleted,
);

export const undoGenerationReducer = createReducer(0, builder =>
  builder.addMatcher(cancelsPendingUndos, generation => generation + 1),
);
