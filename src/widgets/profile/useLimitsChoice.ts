import { useCallback } from 'react';

import { needsLimitsChoice } from '../../features/dosing';
import {
  selectLocalDate,
  selectProfileById,
  updateProfile,
  useAppStore,
} from '../../features/store';
import { useLimitsQuestion } from './useLimitsQuestion';

/**
 * Returns a function that asks which limits to use if the profile needs that choice, and stores the answer.
 * It resolves with false when the question is dismissed or the profile no longer exists.
 */
export function useLimitsChoice(): (profileId: string) => Promise<boolean> {
  const store = useAppStore();
  const askLimitsQuestion = useLimitsQuestion();
  return useCallback(
    async profileId => {
      const state = store.getState();
      const profile = selectProfileById(state, profileId);
      if (!profile || !needsLimitsChoice(profile, selectLocalDate(state))) {
        return profile !== undefined;
      }
      const isAdultOverride = await askLimitsQuestion(profile);
      if (
        isAdultOverride === undefined ||
        !selectProfileById(store.getState(), profileId)
      ) {
        return false;
      }
      store.dispatch(updateProfile(profileId, { isAdultOverride }));
      return true;
    },
    [store, askLimitsQuestion],
  );
}
