import { DAY_MS } from '../../../shared/datetime';
import type { Phone } from '../createPhone';
import type { StorageEvent } from '../device/createStorageProxy';
import type { ModelData } from '../types';
import { createEmptyData } from './data';
import { mergeIntoModel } from './merge';

export function createStorageModel() {
  return {
    condition: 'empty' as 'empty' | 'valid' | 'corrupt' | 'newerVersion',
    /** The data of the last write that succeeded. */
    savedData: createEmptyData(),
    /** The data of the write in progress. */
    pendingData: null as ModelData | null,
    /** The stored values at each corruption, all of which must be kept. */
    corruptSnapshots: [] as Record<string, string>[],
  };
}

export function areEarlierDosesUnknown(phone: Phone): boolean {
  const sinceMs = phone.data.dataLoss?.detectedAtMs ?? phone.unreadSinceMs;
  return sinceMs !== null && phone.getMinuteMs() < sinceMs + DAY_MS;
}

/** What the user entered while the storage was unread is added to what it holds. */
function loadSavedData(phone: Phone): void {
  const unsaved = phone.data;
  const { savedData } = phone.storageModel;
  const defaults = createEmptyData().settings;
  const changedSettings = Object.entries(unsaved.settings).filter(
    ([key, value]) => value !== defaults[key],
  );
  phone.data = {
    ...savedData,
    settings: { ...savedData.settings, ...Object.fromEntries(changedSettings) },
  };
  if (unsaved.profiles.length > 0 || unsaved.products.length > 0) {
    phone.data.products = [
      ...savedData.products,
      ...unsaved.products.filter(({ isImported }) => !isImported),
    ];
    const localIds = mergeIntoModel(phone, unsaved, () => true);
    phone.data.reminderChoices = [
      ...unsaved.reminderChoices.map(choice => ({
        ...choice,
        profileId: localIds[choice.profileId],
      })),
      ...savedData.reminderChoices,
    ];
    phone.countEvent('unsaved records merged on recovery');
  }
  phone.cancelUndos();
}

function handleRead(phone: Phone): void {
  const { condition } = phone.storageModel;
  phone.countEvent(`read found storage ${condition}`);
  if (condition === 'newerVersion') {
    return;
  }
  phone.unreadSinceMs = null;
  if (condition === 'valid') {
    loadSavedData(phone);
  } else if (condition === 'corrupt') {
    phone.data.dataLoss = {
      detectedAtMs: phone.getNowMs(),
      isNoticeDismissed: false,
    };
  }
}

/** How each call that the app makes on the storage changes the model. */
export const STORAGE_EVENT_HANDLERS: Record<
  StorageEvent,
  (phone: Phone) => void
> = {
  readSucceeded: handleRead,
  readFailed: phone => phone.countEvent('read failed'),
  writeStarted(phone) {
    if (phone.unreadSinceMs !== null) {
      throw new Error('The app wrote to a storage that it has not read.');
    }
    phone.storageModel.pendingData = { ...phone.data };
  },
  writeSucceeded({ storageModel, countEvent }) {
    storageModel.condition = 'valid';
    storageModel.savedData = storageModel.pendingData;
    storageModel.pendingData = null;
    countEvent('write succeeded');
  },
  writeFailed({ storageModel, countEvent }) {
    storageModel.pendingData = null;
    countEvent('write failed');
  },
};
