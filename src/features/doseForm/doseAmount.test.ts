import { createLiquidStrength } from '../dosing';
import { parseAmount, stepQuantity } from './doseAmount';

const SYRUP = createLiquidStrength(120, 5);

describe('parseAmount', () => {
  test('rounds the delivered mg down', () => {
    expect(parseAmount('4.2', SYRUP).amount).toEqual({
      quantity: 4.2,
      mg: 100,
    });
  });

  test('reads the text as mg without a strength', () => {
    expect(parseAmount('62,5', null).amount.mg).toBe(62.5);
  });

  test.each([
    ['', 'Enter the amount'],
    ['5 ml', 'Use digits only'],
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
