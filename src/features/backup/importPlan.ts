import type { Collections } from '../../shared/schemas';
import {
  type CollectionsIndex,
  flattenRecords,
  indexCollections,
  matchProfiles,
  mergeCollections,
  type MergedState,
  mergeProfile,
  type ProfilePair,
  type RootState,
  selectCollections,
} from '../store';
import { type ImportSummary, summarizeImport } from './importSummary';
import { findChangedFields } from './personChanges';

export type MatchAnswer = ProfilePair & { isSamePerson: boolean };

export type ImportPlan =
  | { status: 'needsAnswer'; pair: ProfilePair }
  | { status: 'ready'; merged: MergedState; summary: ImportSummary };

/** Removes the other phone's choice of bottle, which must not set a volume on this one. */
function markAsImported(backup: Collections): Collections {
  return {
    ...backup,
    profiles: backup.profiles.map(profile => ({
      ...profile,
      preselectedProductIds: { paracetamol: null, ibuprofen: null },
    })),
    products: backup.products.map(product => ({
      ...product,
      isImported: true,
    })),
  };
}

/** Stores each confirmed match in the local profile, so that no later import asks again. */
function addAliasIds(
  collections: Collections,
  answers: MatchAnswer[],
): Collections {
  const profiles = collections.profiles.map(profile => {
    const match = answers.find(
      ({ local, isSamePerson }) => isSamePerson && local.id === profile.id,
    );
    return match
      ? {
          ...profile,
          aliasIds: [...(profile.aliasIds ?? []), match.incoming.id],
        }
      : profile;
  });
  return { ...collections, profiles };
}

/** A match that brings no entry may leave no trace, so without this rule every import would ask again. */
function isMatchWithoutEffect(
  file: CollectionsIndex,
  { local, incoming }: ProfilePair,
): boolean {
  return (
    findChangedFields(local, mergeProfile(local, incoming)).length === 0 &&
    !file.episodes.some(
      ({ id, profileId }) =>
        profileId === incoming.id && file.entriesByEpisodeId.has(id),
    )
  );
}

/** Returns the next question about a person, or else the state after the import. Changes nothing. */
export function planImport(
  state: RootState,
  backup: Collections,
  answers: MatchAnswer[],
): ImportPlan {
  const before = indexCollections(
    addAliasIds(selectCollections(state), answers),
  );
  const file = indexCollections(markAsImported(backup));
  const { localIdsByIncomingId, openPair } = matchProfiles(
    before,
    file,
    pair =>
      answers.find(
        ({ local, incoming }) =>
          local.id === pair.local.id && incoming.id === pair.incoming.id,
      )?.isSamePerson ??
      (isMatchWithoutEffect(file, pair) || undefined),
  );
  if (openPair) {
    return { status: 'needsAnswer', pair: openPair };
  }
  const merged = mergeCollections(before, file, localIdsByIncomingId);
  const after = indexCollections(
    flattenRecords(merged.records, merged.products),
  );
  const summary = summarizeImport(before, after, state.device);
  return { status: 'ready', merged, summary };
}
