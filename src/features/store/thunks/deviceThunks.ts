import { shallowEqual } from 'react-redux';

import { toTimestamp, truncateToMinute } from '../../../shared/datetime';
import { deviceChanged } from '../actions';
import type { AppThunk } from '../types';

/** Reads the clock and the locale, and dispatches if either changed. Returns the exact time. */
export function refreshDevice(): AppThunk<number> {
  return (dispatch, getState, { clock, deviceLocale }) => {
    const { device } = getState();
    const exactNowMs = clock.getNowMs();
    const nowMs = truncateToMinute(exactNowMs);
    const readLocale = deviceLocale.getLocale();
    const locale = shallowEqual(readLocale, device.locale)
      ? device.locale
      : { ...readLocale };
    if (nowMs !== device.nowMs || locale !== device.locale) {
      dispatch(deviceChanged({ nowMs, locale }));
    }
    return exactNowMs;
  };
}

/** Refreshes the device and returns the time, made later than each of `earlierTimestamps` even if the clock went back. */
export function createTimestamp(
  ...earlierTimestamps: (string | undefined)[]
): AppThunk<string> {
  return dispatch => {
    const lowerBoundsMs = earlierTimestamps
      .filter(timestamp => timestamp !== undefined)
      .map(timestamp => Date.parse(timestamp) + 1);
    return toTimestamp(Math.max(dispatch(refreshDevice()), ...lowerBoundsMs));
  };
}
