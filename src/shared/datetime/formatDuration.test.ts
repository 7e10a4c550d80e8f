import {
  DAY_MS,
  formatAge,
  formatDuration,
  formatElapsedTime,
  HOUR_MS,
  MINUTE_MS,
} from '.';

describe('formatDuration', () => {
  test.each([
    [-MINUTE_MS, '0 min'],
    [0, '0 min'],
    [1, '1 min'],
    [59 * MINUTE_MS + 1, '1 h'],
    [80 * MINUTE_MS, '1 h 20 min'],
    [DAY_MS, '1 d'],
    [29 * HOUR_MS + 10 * MINUTE_MS, '1 d 5 h'],
    [45 * DAY_MS + 2 * HOUR_MS, '45 d 2 h'],
  ])('%d ms is "%s"', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });

  test.each([
    [80 * MINUTE_MS, '1 hour 20 minutes'],
    [121 * MINUTE_MS, '2 hours 1 minute'],
    [2 * DAY_MS, '2 days'],
  ])('%d ms is spoken as "%s"', (durationMs, expected) => {
    expect(formatDuration(durationMs, 'spoken')).toBe(expected);
  });
});

describe('formatElapsedTime', () => {
  test.each([
    [-5 * MINUTE_MS, 'just now'],
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1 min ago'],
    [160 * MINUTE_MS, '2 h 40 min ago'],
  ])('%d ms is "%s"', (elapsedMs, expected) => {
    expect(formatElapsedTime(0, elapsedMs)).toBe(expected);
  });

  test('rounds down, so that a 4 h interval never appears complete early', () => {
    expect(formatElapsedTime(0, 4 * HOUR_MS - 1)).toBe('3 h 59 min ago');
  });
});

test.each([
  ['2027-01-13', '0 days'],
  ['2027-01-11', '1 day'],
  ['2026-12-30', '13 days'],
  ['2026-12-29', '2 weeks'],
  ['2026-11-13', '8 weeks'],
  ['2026-11-12', '2 months'],
  ['2026-01-13', '11 months'],
  ['2026-01-12', '1 year'],
  ['2022-09-03', '4 years'],
])('formatAge from %s to 2027-01-12 is "%s"', (birthDate, expected) => {
  expect(formatAge(birthDate, '2027-01-12')).toBe(expected);
});
