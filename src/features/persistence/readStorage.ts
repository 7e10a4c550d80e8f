import { z } from 'zod';

import type { KeyValueStorage } from '../../shared/services';
import { buildRecordsState, type StoredState } from '../store';
import { createBackupEntries, dropMissingValues } from './backupCopies';
import { documentsSchema, STORAGE_KEYS, VERSION_KEY } from './documents';
import { migrateDocuments, SCHEMA_VERSION } from './migrations';

type ParsedStorage =
  | { status: 'newerVersion' }
  | {
      status: 'valid';
      storedState: StoredState;
      /** The documents were migrated or repaired, so they are consistent only if written together. */
      isConverted: boolean;
    };

export type ReadResult =
  | ParsedStorage
  | { status: 'empty' }
  | { status: 'readFailed' }
  | { status: 'corrupt'; backupEntries: Record<string, string> };

const versionSchema = z.coerce.number().int().positive();

/** Throws if the version or a document is missing or invalid, or a reference between records is broken. */
function parseValues(values: Record<string, string>): ParsedStorage {
  const { [VERSION_KEY]: versionText, ...documentTexts } = values;
  const version = versionSchema.parse(versionText);
  if (version > SCHEMA_VERSION) {
    return { status: 'newerVersion' };
  }
  const rawDocuments = Object.fromEntries(
    Object.entries(documentTexts).map(([name, text]) => [
      name,
      JSON.parse(text),
    ]),
  );
  const documents = documentsSchema.parse(
    migrateDocuments(rawDocuments, version),
  );
  const { products, settings, reminderChoices, dataLoss } = documents;
  // The stored flags were current when they were written.
  const records = buildRecordsState(documents, []);
  const hasMergedEpisodes =
    Object.keys(records.episodesById).length < documents.episodes.length;
  return {
    status: 'valid',
    storedState: { records, products, settings, reminderChoices, dataLoss },
    isConverted: version < SCHEMA_VERSION || hasMergedEpisodes,
  };
}

async function classifyValues(
  storage: KeyValueStorage,
  values: Record<string, string>,
): Promise<ReadResult> {
  if (Object.keys(values).length === 0) {
    return { status: 'empty' };
  }
  try {
    return parseValues(values);
  } catch {
    const backupEntries = await createBackupEntries(storage, values);
    return { status: 'corrupt', backupEntries };
  }
}

/** Never writes and never rejects. */
export async function readStorage(
  storage: KeyValueStorage,
): Promise<ReadResult> {
  try {
    const values = dropMissingValues(await storage.getMany(STORAGE_KEYS));
    return await classifyValues(storage, values);
  } catch {
    return { status: 'readFailed' };
  }
}
