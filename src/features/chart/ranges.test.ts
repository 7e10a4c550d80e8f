import { DAY_MS } from '../../shared/datetime';
import { createDose, createTemperature } from '../../testing/fixtures';
import { findEntriesRange, getNamedRange } from './ranges';

const ENTRIES_RANGE = { fromMs: 0, toMs: 10 * DAY_MS };

test('the range of entries spans readings and doses', () => {
  const temperature = createTemperature();
  const dose = createDose();
  expect(
    findEntriesRange({ temperatures: [temperature], doses: [dose] }),
  ).toEqual({
    fromMs: Date.parse(temperature.takenAt),
    toMs: Date.parse(dose.givenAt),
  });
});

test('there is no range without entries', () => {
  expect(findEntriesRange({ temperatures: [], doses: [] })).toBeNull();
});

test('a named range ends at endMs', () => {
  expect(getNamedRange('threeDays', ENTRIES_RANGE, 11 * DAY_MS)).toEqual({
    fromMs: 8 * DAY_MS,
    toMs: 11 * DAY_MS,
  });
});

test('a named range includes an entry after endMs', () => {
  expect(getNamedRange('day', ENTRIES_RANGE, 9.9 * DAY_MS).toMs).toBe(
    10 * DAY_MS,
  );
});
