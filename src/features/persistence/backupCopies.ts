import type { KeyValueStorage } from '../../shared/services';

const BACKUP_KEY_PATTERN = /^backup\.(\d+)\./;

export function dropMissingValues(
  values: Record<string, string | null>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).filter(
      (entry): entry is [string, string] => entry[1] !== null,
    ),
  );
}

/** Maps `values` to the keys `backup.<n>.<key>`, where `n` is above that of every stored backup. */
export async function createBackupEntries(
  storage: KeyValueStorage,
  values: Record<string, string>,
): Promise<Record<string, string>> {
  const usedNumbers = (await storage.getAllKeys()).map(key =>
    Number(BACKUP_KEY_PATTERN.exec(key)?.[1] ?? 0),
  );
  const backupNumber = Math.max(0, ...usedNumbers) + 1;
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      `backup.${backupNumber}.${key}`,
      value,
    ]),
  );
}

export async function readBackupEntries(
  storage: KeyValueStorage,
): Promise<Record<string, string>> {
  const keys = (await storage.getAllKeys()).filter(key =>
    BACKUP_KEY_PATTERN.test(key),
  );
  return dropMissingValues(await storage.getMany(keys));
}
