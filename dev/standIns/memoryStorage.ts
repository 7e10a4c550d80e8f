import type { KeyValueStorage } from '../../src/shared/services';

export type StorageFaults = { failsReads: boolean; failsWrites: boolean };

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  faults: StorageFaults;
};

/** A `Map` behind the storage interface. Set `faults` to make calls reject. */
export function createMemoryStorage(
  initialValues: Record<string, string> = {},
): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const faults = { failsReads: false, failsWrites: false };

  function throwIfFaulty(fault: keyof StorageFaults): void {
    if (faults[fault]) {
      throw new Error(`Storage call rejected: ${fault} is true.`);
    }
  }

  return {
    values,
    faults,
    async getMany(keys) {
      throwIfFaulty('failsReads');
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async getAllKeys() {
      throwIfFaulty('failsReads');
      return [...values.keys()];
    },
    async setMany(entries) {
      throwIfFaulty('failsWrites');
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async clear() {
      throwIfFaulty('failsWrites');
      values.clear();
    },
  };
}
