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
      epochMs: null,
      error: 'future',
    });
  });
});

describe('a picker that opened at 23:30 on 12 January', () => {
  function resolveFromInitialTime(date, time, now = '2027-01-13T09:00:00Z') {
    const initialMs = Date.parse('2027-01-12T23:30:00Z');
    const { epochMs } = resolvePickedTime(
      { date, time },
      Date.parse(now),
      'Europe/London',
      initialMs,
    );
    return new Date(epochMs).toISOString().slice(0, 16);
  }

  test.each([
    ['00:05', '2027-01-13T00:05'],
    ['02:30', '2027-01-13T02:30'],
    ['02:31', '2027-01-12T02:31'],
    ['23:00', '2027-01-12T23:00'],
  ])('reads %s on the unchanged date as %s', (time, expected) => {
    expect(resolveFromInitialTime('2027-01-12', time)).toBe(expected);
  });

  test('keeps a date that was changed', () => {
    expect(resolveFromInitialTime('2027-01-11', '00:05')).toBe(
      '2027-01-11T00:05',
    );
  });

  test('keeps the date while that time of the next day is in the future', () => {
    expect(
      resolveFromInitialTime('2027-01-12', '01:00', '2027-01-13T00:30:00Z'),
    ).toBe('2027-01-12T01:00');
  });
});
