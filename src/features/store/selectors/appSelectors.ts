import {
  DAY_MS,
  type DeviceLocale,
  getLocalDate,
} from '../../../shared/datetime';
import type { Product, Settings } from '../../../shared/schemas';
import type { RootState, StorageStatus } from '../types';
import { createStableSelector } from './memoization';

export type StorageNotice =
  'newerVersion' | 'readFailed' | 'corrupt' | 'notSaved';

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectProducts = (state: RootState): Product[] => state.products;
export const selectNowMs = (state: RootState): number => state.device.nowMs;
export const selectDeviceLocale = (state: RootState): DeviceLocale =>
  state.device.locale;
export const selectUndoGeneration = (state: RootState): number =>
  state.undoGeneration;
export const selectStorageStatus = (state: RootState): StorageStatus =>
  state.storageStatus;

export const selectLocalDate = createStableSelector(
  [selectNowMs, selectDeviceLocale],
  (nowMs, locale) => getLocalDate(nowMs, locale.timeZone),
);

/** The first notice that applies. Only `corrupt` can be dismissed; the others last as long as their cause. */
export function selectStorageNotice(state: RootState): StorageNotice | null {
  const { readStatus, dataLoss, hasUnsavedChanges } = state.storageStatus;
  if (readStatus === 'newerVersion' || readStatus === 'readFailed') {
    return readStatus;
  }
  if (dataLoss && !dataLoss.isNoticeDismissed) {
    return 'corrupt';
  }
  return hasUnsavedChanges ? 'notSaved' : null;
}

/** True for 24 h after the app started without its stored records, or until they are loaded. */
export function selectAreEarlierDosesUnknown(state: RootState): boolean {
  const { unreadSinceMs, dataLoss } = state.storageStatus;
  const sinceMs = dataLoss ? Date.parse(dataLoss.detectedAt) : unreadSinceMs;
  return sinceMs !== null && selectNowMs(state) < sinceMs + DAY_MS;
}
