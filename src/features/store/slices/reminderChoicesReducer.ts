import { createReducer } from '@reduxjs/toolkit';

import type { ReminderChoice } from '../../../shared/schemas';
import * as actions from '../actions';

export const reminderChoicesReducer = createReducer<ReminderChoice[]>(
  [],
  builder =>
    builder
      .addCase(actions.reminderChosen, (choices, { payload }) => [
        ...choices.filter(
          ({ profileId, drug }) =>
            profileId !== payload.profileId || drug !== payload.drug,
        ),
        payload,
      ])
      .addCase(actions.profileDeleted, (choices, { payload }) =>
        choices.filter(({ profileId }) => profileId !== payload),
      )
      .addCase(
        actions.storageLoaded,
        (_choices, { payload }) => payload.reminderChoices,
      )
      .addCase(actions.allDataDeleted, () => []),
);
