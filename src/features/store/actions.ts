import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type {
  DoseEntry,
  Drug,
  Episode,
  Product,
  Profile,
  ReminderChoice,
  Settings,
  TemperatureEntry,
} from '../../shared/schemas';
import type { DeviceState, Entry, RootState } from './types';

export type EpisodeBounds = Partial<Pick<Episode, 'startedAt' | 'endedAt'>>;

/** A log has only `next`, a deletion only `previous`, and an edit both. */
export type EntryChange<E extends Entry> = {
  previous?: E;
  next?: E;
  /** A new or restored episode that `next` belongs to. */
  startedEpisode?: Episode;
  /** An episode to remove if the change leaves it without entries and note. */
  discardedEpisodeId?: string;
  /** The start or end that the episode of `previous` gets back, as far as its entries allow. */
  restoredBounds?: EpisodeBounds;
};

export type Preselection = {
  profileId: string;
  drug: Drug;
  productId: string | null;
};

/** The effects of a dose change on the products. */
export type ProductChange = {
  savedProduct?: Product;
  deletedProductId?: string;
  preselections?: Preselection[];
};

export type DoseChange = EntryChange<DoseEntry> & ProductChange;
export type TemperatureChange = EntryChange<TemperatureEntry>;

export const profileAdded = createAction<Profile>('profileAdded');
export const profileUpdated = createAction<Profile>('profileUpdated');
export const profileDeleted = createAction<string>('profileDeleted');

export const doseLogged = createAction<DoseChange>('doseLogged');
export const doseEdited = createAction<DoseChange>('doseEdited');
export const doseDeleted = createAction<DoseChange>('doseDeleted');
export const doseChangeUndone = createAction<DoseChange>('doseChangeUndone');
export const isDoseAction = isAnyOf(
  doseLogged,
  doseEdited,
  doseDeleted,
  doseChangeUndone,
);

export const temperatureLogged =
  createAction<TemperatureChange>('temperatureLogged');
export const temperatureEdited =
  createAction<TemperatureChange>('temperatureEdited');
export const temperatureDeleted =
  createAction<TemperatureChange>('temperatureDeleted');
export const temperatureChangeUndone = createAction<TemperatureChange>(
  'temperatureChangeUndone',
);
export const isTemperatureAction = isAnyOf(
  temperatureLogged,
  temperatureEdited,
  temperatureDeleted,
  temperatureChangeUndone,
);

export const episodeEnded = createAction<Episode>('episodeEnded');
export const episodeReopened = createAction<Episode>('episodeReopened');
export const episodeNoteUpdated = createAction<Episode>('episodeNoteUpdated');
export const episodeReset = createAction<string>('episodeReset');
export const episodeDeleted = createAction<string>('episodeDeleted');

export const productSaved = createAction<Product>('productSaved');
export const productDeleted = createAction<string>('productDeleted');

/** Dispatching it throws if the resulting settings are invalid. */
export const settingsChanged =
  createAction<Partial<Settings>>('settingsChanged');
export const reminderChosen = createAction<ReminderChoice>('reminderChosen');
export const deviceChanged = createAction<DeviceState>('deviceChanged');

/** Replaces the records and products. Validate them first, and make `records` with `buildRecordsState`. */
export const backupImported =
  createAction<Pick<RootState, 'records' | 'products'>>('backupImported');

export type StoredState = Pick<
  RootState,
  'records' | 'products' | 'settings' | 'reminderChoices'
> &
  Pick<RootState['storageStatus'], 'dataLoss'>;

export const storageLoaded = createAction<StoredState>('storageLoaded');
export const storageFoundEmpty = createAction('storageFoundEmpty');
export const storageFoundCorrupt = createAction<{ detectedAt: string }>(
  'storageFoundCorrupt',
);
export const storageLeftUnread = createAction<{
  reason: 'readFailed' | 'newerVersion';
  nowMs: number;
}>('storageLeftUnread');
export const storageWriteFailed = createAction('storageWriteFailed');
export const storageWriteSucceeded = createAction('storageWriteSucceeded');
export const dataLossNoticeDismissed = createAction('dataLossNoticeDismissed');
export const allDataDeleted = createAction('allDataDeleted');
