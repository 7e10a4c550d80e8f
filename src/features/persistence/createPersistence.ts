import { createSerialQueue } from '../../shared/async';
import type { FileSystem } from '../../shared/services';
import { dataLossNoticeDismissed } from '../store';
import {
  createStorageSync,
  type StorageSyncOptions,
} from './createStorageSync';
import { findChangedDocuments } from './documents';

type Options = StorageSyncOptions & {
  fileSystem: Pick<FileSystem, 'deleteExportFiles'>;
  /** Calls `callback` once the frame that shows the latest change has been drawn. */
  scheduleAfterFrame(callback: () => void): void;
};

/** `load`, `flush` and `retry` never reject: they report a failure in the store's `storageStatus`. */
export type Persistence = {
  /** Loads the stored data into the store and starts writing its changes. */
  load(): Promise<void>;
  /** Writes unsaved changes now. Call it when the app goes to the background. */
  flush(): Promise<void>;
  /** "Try again": repeats a failed read, then a failed write. */
  retry(): Promise<void>;
  /** Removes the exported files and every key, then empties the store. If it rejects, the records are unchanged. */
  deleteAllData(): Promise<void>;
  /** The copies of corrupt documents, as a JSON object of their text by key; `null` if there are none. */
  readBackupCopy(): Promise<string | null>;
  /** Hides the `corrupt` notice, after a restart too. */
  dismissNotice(): void;
  /** Stops following the store. `load` resumes. */
  stop(): void;
};

export function createPersistence(options: Options): Persistence {
  const { store, fileSystem, scheduleAfterFrame } = options;
  const storageSync = createStorageSync(options);
  // Storage calls can overtake each other on Android.
  const enqueue = createSerialQueue();
  let observedState = store.getState();
  let isFlushScheduled = false;
  let unsubscribe: (() => void) | undefined;

  function flush(): Promise<void> {
    return enqueue(storageSync.synchronize);
  }

  /** Ignores changes to unstored state, so that neither a tick nor a write failure triggers a write. */
  function handleStoreChange(): void {
    const changedNames = findChangedDocuments(observedState, store.getState());
    observedState = store.getState();
    if (changedNames.length > 0 && !isFlushScheduled) {
      isFlushScheduled = true;
      scheduleAfterFrame(() => {
        isFlushScheduled = false;
        flush();
      });
    }
  }

  return {
    load() {
      unsubscribe ??= store.subscribe(handleStoreChange);
      return flush();
    },
    flush,
    retry: flush,
    deleteAllData() {
      return enqueue(async () => {
        await fileSystem.deleteExportFiles();
        await storageSync.clear();
      });
    },
    async readBackupCopy() {
      const entries = await enqueue(storageSync.readBackups);
      return Object.keys(entries).length > 0
        ? JSON.stringify(entries, null, 2)
        : null;
    },
    dismissNotice() {
      store.dispatch(dataLossNoticeDismissed());
    },
    stop() {
      unsubscribe?.();
      unsubscribe = undefined;
    },
  };
}
