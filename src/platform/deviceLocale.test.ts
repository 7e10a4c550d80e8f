import { getTimeZone } from 'react-native-localize';

import { deviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getTimeZone: jest.fn(() => 'Europe/Berlin'),
  uses24HourClock: () => true,
}));

test('reads the region, time zone and clock format', () => {
  expect(deviceLocale.getLocale()).toEqual({
    region: 'DE',
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
  });
});

test('follows a time-zone change', () => {
  deviceLocale.getLocale();
  getTimeZone.mockReturnValueOnce('Asia/Tokyo');

  expect(deviceLocale.getLocale().timeZone).toBe('Asia/Tokyo');
});
