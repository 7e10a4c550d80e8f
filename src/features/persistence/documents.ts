import { z } from 'zod';

import {
  collectionsSchema,
  dataLossSchema,
  reminderChoiceSchema,
  settingsSchema,
} from '../../shared/schemas';
import { flattenRecords, type RootState } from '../store';
import { SCHEMA_VERSION } from './migrations';

export const documentsSchema = collectionsSchema.extend({
  settings: settingsSchema,
  reminderChoices: z.array(reminderChoiceSchema),
  dataLoss: dataLossSchema.nullable(),
});
export type Documents = z.infer<typeof documentsSchema>;
export type DocumentName = keyof Documents;

/** Each document is stored under its name. */
export const DOCUMENT_NAMES = documentsSchema.keyof().options;
export const VERSION_KEY = 'schemaVersion';
export const STORAGE_KEYS = [VERSION_KEY, ...DOCUMENT_NAMES];

/** The part of the state that each document is made from. */
const SOURCE_SELECTORS: Record<DocumentName, (state: RootState) => unknown> = {
  profiles: state => state.records.profiles,
  episodes: state => state.records.episodesById,
  doses: state => state.records.dosesByEpisodeId,
  temperatures: state => state.records.temperaturesByEpisodeId,
  products: state => state.products,
  settings: state => state.settings,
  reminderChoices: state => state.reminderChoices,
  dataLoss: state => state.storageStatus.dataLoss,
};

export function findChangedDocuments(
  previousState: RootState,
  state: RootState,
): DocumentName[] {
  return DOCUMENT_NAMES.filter(
    name =>
      SOURCE_SELECTORS[name](previousState) !== SOURCE_SELECTORS[name](state),
  );
}

export function getDocuments(state: RootState): Documents {
  return {
    ...flattenRecords(state.records, state.products),
    settings: state.settings,
    reminderChoices: state.reminderChoices,
    dataLoss: state.storageStatus.dataLoss,
  };
}

/** Returns the storage entries of the named documents (by default all) and of the schema version. */
export function serializeDocuments(
  documents: Documents,
  names: readonly DocumentName[] = DOCUMENT_NAMES,
): Record<string, string> {
  return Object.fromEntries([
    [VERSION_KEY, String(SCHEMA_VERSION)],
    ...names.map(name => [name, JSON.stringify(documents[name])]),
  ]);
}
