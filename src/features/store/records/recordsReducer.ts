import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import * as actions from '../actions';
import type { RecordsState } from '../types';
import { applyDoseChange, applyEntryChange } from './entries';
import {
  clearEpisode,
  mergeActiveEpisodes,
  putEpisode,
  removeEntries,
  removeEpisode,
} from './episodes';

export function createEmptyRecords(): RecordsState {
  return {
    profiles: [],
    episodesById: {},
    episodeIdsByProfileId: {},
    dosesByEpisodeId: {},
    temperaturesByEpisodeId: {},
  };
}

function removeProfile(draft: RecordsState, profileId: string): void {
  for (const episodeId of draft.episodeIdsByProfileId[profileId] ?? []) {
    removeEntries(draft, episodeId);
    delete draft.episodesById[episodeId];
  }
  delete draft.episodeIdsByProfileId[profileId];
  draft.profiles = draft.profiles.filter(({ id }) => id !== profileId);
}

export const recordsReducer = createReducer(createEmptyRecords, builder =>
  builder
    .addCase(actions.profileAdded, (draft, { payload }) => {
      draft.profiles.push(payload);
    })
    .addCase(actions.profileUpdated, (draft, { payload }) => {
      draft.profiles = draft.profiles.map(profile =>
        profile.id === payload.id ? payload : profile,
      );
    })
    .addCase(actions.profileDeleted, (draft, { payload }) =>
      removeProfile(draft, payload),
    )
    .addCase(actions.episodeReopened, (draft, { payload }) => {
      putEpisode(draft, payload);
      mergeActiveEpisodes(draft, payload.profileId);
    })
    .addCase(actions.episodeReset, (draft, { payload }) =>
      clearEpisode(draft, payload),
    )
    .addCase(actions.episodeDeleted, (draft, { payload }) =>
      removeEpisode(draft, payload),
    )
    .addCase(actions.allDataDeleted, createEmptyRecords)
    .addMatcher(
      isAnyOf(actions.episodeEnded, actions.episodeNoteUpdated),
      (draft, { payload }) => putEpisode(draft, payload),
    )
    .addMatcher(actions.isDoseAction, (draft, { payload }) =>
      applyDoseChange(draft, payload),
    )
    .addMatcher(actions.isTemperatureAction, (draft, { payload }) =>
      applyEntryChange(draft, draft.temperaturesByEpisodeId, payload),
    )
    .addMatcher(
      isAnyOf(actions.storageLoaded, actions.backupImported),
      (_draft, { payload }) => payload.records,
    ),
);
