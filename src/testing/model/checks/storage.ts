import { isDeepStrictEqual } from 'node:util';

import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { readStorage } from '../../../features/persistence/readStorage';
import { selectStorageNotice } from '../../../features/store';
import { toModelData } from '../actualData';
import type { Phone } from '../createPhone';
import { createEmptyData } from '../expected/data';
import { expectEqual, expectSameData } from './records';

export function hasUnsavedData({
  data,
  storageModel,
  unreadSinceMs,
}: Phone): boolean {
  const isLoaded = unreadSinceMs === null && storageModel.condition === 'valid';
  return !isDeepStrictEqual(
    data,
    isLoaded ? storageModel.savedData : createEmptyData(),
  );
}

/** Call it after a change or a flush: a storage without a fault must now be read and hold everything. */
export function checkChangesSaved(phone: Phone): void {
  const { failsReads, failsWrites } = phone.storage.faults;
  const isFaulty =
    failsReads ||
    failsWrites ||
    phone.app.storageProxy.isStalled() ||
    phone.storageModel.condition === 'newerVersion';
  if (!isFaulty) {
    expectEqual(
      {
        isUnread: phone.unreadSinceMs !== null,
        hasUnsavedData: hasUnsavedData(phone),
      },
      { isUnread: false, hasUnsavedData: false },
    );
  }
}

/** The user is told whenever a restart would lose something. */
export function checkStorageNotice(phone: Phone): void {
  const isWriteOverdue =
    hasUnsavedData(phone) && !phone.app.storageProxy.isStalled();
  if (phone.unreadSinceMs !== null || isWriteOverdue) {
    expect(selectStorageNotice(phone.app.store.getState())).not.toBeNull();
  }
}

/** The inputs of `checkSavedData`, which is slow and need not run again while they are equal. */
export function createStorageSnapshot({ storage, storageModel }: Phone) {
  const { condition, savedData } = storageModel;
  return { values: new Map(storage.values), condition, savedData };
}

/** A restart at this moment would load the data of the last write that succeeded. */
export async function checkSavedData({
  storage,
  storageModel,
}: Phone): Promise<void> {
  const result = await readStorage(
    createMemoryStorage(Object.fromEntries(storage.values)),
  );
  expectEqual(result.status, storageModel.condition);
  if (result.status === 'valid') {
    expectSameData(toModelData(result.storedState), storageModel.savedData);
  }
}

/** The documents of each corruption are still under their own keys, or under the keys of its backup. */
export function checkCorruptCopies({ storage, storageModel }: Phone): void {
  const { corruptSnapshots, condition } = storageModel;
  corruptSnapshots.forEach((snapshot, index) => {
    const isCopied =
      condition !== 'corrupt' || index < corruptSnapshots.length - 1;
    const prefix = isCopied ? `backup.${index + 1}.` : '';
    const storedValues = Object.keys(snapshot).map(key => [
      key,
      storage.values.get(prefix + key),
    ]);
    expectEqual(Object.fromEntries(storedValues), snapshot);
  });
}
