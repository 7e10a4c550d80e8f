import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createStorage, MAX_CHUNK_LENGTH } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const LONG_VALUE = Array.from({ length: 12 }, (_, index) =>
  index.toString(16).repeat(MAX_CHUNK_LENGTH - 1),
).join('');

let database;
let storage;

beforeEach(() => {
  database = createMemoryStorage();
  createAsyncStorage.mockReturnValue(database);
  storage = createStorage();
});

async function readValue(key) {
  return (await storage.getMany([key]))[key];
}

test('tells an empty value from a missing key', async () => {
  await storage.setMany({ empty: '' });

  expect(await storage.getMany(['empty', 'missing'])).toEqual({
    empty: '',
    missing: null,
  });
});

test('reads a long value after a restart', async () => {
  await storage.setMany({ doses: LONG_VALUE });
  storage = createStorage();

  expect((await readValue('doses')) === LONG_VALUE).toBe(true);
});

test('keeps every row below 2 MB', async () => {
  await storage.setMany({ doses: '熱'.repeat(1_000_000) });

  const rowSizes = [...database.values.values()].map(row =>
    Buffer.byteLength(row),
  );
  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
});

test('keeps a surrogate pair at a chunk boundary in one row', async () => {
  await storage.setMany({ doses: `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🤒b` });

  expect([...database.values.values()][1]).toBe('🤒b');
});

test('leaves no earlier text after a shorter rewrite', async () => {
  await storage.setMany({ doses: LONG_VALUE });
  await storage.setMany({ doses: 'short' });

  expect(await readValue('doses')).toBe('short');
  expect([...database.values.values()].join('')).toBe('short');
});

test('writes new and leftover chunks of all entries in one transaction', async () => {
  await storage.setMany({ doses: LONG_VALUE });
  const setMany = jest.spyOn(database, 'setMany');

  await storage.setMany({ doses: 'short', temperatures: LONG_VALUE });

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('lists a long value under one key', async () => {
  await storage.setMany({ doses: LONG_VALUE });

  expect(await storage.getAllKeys()).toEqual(['doses']);
});

test('applies concurrent calls in call order', async () => {
  await Promise.all([storage.setMany({ doses: LONG_VALUE }), storage.clear()]);

  expect(database.values.size).toBe(0);
});

test('rejects a failed read', async () => {
  database.faults.failsReads = true;

  await expect(storage.getMany(['doses'])).rejects.toThrow('failsReads');
});

test('rejects a failed write and still reads the earlier value', async () => {
  await storage.setMany({ doses: 'earlier' });
  database.faults.failsWrites = true;

  await expect(storage.setMany({ doses: LONG_VALUE })).rejects.toThrow(
    'failsWrites',
  );
  expect(await readValue('doses')).toBe('earlier');
});
