import type { KeyValueStorage } from '../../../shared/services';

export type StorageEvent =
  | 'readSucceeded'
  | 'readFailed'
  | 'writeStarted'
  | 'writeSucceeded'
  | 'writeFailed';

/** One process's access to `storage`. It records the reads and writes, and can keep them pending. */
export function createStorageProxy(storage: KeyValueStorage) {
  const events: StorageEvent[] = [];
  let stallPromise: Promise<void> | undefined;
  let resolveStall: (() => void) | undefined;
  let isDisconnected = false;

  async function runCall<Result>(
    kind: 'read' | 'write',
    call: () => Promise<Result>,
  ) {
    if (isDisconnected) {
      return new Promise<Result>(() => {});
    }
    if (kind === 'write') {
      events.push('writeStarted');
    }
    await stallPromise;
    try {
      const result = await call();
      events.push(`${kind}Succeeded`);
      return result;
    } catch (error) {
      events.push(`${kind}Failed`);
      throw error;
    }
  }

  return {
    events,
    storage: {
      ...storage,
      getMany: keys => runCall('read', () => storage.getMany(keys)),
      setMany: entries => runCall('write', () => storage.setMany(entries)),
    } satisfies KeyValueStorage,
    isStalled: () => stallPromise !== undefined,
    stall() {
      stallPromise ??= new Promise(resolve => {
        resolveStall = resolve;
      });
    },
    resume() {
      resolveStall?.();
      stallPromise = undefined;
    },
    /** Later calls never reach the storage. */
    disconnect() {
      isDisconnected = true;
    },
  };
}
