import { parseDecimal } from '.';

test.each([
  ['12', 12],
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12.5\u00a0', 12.5],
  [',5', 0.5],
  ['12.', 12],
  ['1000', 1000],
  ['0,625', 0.625],
  ['1.875', 1.875],
  ['１２．５', 12.5],
  ['１２，５', 12.5],
  ['١٢٫٥', 12.5],
  ['۱۲٫۵', 12.5],
  ['١٢،٥', 12.5],
  ['\u200e12.5\u200f', 12.5],
  ['\u202a12.5\u202c', 12.5],
])('parses "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value, error: null });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['1,000', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ['1,250', 'ambiguous'],
  ['.', 'notANumber'],
  ['-5', 'notANumber'],
  ['1e3', 'notANumber'],
  ['1 2', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['12 kg', 'notANumber'],
  ['2½', 'notANumber'],
  ['5²', 'notANumber'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseDecimal(text)).toEqual({ value: null, error });
});
