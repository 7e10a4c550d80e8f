import { createPersistence } from '../../../features/persistence';
import { createReconciler } from '../../../features/reminders';
import { createAppStore } from '../../../features/store';
import type { Services } from '../../../shared/services';
import { createStorageProxy } from './createStorageProxy';

type Options = Pick<
  Services,
  'storage' | 'clock' | 'deviceLocale' | 'reminderScheduler'
> & { createId(): string };

/** One process of the app without its screens, wired as src/app wires it. */
export function launchApp({
  storage,
  clock,
  deviceLocale,
  reminderScheduler,
  createId,
}: Options) {
  const frameCallbacks: (() => void)[] = [];
  const scheduleAfterFrame = (callback: () => void) =>
    frameCallbacks.push(callback);
  const storageProxy = createStorageProxy(storage);
  const store = createAppStore({ clock, deviceLocale, createId });
  const persistence = createPersistence({
    store,
    clock,
    storage: storageProxy.storage,
    fileSystem: { deleteExportFiles: async () => {} },
    scheduleAfterFrame,
  });
  const reconciler = createReconciler({
    store,
    clock,
    reminderScheduler,
    scheduleAfterFrame,
    onPermissionRead() {},
  });

  persistence.load();
  reconciler.reconcile();
  reconciler.subscribeToStore();

  /** Draws frames until none is requested and every storage call that is not stalled has settled. */
  async function waitUntilIdle(): Promise<void> {
    do {
      frameCallbacks.splice(0).forEach(callback => callback());
      await new Promise(resolve => setImmediate(resolve));
    } while (frameCallbacks.length > 0);
  }

  return { store, persistence, reconciler, storageProxy, waitUntilIdle };
}
