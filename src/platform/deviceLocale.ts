import {
  getCountry,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

import type { DeviceLocaleReader } from '../shared/services';

/** Each call reads the system again, so a new time zone applies without a restart. */
export const deviceLocale: DeviceLocaleReader = {
  getLocale: () => ({
    region: getCountry(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
};
