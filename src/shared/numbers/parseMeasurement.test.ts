import { parseMeasurement } from '.';

test.each([
  ['7.5', 'ml', 7.5],
  ['7.5 ml', 'ml', 7.5],
  ['7,5mL\u200f ', 'ml', 7.5],
  ['16 KG', 'kg', 16],
  ['35 lbs.', 'lb', 35],
  ['2 tablets', 'tablet', 2],
  ['1 suppository', 'suppository', 1],
])('parses "%s" in %s as %d', (text, unit, value) => {
  expect(parseMeasurement(text, unit)).toEqual({ value, error: null });
});

test.each([
  ['240 mg', 'ml', 'This field takes ml only. Check the unit.'],
  ['1 g', 'mg', 'This field takes mg only. Check the unit.'],
  ['35 lb', 'kg', 'This field takes kg only. Check the unit.'],
  ['7 lb 4 oz', 'lb', 'Use digits only'],
  ['120 mg/5 ml', 'ml', 'Use digits only'],
  ['ml', 'ml', 'Use digits only'],
  ['1,000 mg', 'mg', 'thousands or decimals'],
])('rejects "%s" in %s with "%s"', (text, unit, message) => {
  expect(parseMeasurement(text, unit)).toMatchObject({
    value: null,
    message: expect.stringContaining(message),
  });
});
