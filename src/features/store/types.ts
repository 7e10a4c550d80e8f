import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { DeviceLocale } from '../../shared/datetime';
import type {
  DataLoss,
  DoseEntry,
  Episode,
  Product,
  Profile,
  ReminderChoice,
  Settings,
  TemperatureEntry,
} from '../../shared/schemas';
import type { Clock, DeviceLocaleReader } from '../../shared/services';

export type Entry = DoseEntry | TemperatureEntry;

/** Entries by episode id, oldest first. An episode without entries may have no key. */
export type EntryGroups<E extends Entry> = Record<string, E[]>;

export type RecordsState = {
  /** In order of creation. */
  profiles: Profile[];
  episodesById: Record<string, Episode>;
  episodeIdsByProfileId: Record<string, string[]>;
  dosesByEpisodeId: EntryGroups<DoseEntry>;
  temperaturesByEpisodeId: EntryGroups<TemperatureEntry>;
};

export type DeviceState = {
  /** Truncated to the minute. */
  nowMs: number;
  locale: DeviceLocale;
};

export type StorageStatus = {
  /** `loaded` also follows a corruption, which `dataLoss` records. */
  readStatus: 'loading' | 'loaded' | 'readFailed' | 'newerVersion';
  /** When the app started without its stored records. `null` once they are loaded. */
  unreadSinceMs: number | null;
  /** Not `null` while a backup copy of corrupt documents exists. */
  dataLoss: DataLoss | null;
  /** True from a failed write until the next successful one. */
  hasUnsavedChanges: boolean;
};

export type RootState = {
  records: RecordsState;
  products: Product[];
  settings: Settings;
  reminderChoices: ReminderChoice[];
  device: DeviceState;
  storageStatus: StorageStatus;
  /** Incremented by each event that cancels the pending undos. */
  undoGeneration: number;
};

export type StoreServices = {
  clock: Clock;
  deviceLocale: DeviceLocaleReader;
  createId(): string;
};

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;

/** Reverts one change when dispatched. It runs at most once. */
export type Undo = AppThunk;
