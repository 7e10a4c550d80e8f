export type { Collections } from '../../shared/schemas';
export {
  allDataDeleted,
  backupImported,
  dataLossNoticeDismissed,
  settingsChanged,
  storageFoundCorrupt,
  storageFoundEmpty,
  storageLeftUnread,
  storageLoaded,
  storageWriteFailed,
  storageWriteSucceeded,
  type StoredState,
} from './actions';
export * from './createAppStore';
export * from './hooks';
export * from './merge';
export { buildRecordsState, flattenRecords } from './records/collections';
export {
  getEntriesBetween,
  getEntryTimeMs,
  isDose,
} from './records/entryTimes';
export * from './selectors/appSelectors';
export * from './selectors/doseSelectors';
export * from './selectors/recordSelectors';
export { createDefaultSettings } from './slices/settingsReducer';
export { refreshDevice } from './thunks/deviceThunks';
export type { DoseInput } from './thunks/doseFields';
export * from './thunks/doseThunks';
export * from './thunks/episodeThunks';
export * from './thunks/productThunks';
export {
  addProfile,
  confirmWeight,
  deleteProfile,
  type ProfileFields,
  updateProfile,
} from './thunks/profileThunks';
export * from './thunks/reminderThunks';
export * from './thunks/temperatureThunks';
export type {
  AppThunk,
  DeviceState,
  Entry,
  RecordsState,
  RootState,
  StorageStatus,
  Undo,
} from './types';
