import { toTimestamp, truncateToMinute } from '.';

test('truncateToMinute removes seconds and milliseconds', () => {
  const epochMs = Date.parse('2027-01-12T10:00:59.999Z');

  expect(toTimestamp(truncateToMinute(epochMs))).toBe(
    '2027-01-12T10:00:00.000Z',
  );
});
