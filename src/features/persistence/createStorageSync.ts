import { toTimestamp } from '../../shared/datetime';
import type { Clock, KeyValueStorage } from '../../shared/services';
import {
  allDataDeleted,
  type AppStore,
  selectStorageStatus,
  storageFoundCorrupt,
  storageFoundEmpty,
  storageLeftUnread,
  storageLoaded,
  storageWriteFailed,
  storageWriteSucceeded,
  type StorageStatus,
  type StoredState,
} from '../store';
import { readBackupEntries } from './backupCopies';
import {
  DOCUMENT_NAMES,
  findChangedDocuments,
  getDocuments,
  serializeDocuments,
} from './documents';
import { readStorage } from './readStorage';
import { addUnsavedChanges } from './recovery';

export type StorageSyncOptions = {
  store: AppStore;
  storage: KeyValueStorage;
  clock: Clock;
};

/** The caller must not start an operation before the previous one has settled. */
type StorageSync = {
  /** Reads the storage if it is still unread, then writes what changed. Failures go to the store. */
  synchronize(): Promise<void>;
  clear(): Promise<void>;
  readBackups(): Promise<Record<string, string>>;
};

export function createStorageSync({
  store,
  storage,
  clock,
}: StorageSyncOptions): StorageSync {
  /** The state that was last read or written; until then, the initial state. */
  let savedState = store.getState();
  /** Whether storage holds every document of `savedState`, so that a write may omit unchanged ones. */
  let isStorageComplete = false;
  /** Copies of corrupt documents. They go into the same atomic batch that replaces the originals. */
  let unwrittenBackupEntries: Record<string, string> = {};

  function getReadStatus(): StorageStatus['readStatus'] {
    return selectStorageStatus(store.getState()).readStatus;
  }

  function hasChanges(): boolean {
    return findChangedDocuments(savedState, store.getState()).length > 0;
  }

  function applyStoredState(
    storedState: StoredState,
    isConverted: boolean,
  ): void {
    if (hasChanges()) {
      store.dispatch(
        storageLoaded(
          addUnsavedChanges(storedState, savedState, store.getState()),
        ),
      );
    } else {
      store.dispatch(storageLoaded(storedState));
      savedState = store.getState();
      isStorageComplete = !isConverted;
    }
  }

  async function readDocuments(): Promise<void> {
    const result = await readStorage(storage);
    const nowMs = clock.getNowMs();
    switch (result.status) {
      case 'valid':
        applyStoredState(result.storedState, result.isConverted);
        break;
      case 'empty':
        store.dispatch(storageFoundEmpty());
        break;
      case 'corrupt':
        unwrittenBackupEntries = result.backupEntries;
        store.dispatch(storageFoundCorrupt({ detectedAt: toTimestamp(nowMs) }));
        break;
      default:
        store.dispatch(storageLeftUnread({ reason: result.status, nowMs }));
    }
  }

  async function writeDocuments(): Promise<void> {
    const state = store.getState();
    const names = isStorageComplete
      ? findChangedDocuments(savedState, state)
      : DOCUMENT_NAMES;
    try {
      await storage.setMany({
        ...unwrittenBackupEntries,
        ...serializeDocuments(getDocuments(state), names),
      });
    } catch {
      store.dispatch(storageWriteFailed());
      return;
    }
    savedState = state;
    isStorageComplete = true;
    unwrittenBackupEntries = {};
    store.dispatch(storageWriteSucceeded());
  }

  return {
    async synchronize() {
      if (getReadStatus() === 'loading' || getReadStatus() === 'readFailed') {
        await readDocuments();
      }
      if (!hasChanges()) {
        return;
      }
      if (getReadStatus() === 'loaded') {
        await writeDocuments();
      } else {
        store.dispatch(storageWriteFailed());
      }
    },

    async clear() {
      await storage.clear();
      isStorageComplete = false;
      unwrittenBackupEntries = {};
      store.dispatch(allDataDeleted());
      savedState = store.getState();
    },

    async readBackups() {
      return {
        ...(await readBackupEntries(storage)),
        ...unwrittenBackupEntries,
      };
    },
  };
}
