import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import { truncateToMinute } from '../../shared/datetime';
import { backupImported, storageLoaded } from './actions';
import { recordsReducer } from './records/recordsReducer';
import { createDeviceReducer } from './slices/deviceReducer';
import { productsReducer } from './slices/productsReducer';
import { reminderChoicesReducer } from './slices/reminderChoicesReducer';
import { createSettingsReducer } from './slices/settingsReducer';
import { storageStatusReducer } from './slices/storageStatusReducer';
import { undoGenerationReducer } from './slices/undoGenerationReducer';
import type { RootState, StoreServices } from './types';

/** At the default of 32 ms, the development checks warn whenever the machine is busy. */
const CHECK_WARNING_MS = 1000;

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

type Options = Omit<StoreServices, 'createId'> &
  Partial<Pick<StoreServices, 'createId'>>;

export function createAppStore({
  clock,
  deviceLocale,
  createId = () => uuid.v4(),
}: Options): AppStore {
  const locale = { ...deviceLocale.getLocale() };
  const nowMs = truncateToMinute(clock.getNowMs());
  const services: StoreServices = { clock, deviceLocale, createId };

  return configureStore({
    reducer: {
      records: recordsReducer,
      products: productsReducer,
      settings: createSettingsReducer(locale.region),
      reminderChoices: reminderChoicesReducer,
      device: createDeviceReducer({ nowMs, locale }),
      storageStatus: storageStatusReducer,
      undoGeneration: undoGenerationReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse every entry on every action.
        immutableCheck: {
          ignoredPaths: ['records'],
          warnAfter: CHECK_WARNING_MS,
        },
        serializableCheck: {
          warnAfter: CHECK_WARNING_MS,
          ignoredPaths: ['records'],
          ignoredActions: [storageLoaded.type, backupImported.type],
        },
      }),
  });
}
