import { SCHEMA_VERSION } from '../../../features/persistence';
import {
  DOCUMENT_NAMES,
  VERSION_KEY,
} from '../../../features/persistence/documents';
import { checkChangesSaved, hasUnsavedData } from '../checks/storage';
import type { Phone } from '../createPhone';
import type { Command } from '../types';
import { logDose } from './doses';

/** Each returns the damaged text of a document, or `undefined` to remove it. */
const CORRUPTIONS = [
  (text: string) => text.slice(0, -1),
  () => '[{"id":1}]',
  () => '',
  () => undefined,
];

/** A launch after one that found a newer version stands for the update of the app. */
async function relaunchApp(phone: Phone): Promise<boolean> {
  if (phone.storageModel.condition === 'newerVersion') {
    phone.storage.values.set(VERSION_KEY, String(SCHEMA_VERSION));
    phone.storageModel.condition = 'valid';
  }
  await phone.launch();
  return true;
}

export const restart: Command = ({ phone }) => relaunchApp(phone);

export const restartWithFailingReads: Command = ({ phone }) => {
  phone.storage.faults.failsReads = true;
  return relaunchApp(phone);
};

/** The process ends before the frame that would start the write. */
export const restartBeforeWrite: Command = context =>
  logDose(context) && relaunchApp(context.phone);

/** The process ends during a write, which the storage then either completes or drops. */
export const restartDuringWrite: Command = async context => {
  const { phone, random } = context;
  const { storageProxy } = phone.app;
  storageProxy.stall();
  logDose(context);
  await phone.waitUntilIdle();
  const hasPendingWrite = phone.storageModel.pendingData !== null;
  storageProxy.disconnect();
  if (hasPendingWrite && random.pickBoolean()) {
    storageProxy.resume();
    await phone.waitUntilIdle();
  }
  await relaunchApp(phone);
  return hasPendingWrite;
};

export const restartWithCorruptDocument: Command = ({ phone, random }) => {
  const { storage, storageModel } = phone;
  if (storageModel.condition !== 'valid') {
    return false;
  }
  const name = random.pickItem(DOCUMENT_NAMES);
  const text = random.pickItem(CORRUPTIONS)(storage.values.get(name));
  if (text === undefined) {
    storage.values.delete(name);
  } else {
    storage.values.set(name, text);
  }
  storageModel.condition = 'corrupt';
  storageModel.corruptSnapshots.push(
    Object.fromEntries(
      [...storage.values].filter(([key]) => !key.startsWith('backup.')),
    ),
  );
  return relaunchApp(phone);
};

export const restartWithNewerVersion: Command = async ({ phone }) => {
  if (phone.storageModel.condition !== 'valid') {
    return false;
  }
  phone.storage.values.set(VERSION_KEY, String(SCHEMA_VERSION + 1));
  phone.storageModel.condition = 'newerVersion';
  await phone.launch();
  return true;
};

export const failWrites: Command = ({ phone }) => {
  const wasWorking = !phone.storage.faults.failsWrites;
  phone.storage.faults.failsWrites = true;
  return wasWorking;
};

/** The next read or write stays pending while further steps run. */
export const stallStorage: Command = ({ phone }) => {
  const wasRunning = !phone.app.storageProxy.isStalled();
  phone.app.storageProxy.stall();
  return wasRunning;
};

export const repairStorage: Command = ({ phone }) => {
  const { faults } = phone.storage;
  const wasFaulty =
    faults.failsReads ||
    faults.failsWrites ||
    phone.app.storageProxy.isStalled();
  Object.assign(faults, { failsReads: false, failsWrites: false });
  phone.app.storageProxy.resume();
  return wasFaulty;
};

function createFlushCommand(flush: (app: Phone['app']) => void): Command {
  return async ({ phone }) => {
    const hadWork = phone.unreadSinceMs !== null || hasUnsavedData(phone);
    flush(phone.app);
    await phone.waitUntilIdle();
    checkChangesSaved(phone);
    return hadWork;
  };
}

export const tryAgain = createFlushCommand(app => app.persistence.retry());

export const enterBackground = createFlushCommand(app => {
  app.persistence.flush();
  app.reconciler.reconcile();
});
