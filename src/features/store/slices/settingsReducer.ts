import { createReducer, type Reducer } from '@reduxjs/toolkit';

import { type Settings, settingsSchema } from '../../../shared/schemas';
import { allDataDeleted, settingsChanged, storageLoaded } from '../actions';

const FAHRENHEIT_REGIONS = ['US', 'LR', 'MM'];

export function createDefaultSettings(region: string): Settings {
  const usesFahrenheit = FAHRENHEIT_REGIONS.includes(region);
  return {
    tempUnit: usesFahrenheit ? 'F' : 'C',
    weightUnit: usesFahrenheit ? 'lb' : 'kg',
    feverThresholdC: 38,
    theme: 'system',
    remindersByDefault: false,
    disclaimerAccepted: false,
    firstLaunchDone: false,
  };
}

export function createSettingsReducer(region: string): Reducer<Settings> {
  const defaultSettings = createDefaultSettings(region);
  return createReducer(defaultSettings, builder =>
    builder
      .addCase(settingsChanged, (draft, { payload }) => {
        Object.assign(draft, settingsSchema.parse({ ...draft, ...payload }));
      })
      .addCase(storageLoaded, (_draft, { payload }) => payload.settings)
      .addCase(allDataDeleted, () => defaultSettings),
  );
}
