import { z } from 'zod';

import { toTimestamp } from '../../shared/datetime';
import {
  type Collections,
  collectionsSchema,
  nameSchema,
  timestampSchema,
} from '../../shared/schemas';
import { migrateDocuments, SCHEMA_VERSION } from '../persistence';
import type { DeviceState } from '../store';
import {
  type CollectionName,
  createFileError,
  createIssueError,
} from './backupError';
import { type Backup, BACKUP_FORMAT } from './backupFile';
import { checkCollections } from './checkCollections';

const formatSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.int().positive();
const namedRecordSchema = z.object({ name: nameSchema });
const offsetTimeSchema = z.iso.datetime({ offset: true });

/** A JSON tool may rewrite a time with another offset or precision. Other values are returned unchanged. */
function normalizeTimestamp(value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const time = offsetTimeSchema.safeParse(value.replace(' ', 'T')).data;
  return time ? toTimestamp(Date.parse(time)) : value;
}

/** The name of every timestamp field ends in `At`. */
function normalizeTimestamps(record: unknown): unknown {
  return Object.fromEntries(
    Object.entries(record ?? {}).map(([key, value]) => [
      key,
      key.endsWith('At') ? normalizeTimestamp(value) : value,
    ]),
  );
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw createFileError('empty');
  }
  try {
    return JSON.parse(json);
  } catch {
    const isBackup = json.includes(BACKUP_FORMAT);
    throw createFileError(isBackup ? 'truncated' : 'notBackup');
  }
}

/** Stops at the first invalid record, where parsing the whole array would collect every issue. */
function parseCollection<Name extends CollectionName>(
  documents: Record<string, unknown>,
  collectionName: Name,
): Collections[Name] {
  const records = documents[collectionName];
  if (!Array.isArray(records)) {
    throw createFileError('incomplete');
  }
  const schema = collectionsSchema.shape[collectionName].element;
  return records.map((record, index) => {
    const parsed = schema.safeParse(record);
    const result = parsed.success
      ? parsed
      : schema.safeParse(normalizeTimestamps(record), { reportInput: true });
    if (!result.success) {
      const name = namedRecordSchema.safeParse(record).data?.name;
      const location = { collectionName, index, name };
      throw createIssueError(result.error.issues[0]!, location);
    }
    return result.data;
  }) as Collections[Name];
}

/** Throws a `BackupError` unless `text` is a backup that is safe to merge on `device`. */
export function parseBackup(text: string, device: DeviceState): Backup {
  const file = formatSchema.safeParse(parseJson(text)).data;
  if (!file) {
    throw createFileError('notBackup');
  }
  const version = versionSchema.safeParse(file.version).data;
  if (version !== undefined && version > SCHEMA_VERSION) {
    throw createFileError('newerVersion');
  }
  const exportedAt = timestampSchema.safeParse(
    normalizeTimestamp(file.exportedAt),
  ).data;
  if (version === undefined || exportedAt === undefined) {
    throw createFileError('incomplete');
  }

  const documents = migrateDocuments(file, version);
  const collections = {
    profiles: parseCollection(documents, 'profiles'),
    episodes: parseCollection(documents, 'episodes'),
    doses: parseCollection(documents, 'doses'),
    temperatures: parseCollection(documents, 'temperatures'),
    products: parseCollection(documents, 'products'),
  };
  checkCollections(collections, device);
  return { ...collections, exportedAt };
}
