import type { KeyValueStorage } from '../../src/shared/services';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

export const STORAGE_ITEM_KEY = 'feverDoseTracker';

/** Keeps all values in one `localStorage` item, so that `setMany` stays atomic. */
export function createBrowserStorage(): MemoryStorage {
  const storage = createMemoryStorage(
    JSON.parse(localStorage.getItem(STORAGE_ITEM_KEY) ?? '{}'),
  );

  function saveValues(): void {
    localStorage.setItem(
      STORAGE_ITEM_KEY,
      JSON.stringify(Object.fromEntries(storage.values)),
    );
  }

  const writeMethods: Pick<KeyValueStorage, 'setMany' | 'clear'> = {
    setMany: entries => storage.setMany(entries).then(saveValues),
    clear: () => storage.clear().then(saveValues),
  };
  return { ...storage, ...writeMethods };
}
