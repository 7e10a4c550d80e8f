import { useDispatch, useSelector, useStore } from 'react-redux';

import type { DeviceLocale } from '../../shared/datetime';
import type { Settings } from '../../shared/schemas';
import type { AppDispatch, AppStore } from './createAppStore';
import {
  selectDeviceLocale,
  selectLocalDate,
  selectNowMs,
  selectSettings,
} from './selectors/appSelectors';
import type { RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** The current minute. The component renders on every tick. */
export function useNowMs(): number {
  return useAppSelector(selectNowMs);
}

export function useLocalDate(): string {
  return useAppSelector(selectLocalDate);
}

export function useDeviceLocale(): DeviceLocale {
  return useAppSelector(selectDeviceLocale);
}

export function useSettings(): Settings {
  return useAppSelector(selectSettings);
}
