import { formatNumber } from '.';

test.each([
  [0.5, '0.5'],
  [10, '10'],
  [0.1 + 0.2, '0.3'],
  [15.876, '15.88'],
  [4000, '4000'],
])('formatNumber(%d) is "%s"', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test('formatNumber rounds to maxDecimalCount', () => {
  expect(formatNumber(35.27, 1)).toBe('35.3');
});
