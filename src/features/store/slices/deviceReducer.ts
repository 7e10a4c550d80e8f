import { createReducer, type Reducer } from '@reduxjs/toolkit';

import { deviceChanged } from '../actions';
import type { DeviceState } from '../types';

export function createDeviceReducer(
  initialState: DeviceState,
): Reducer<DeviceState> {
  return createReducer(initialState, builder =>
    builder.addCase(deviceChanged, (_device, { payload }) => payload),
  );
}
