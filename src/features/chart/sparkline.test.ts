import { createTemperature } from '../../testing/fixtures';
import { computeSparkline } from './sparkline';

function computeForValues(...values: number[]) {
  const temperatures = values.map((celsius, index) =>
    createTemperature({ celsius, takenAt: `2027-01-12T0${index}:00:00.000Z` }),
  );
  return computeSparkline({ temperatures, width: 100, height: 40, padding: 4 });
}

test('the line fills the padded box and ends at the last point', () => {
  expect(computeForValues(37, 40, 38.5)).toEqual({
    path: 'M4,36L50,4L96,20',
    lastPoint: { x: 96, y: 20 },
  });
});

test('equal readings give a centred horizontal line', () => {
  expect(computeForValues(38, 38)?.path).toBe('M4,20L96,20');
});

test('one reading has no sparkline', () => {
  expect(computeForValues(38)).toBeNull();
});
