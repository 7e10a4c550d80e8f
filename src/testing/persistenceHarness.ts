import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createPersistence } from '../features/persistence';
import { createStoreHarness } from './storeHarness';

/** One launch of the app on `storage`. Call it again with the same storage for a restart. */
export async function launchWithStorage(
  storage = createMemoryStorage(),
  hourCount = 10,
) {
  const harness = createStoreHarness();
  harness.setHour(hourCount);
  const frameCallbacks: (() => void)[] = [];
  const fileSystem = { deleteExportFiles: jest.fn(async () => {}) };
  const persistence = createPersistence({
    store: harness.store,
    storage,
    clock: harness.clock,
    fileSystem,
    scheduleAfterFrame: callback => frameCallbacks.push(callback),
  });

  /** Runs the scheduled callbacks and waits for the storage calls that are not blocked. */
  async function renderFrame() {
    frameCallbacks.splice(0).forEach(callback => callback());
    await new Promise(resolve => setImmediate(resolve));
  }

  await persistence.load();
  await renderFrame();
  return { ...harness, storage, fileSystem, persistence, renderFrame };
}

/** Serializes each value of `documents`, valid or not, as storage holds it. */
export function createStoredValues(documents: object) {
  return Object.fromEntries(
    Object.entries(documents).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
}
