import { DRUGS, type Profile, type Settings } from '../../shared/schemas';
import {
  buildRecordsState,
  flattenRecords,
  type RootState,
  type StoredState,
} from '../store';

/** Ids repeat when a backup file was imported while storage was unread. The later `updatedAt` wins. */
function joinById<Item extends { id: string; updatedAt: string }>(
  storedItems: Item[],
  addedItems: Item[],
): Item[] {
  const itemsById = new Map(storedItems.map(item => [item.id, item]));
  for (const added of addedItems) {
    const stored = itemsById.get(added.id);
    if (!stored || added.updatedAt > stored.updatedAt) {
      itemsById.set(added.id, added);
    }
  }
  return [...itemsById.values()];
}

function isSamePerson(left: Profile, right: Profile): boolean {
  return (
    left.birthDate === right.birthDate &&
    left.name.trim().toLowerCase() === right.name.trim().toLowerCase()
  );
}

/** Keeps the stored identity, the later weight and the exclusions of both. */
function mergeProfiles(stored: Profile, added: Profile): Profile {
  const { weightKg, weightUpdatedAt } =
    added.weightUpdatedAt >= stored.weightUpdatedAt ? added : stored;
  const storedIds = stored.preselectedProductIds;
  const addedIds = added.preselectedProductIds;
  return {
    ...stored,
    weightKg,
    weightUpdatedAt,
    isAdultOverride: added.isAdultOverride ?? stored.isAdultOverride,
    excludedDrugs: DRUGS.filter(drug =>
      [...stored.excludedDrugs, ...added.excludedDrugs].includes(drug),
    ),
    preselectedProductIds: {
      paracetamol: addedIds.paracetamol ?? storedIds.paracetamol,
      ibuprofen: addedIds.ibuprofen ?? storedIds.ibuprofen,
    },
    updatedAt:
      added.updatedAt > stored.updatedAt ? added.updatedAt : stored.updatedAt,
  };
}

/** A person entered again is the stored one: two profiles would each count only some of the doses. */
function joinProfiles(
  storedProfiles: Profile[],
  addedProfiles: Profile[],
): { profiles: Profile[]; storedIdsByAddedId: Map<string, string> } {
  const profiles = [...storedProfiles];
  const storedIdsByAddedId = new Map<string, string>();
  for (const added of addedProfiles) {
    const sameIdIndex = storedProfiles.findIndex(({ id }) => id === added.id);
    const index =
      sameIdIndex !== -1
        ? sameIdIndex
        : storedProfiles.findIndex(stored => isSamePerson(stored, added));
    const match = profiles[index];
    if (match) {
      profiles[index] = mergeProfiles(match, added);
      storedIdsByAddedId.set(added.id, match.id);
    } else {
      profiles.push(added);
    }
  }
  return { profiles, storedIdsByAddedId };
}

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
  const stored = flattenRecords(storedState.records, storedState.products);
  const added = flattenRecords(state.records, state.products);
  const { profiles, storedIdsByAddedId } = joinProfiles(
    stored.profiles,
    added.profiles,
  );
  const remapProfileId = <Item extends { profileId: string }>(
    item: Item,
  ): Item => ({
    ...item,
    profileId: storedIdsByAddedId.get(item.profileId) ?? item.profileId,
  });
  const collections = {
    profiles,
    episodes: joinById(stored.episodes, added.episodes.map(remapProfileId)),
    doses: joinById(stored.doses, added.doses),
    temperatures: joinById(stored.temperatures, added.temperatures),
    products: joinById(stored.products, added.products),
  };

  return {
    records: buildRecordsState(collections, added.doses),
    products: collections.products,
    settings: {
      ...storedState.settings,
      ...findChangedSettings(initialState.settings, state.settings),
    },
    reminderChoices: [
      ...state.reminderChoices.map(remapProfileId),
      ...storedState.reminderChoices,
    ],
    dataLoss: storedState.dataLoss,
  };
}
