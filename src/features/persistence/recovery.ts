import type { Settings } from '../../shared/schemas';
import {
  flattenRecords,
  indexCollections,
  matchProfiles,
  mergeCollections,
  type RootState,
  type StoredState,
} from '../store';

function findChangedSettings(
  initial: Settings,
  current: Settings,
): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(current).filter(
      ([key, value]) => value !== initial[key as keyof Settings],
    ),
  );
}

/** Adds to `storedState` what the user changed between `initialState` and `state`, while storage was unread. */
export function addUnsavedChanges(
  storedState: StoredState,
  initialState: RootState,
  state: RootState,
): StoredState {
  const stored = indexCollections(
    flattenRecords(storedState.records, storedState.products),
  );
  const added = indexCollections(flattenRecords(state.records, state.products));
  // A person entered again is the stored one: two profiles would each count only some of the doses.
  const { localIdsByIncomingId } = matchProfiles(stored, added, () => true);
  const addedChoices = state.reminderChoices.map(choice => ({
    ...choice,
    profileId: localIdsByIncomingId.get(choice.profileId) ?? choice.profileId,
  }));

  return {
    ...mergeCollections(stored, added, localIdsByIncomingId),
    settings: {
      ...storedState.settings,
      ...findChangedSettings(initialState.settings, state.settings),
    },
    reminderChoices: [...addedChoices, ...storedState.reminderChoices],
    dataLoss: storedState.dataLoss,
  };
}
