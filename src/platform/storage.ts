import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '../shared/async';
import type { KeyValueStorage } from '../shared/services';

const DATABASE_NAME = 'feverDoseTracker';

/** In UTF-16 code units, so at most 750 kB of UTF-8. Android cannot read a row above 2 MB. */
export const MAX_CHUNK_LENGTH = 250_000;

/** Chunk 0 of a value is stored under its key, and chunk `n` under `<key>#chunk<n>`. */
const CHUNK_SEPARATOR = '#chunk';

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${CHUNK_SEPARATOR}${index}`;
}

function findChunkKeys(key: string, storedKeys: Set<string>): string[] {
  const chunkKeys: string[] = [];
  while (storedKeys.has(getChunkKey(key, chunkKeys.length))) {
    chunkKeys.push(getChunkKey(key, chunkKeys.length));
  }
  return chunkKeys;
}

/** Never splits a surrogate pair, since half a pair has no UTF-8 encoding. */
function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  do {
    const limitIndex = startIndex + MAX_CHUNK_LENGTH;
    const splitsPair = (value.codePointAt(limitIndex - 1) ?? 0) > 0xffff;
    const endIndex = splitsPair ? limitIndex - 1 : limitIndex;
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  } while (startIndex < value.length);
  return chunks;
}

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  // The library runs calls concurrently, and most methods here make two.
  const enqueue = createSerialQueue();

  async function getStoredKeys(): Promise<Set<string>> {
    return new Set(await database.getAllKeys());
  }

  async function readValues(
    keys: string[],
  ): Promise<Record<string, string | null>> {
    const storedKeys = await getStoredKeys();
    const values: Record<string, string | null> = {};
    for (const key of keys) {
      const chunkKeys = findChunkKeys(key, storedKeys);
      values[key] = chunkKeys.length === 0 ? null : await readChunks(chunkKeys);
    }
    return values;
  }

  async function readChunks(chunkKeys: string[]): Promise<string> {
    const chunksByKey = await database.getMany(chunkKeys);
    return chunkKeys.map(chunkKey => chunksByKey[chunkKey]).join('');
  }

  async function writeValues(entries: Record<string, string>): Promise<void> {
    const storedKeys = await getStoredKeys();
    const chunksByKey: Record<string, string> = {};
    for (const [key, value] of Object.entries(entries)) {
      // A transaction cannot both write and remove, so it empties the chunks that a shorter value leaves over.
      for (const chunkKey of findChunkKeys(key, storedKeys)) {
        chunksByKey[chunkKey] = '';
      }
      splitIntoChunks(value).forEach((chunk, index) => {
        chunksByKey[getChunkKey(key, index)] = chunk;
      });
    }
    await database.setMany(chunksByKey);
  }

  async function listKeys(): Promise<string[]> {
    const storedKeys = await database.getAllKeys();
    return storedKeys.filter(key => !key.includes(CHUNK_SEPARATOR));
  }

  return {
    getMany: keys => enqueue(() => readValues(keys)),
    setMany: entries => enqueue(() => writeValues(entries)),
    getAllKeys: () => enqueue(listKeys),
    clear: () => enqueue(() => database.clear()),
  };
}
