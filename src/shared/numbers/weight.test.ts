import { convertKgToUnit, convertUnitToKg } from '.';

test.each([
  [35, 'lb', 15.876],
  [16.4, 'kg', 16.4],
  [16.4004, 'kg', 16.4],
])('convertUnitToKg(%d, %s) is %d', (weight, unit, expected) => {
  expect(convertUnitToKg(weight, unit)).toBe(expected);
});

test.each([
  ['kg', 16],
  ['lb', 35.274],
])('convertKgToUnit(16, %s) is %d', (unit, expected) => {
  expect(convertKgToUnit(16, unit)).toBeCloseTo(expected, 3);
});
