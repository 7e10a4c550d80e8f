import { LONDON_LOCALE } from '../../testing/fixtures';
import {
  formatDate,
  formatDateRange,
  formatDay,
  formatTime,
  formatTimeWithDay,
} from '.';

const NEW_YORK_LOCALE = {
  region: 'US',
  timeZone: 'America/New_York',
  uses24HourClock: false,
};

describe.each([
  ['weekday', 'Tue', 'Tue'],
  ['dayMonth', '12 Jan', 'Jan 12'],
  ['weekdayDayMonth', 'Tue 12 Jan', 'Tue, Jan 12'],
  ['weekdayMedium', 'Tue 12 Jan 2027', 'Tue, Jan 12, 2027'],
  ['medium', '12 Jan 2027', 'Jan 12, 2027'],
  ['long', '12 January 2027', 'January 12, 2027'],
])('formatDate with the style %s', (style, expectedInGb, expectedInUs) => {
  test('puts the day first in GB', () => {
    expect(formatDate('2027-01-12', style, LONDON_LOCALE)).toBe(expectedInGb);
  });

  test('puts the month first in US', () => {
    expect(formatDate('2027-01-12', style, NEW_YORK_LOCALE)).toBe(expectedInUs);
  });
});

test.each([
  ['2027-01-12T00:05Z', '00:05', LONDON_LOCALE],
  ['2027-07-12T13:00Z', '14:00', LONDON_LOCALE],
  ['2027-01-12T05:05Z', '12:05 AM', NEW_YORK_LOCALE],
  ['2027-01-12T19:00Z', '2:00 PM', NEW_YORK_LOCALE],
])('formatTime shows %s as "%s"', (timestamp, expected, locale) => {
  expect(formatTime(Date.parse(timestamp), locale)).toBe(expected);
});

test.each([
  ['2027-01-12', 'today'],
  ['2027-01-11', 'yesterday'],
  ['2027-01-13', 'tomorrow'],
  ['2027-01-10', 'Sun 10 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('formatDay shows %s as "%s" on 2027-01-12', (localDate, expected) => {
  expect(formatDay(localDate, '2027-01-12', LONDON_LOCALE)).toBe(expected);
});

describe('formatTimeWithDay at 00:10 on 2027-01-12 in New York', () => {
  const nowMs = Date.parse('2027-01-12T00:10-05:00');

  test.each([
    ['2027-01-12T23:00-05:00', '11:00 PM'],
    ['2027-01-11T23:50-05:00', '11:50 PM yesterday'],
    ['2027-01-13T00:05-05:00', '12:05 AM tomorrow'],
    ['2027-01-10T09:00-05:00', '9:00 AM on Sun, Jan 10'],
  ])('shows %s as "%s"', (timestamp, expected) => {
    expect(
      formatTimeWithDay(Date.parse(timestamp), nowMs, NEW_YORK_LOCALE),
    ).toBe(expected);
  });
});

describe('formatTimeWithDay on the night that Berlin repeats 02:30', () => {
  const locale = { ...LONDON_LOCALE, timeZone: 'Europe/Berlin' };

  test.each([
    [
      '30T23:30+02:00',
      '31T02:30+01:00',
      '02:30 tomorrow (after the clocks go back)',
    ],
    ['31T02:45+02:00', '31T02:30+01:00', '02:30 (after the clocks go back)'],
    ['31T01:00+02:00', '31T02:30+02:00', '02:30 (before the clocks go back)'],
    ['31T02:10+01:00', '31T02:30+01:00', '02:30'],
    ['31T01:00+02:00', '31T03:00+01:00', '03:00'],
    ['31T02:45+02:00', '31T02:30+02:00', '02:30'],
  ])('at %s shows %s as "%s"', (now, time, expected) => {
    const epochMs = Date.parse(`2027-10-${time}`);
    const nowMs = Date.parse(`2027-10-${now}`);
    expect(formatTimeWithDay(epochMs, nowMs, locale)).toBe(expected);
  });
});

test.each([
  ['2026-11-18', '2026-11-18', 'dayMonth', '18 Nov', LONDON_LOCALE],
  ['2026-11-08', '2026-11-21', 'dayMonth', '8–21 Nov', LONDON_LOCALE],
  ['2026-11-30', '2026-12-02', 'dayMonth', '30 Nov – 2 Dec', LONDON_LOCALE],
  ['2026-11-30', '2026-12-02', 'medium', '30 Nov – 2 Dec 2026', LONDON_LOCALE],
  [
    '2026-12-30',
    '2027-01-02',
    'dayMonth',
    '30 Dec 2026 – 2 Jan 2027',
    LONDON_LOCALE,
  ],
  [
    '2026-11-18',
    '2026-11-21',
    'medium',
    'Nov 18 – Nov 21, 2026',
    NEW_YORK_LOCALE,
  ],
])(
  'formatDateRange shows %s to %s in the style %s as "%s"',
  (startDate, endDate, style, expected, locale) => {
    expect(formatDateRange(startDate, endDate, style, locale)).toBe(expected);
  },
);
