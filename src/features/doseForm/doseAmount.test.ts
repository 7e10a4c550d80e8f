import { createLiquidStrength } from '../dosing';
import { isZeroText, parseAmount, stepQuantity } from './doseAmount';

const SYRUP = createLiquidStrength(120, 5);

describe('parseAmount', () => {
  test('rounds the delivered mg down', () => {
    expect(parseAmount('4.2', SYRUP).amount).toEqual({
      quantity: 4.2,
      mg: 100,
    });
  });

  test('accepts the unit of the strength', () => {
    expect(parseAmount('7.5 ml', SYRUP).amount.quantity).toBe(7.5);
  });

  test('reads the text as mg without a strength', () => {
    expect(parseAmount('62,5', null).amount.mg).toBe(62.5);
  });

  test.each([
    ['', 'Enter the amount'],
    ['5 mg', 'takes ml only'],
    ['-5', 'Use digits only'],
    ['1,000', 'thousands or decimals'],
    ['0', 'less than 1 mg'],
    ['0.01', 'less than 1 mg'],
    ['2084', 'more than 50000 mg'],
    ['9'.repeat(400), 'more than 50000 mg'],
  ])('rejects case %#', (text, message) => {
    expect(parseAmount(text, SYRUP)).toEqual({
      amount: null,
      error: expect.stringContaining(message),
    });
  });
});

test.each([
  [8, 0.5, 'up', 8.5],
  [8, 0.5, 'down', 7.5],
  [0.7, 0.1, 'up', 0.8],
  [0.3, 0.1, 'down', 0.2],
  [246, 10, 'up', 250],
  [246, 10, 'down', 240],
  [0, 0.5, 'up', 0.5],
])('stepQuantity(%d, %d, %s) is %d', (quantity, step, direction, expected) => {
  expect(stepQuantity(quantity, step, direction)).toBe(expected);
});

test.each([
  ['0', true],
  ['0,', true],
  ['.', true],
  ['0.0', true],
  ['0.01', false],
  ['1,000', false],
  ['', false],
])('isZeroText("%s") is %s', (text, expected) => {
  expect(isZeroText(text)).toBe(expected);
});
