import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  findEpochsMs,
  getAgeInMonths,
  getLocalDateTime,
  getStartOfDayMs,
  MINUTE_MS,
} from '.';

test.each([
  ['America/New_York', '2027-01-11', '21:30'],
  ['Asia/Kolkata', '2027-01-12', '08:00'],
])('getLocalDateTime returns the wall clock of %s', (timeZone, date, time) => {
  expect(
    getLocalDateTime(Date.parse('2027-01-12T02:30:45Z'), timeZone),
  ).toEqual({ date, time });
});

describe('findEpochsMs', () => {
  test.each([
    ['an ordinary time', '2027-01-12', '10:00', ['2027-01-12T09:00Z']],
    [
      'a time before a transition',
      '2027-03-28',
      '01:59',
      ['2027-03-28T00:59Z'],
    ],
    ['a skipped time', '2027-03-28', '02:30', ['2027-03-28T01:30Z']],
    ['a time after a transition', '2027-03-28', '03:00', ['2027-03-28T01:00Z']],
    [
      'a repeated time',
      '2027-10-31',
      '02:30',
      ['2027-10-31T00:30Z', '2027-10-31T01:30Z'],
    ],
  ])('resolves %s in Berlin', (_name, date, time, expected) => {
    expect(findEpochsMs({ date, time }, 'Europe/Berlin')).toEqual(
      expected.map(Date.parse),
    );
  });

  test.each([
    ['America/New_York', '2027-11-07T06:00Z'],
    ['America/Santiago', '2027-04-04T03:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['Pacific/Auckland', '2027-09-25T14:00Z'],
  ])(
    'inverts getLocalDateTime around a transition in %s',
    (timeZone, transition) => {
      fc.assert(
        fc.property(fc.integer({ min: -1800, max: 1800 }), minuteOffset => {
          const epochMs = Date.parse(transition) + minuteOffset * MINUTE_MS;

          expect(
            findEpochsMs(getLocalDateTime(epochMs, timeZone), timeZone),
          ).toContain(epochMs);
        }),
        { seed: 1, numRuns: 200 },
      );
    },
  );
});

test.each([
  ['an ordinary day', '2027-07-01', 'Europe/Berlin', '2027-06-30T22:00Z'],
  [
    'a day that skips midnight',
    '2027-03-14',
    'America/Havana',
    '2027-03-14T05:00Z',
  ],
  [
    'a day that repeats midnight',
    '2027-11-07',
    'America/Havana',
    '2027-11-07T04:00Z',
  ],
])(
  'getStartOfDayMs returns the first instant of %s',
  (_name, localDate, timeZone, expected) => {
    expect(getStartOfDayMs(localDate, timeZone)).toBe(Date.parse(expected));
  },
);

describe.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 2, '2028-03-01'],
])('%s plus %d days is %s', (startDate, dayCount, endDate) => {
  test('addDays', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  test('countDaysBetween', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

test.each([
  ['2027-01-12', '2027-01-12', 0],
  ['2026-10-13', '2027-01-12', 2],
  ['2026-10-12', '2027-01-12', 3],
  ['2026-11-30', '2027-02-28', 2],
  ['2026-11-30', '2027-03-01', 3],
  ['2024-02-29', '2027-02-28', 35],
  ['2024-02-29', '2027-03-01', 36],
])('getAgeInMonths from %s to %s is %d', (birthDate, localDate, expected) => {
  expect(getAgeInMonths(birthDate, localDate)).toBe(expected);
});
