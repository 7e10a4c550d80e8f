/** Parsed JSON by document name. A missing document has no key. */
export type RawDocuments = Record<string, unknown>;

export type Migration = (documents: RawDocuments) => RawDocuments;

/** The migration at index `n` converts version `n + 1` to version `n + 2`. Append only. */
const MIGRATIONS: readonly Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function migrateDocuments(
  documents: RawDocuments,
  storedVersion: number,
  migrations: readonly Migration[] = MIGRATIONS,
): RawDocuments {
  return migrations
    .slice(storedVersion - 1)
    .reduce((result, migrate) => migrate(result), documents);
}
