import { resolvePickedTime } from '.';

/** `picked` is `YYYY-MM-DD HH:mm` in Berlin. */
function resolveInBerlin(picked, nowTimestamp) {
  const [date, time] = picked.split(' ');
  return resolvePickedTime(
    { date, time },
    Date.parse(nowTimestamp),
    'Europe/Berlin',
  );
}

describe('resolvePickedTime', () => {
  test.each([
    [
      'keeps a past time',
      '2027-01-12 09:00',
      '2027-01-12T14:00+01:00',
      '2027-01-12T09:00+01:00',
    ],
    [
      'keeps a time 5 min ahead',
      '2027-01-12 14:05',
      '2027-01-12T14:00+01:00',
      '2027-01-12T14:05+01:00',
    ],
    [
      'reads 23:50 at 00:10 as yesterday',
      '2027-01-12 23:50',
      '2027-01-12T00:10+01:00',
      '2027-01-11T23:50+01:00',
    ],
    [
      'reads a time 11 h 59 min ago as yesterday',
      '2027-01-12 20:01',
      '2027-01-12T08:00+01:00',
      '2027-01-11T20:01+01:00',
    ],
    [
      'uses the offset of yesterday after a transition',
      '2027-03-28 23:50',
      '2027-03-28T04:00+02:00',
      '2027-03-27T23:50+01:00',
    ],
    [
      'takes the later instant of a repeated hour',
      '2027-10-31 02:30',
      '2027-10-31T04:00+01:00',
      '2027-10-31T02:30+01:00',
    ],
    [
      'takes the earlier instant while the later is in the future',
      '2027-10-31 02:30',
      '2027-10-31T02:10+01:00',
      '2027-10-31T02:30+02:00',
    ],
    [
      'takes the later instant when it is 5 min ahead',
      '2027-10-31 02:30',
      '2027-10-31T02:25+01:00',
      '2027-10-31T02:30+01:00',
    ],
    [
      'moves a skipped time forward',
      '2027-03-28 02:30',
      '2027-03-28T08:00+02:00',
      '2027-03-28T03:30+02:00',
    ],
  ])('%s', (_name, picked, nowTimestamp, expected) => {
    expect(resolveInBerlin(picked, nowTimestamp)).toEqual({
      epochMs: Date.parse(expected),
      error: null,
    });
  });

  test.each([
    [
      '5 min and 1 ms ahead',
      '2027-01-12 14:05',
      '2027-01-12T13:59:59.999+01:00',
    ],
    ['14:10 at 14:00', '2027-01-12 14:10', '2027-01-12T14:00+01:00'],
    [
      'a time that was exactly 12 h ago yesterday',
      '2027-01-12 20:00',
      '2027-01-12T08:00+01:00',
    ],
    [
      'a time on the date of tomorrow',
      '2027-01-13 09:00',
      '2027-01-12T14:00+01:00',
    ],
  ])('returns the future error for %s', (_name, picked, nowTimestamp) => {
    expect(resolveInBerlin(picked, nowTimestamp)).toEqual({
      epochMs: Date.parse(`${picked.replace(' ', 'T')}+01:00`),
      error: 'future',
    });
  });
});

describe('a picker that opened on an earlier value', () => {
  /** All values are `YYYY-MM-DDTHH:mm` in UTC. */
  function resolveFromInitialTime({ initial, picked, now }) {
    const [date, time] = picked.split('T');
    const { epochMs, error } = resolvePickedTime(
      { date, time },
      Date.parse(`${now}Z`),
      'UTC',
      Date.parse(`${initial}Z`),
    );
    return { time: new Date(epochMs).toISOString().slice(0, 16), error };
  }

  test.each([
    ['00:05', '2027-01-13T00:05'],
    ['03:00', '2027-01-13T03:00'],
    ['11:30', '2027-01-13T11:30'],
    ['11:31', '2027-01-12T11:31'],
    ['23:00', '2027-01-12T23:00'],
  ])('reads 23:30 yesterday changed to %s as %s', (time, expected) => {
    expect(
      resolveFromInitialTime({
        initial: '2027-01-12T23:30',
        picked: `2027-01-12T${time}`,
        now: '2027-01-13T13:00',
      }),
    ).toEqual({ time: expected, error: null });
  });

  test.each([
    ['09:00', '08:00', '2027-01-05T08:00'],
    ['09:00', '20:00', '2027-01-05T20:00'],
    ['20:00', '08:00', '2027-01-05T08:00'],
    ['23:30', '00:05', '2027-01-06T00:05'],
  ])('reads %s last week changed to %s as %s', (initial, time, expected) => {
    expect(
      resolveFromInitialTime({
        initial: `2027-01-05T${initial}`,
        picked: `2027-01-05T${time}`,
        now: '2027-01-13T13:00',
      }).time,
    ).toBe(expected);
  });

  test('keeps the day of 09:00 yesterday changed to 08:00', () => {
    expect(
      resolveFromInitialTime({
        initial: '2027-01-12T09:00',
        picked: '2027-01-12T08:00',
        now: '2027-01-13T08:30',
      }).time,
    ).toBe('2027-01-12T08:00');
  });

  test.each([
    ['2027-01-14T02:59', '2027-01-13T03:00'],
    ['2027-01-14T03:00', '2027-01-12T03:00'],
  ])(
    'at %s reads 23:30 on the 12th changed to 03:00 as %s',
    (now, expected) => {
      expect(
        resolveFromInitialTime({
          initial: '2027-01-12T23:30',
          picked: '2027-01-12T03:00',
          now,
        }).time,
      ).toBe(expected);
    },
  );

  test('keeps the day of 22:00 today changed to 09:00', () => {
    expect(
      resolveFromInitialTime({
        initial: '2027-01-12T22:00',
        picked: '2027-01-12T09:00',
        now: '2027-01-12T22:00',
      }),
    ).toEqual({ time: '2027-01-12T09:00', error: null });
  });

  test('keeps a date that was changed', () => {
    expect(
      resolveFromInitialTime({
        initial: '2027-01-13T03:00',
        picked: '2027-01-12T03:00',
        now: '2027-01-13T06:00',
      }).time,
    ).toBe('2027-01-12T03:00');
  });

  test('returns the future error for 23:30 yesterday changed to 06:10 at 06:00', () => {
    expect(
      resolveFromInitialTime({
        initial: '2027-01-12T23:30',
        picked: '2027-01-12T06:10',
        now: '2027-01-13T06:00',
      }),
    ).toEqual({ time: '2027-01-13T06:10', error: 'future' });
  });
});
