import { createTemperature } from '../../testing/fixtures';
import { getHourTimestamp } from '../../testing/hours';
import { createReading, findPeakTemperature, getTemperatureTrend } from '.';

describe('getTemperatureTrend', () => {
  test.each([
    [38.1, 38.4, 'C', 'rising', 0.3],
    [39, 38.5, 'C', 'falling', 0.5],
    [38.5, 38.5, 'C', 'steady', 0],
    [100.9, 101, 'F', 'rising', 0.1],
  ])(
    'from %d to %d °%s is %s by %d',
    (previous, latest, unit, direction, difference) => {
      expect(
        getTemperatureTrend(
          createReading(previous, unit),
          createReading(latest, unit),
          unit,
        ),
      ).toEqual({ direction, difference });
    },
  );
});

describe('findPeakTemperature', () => {
  function createEntry(hourOffset, value, unit = 'C') {
    return createTemperature({
      takenAt: getHourTimestamp(hourOffset),
      ...createReading(value, unit),
    });
  }

  test('returns null without entries', () => {
    expect(findPeakTemperature([])).toBeNull();
  });

  test('returns the highest entry', () => {
    const entries = [
      createEntry(1, 38),
      createEntry(2, 39.7),
      createEntry(3, 39),
    ];

    expect(findPeakTemperature(entries)).toBe(entries[1]);
  });

  test('returns the earliest of equal entries', () => {
    const entries = [
      createEntry(2, 39),
      createEntry(1, 39),
      createEntry(3, 39),
    ];

    expect(findPeakTemperature(entries)).toBe(entries[1]);
  });

  test('returns the higher °F value when celsius is equal', () => {
    const entries = [createEntry(1, 100.9, 'F'), createEntry(2, 101, 'F')];

    expect(findPeakTemperature(entries)).toBe(entries[1]);
  });
});
