import {
  createLiquidStrength,
  createSolidStrength,
  getDeliveredMg,
  getQuantityForMg,
  getQuantityStep,
} from '.';

describe('getDeliveredMg', () => {
  test.each([
    [10, 120, 5, 240],
    [0.7, 100, 1, 70],
    [2.3, 100, 1, 230],
    [3, 100, 3, 100],
    [2.4, 120, 5, 57],
  ])('%d ml of %d mg in %d ml is %d mg', (ml, packMg, packMl, expected) => {
    expect(getDeliveredMg(ml, createLiquidStrength(packMg, packMl))).toBe(
      expected,
    );
  });

  test('rounds half of a 325 mg tablet down to 162 mg', () => {
    expect(getDeliveredMg(0.5, createSolidStrength('tablet', 325))).toBe(162);
  });
});

describe('getQuantityForMg', () => {
  test.each([
    ['keeps an exact multiple of 0.5 ml', 180, 24, 7.5],
    ['rounds down to 0.5 ml', 251, 24, 10],
    ['keeps 0.5 ml steps at exactly 80% of the dose', 125, 100, 1],
    ['uses 0.1 ml steps below 80% of the dose', 126, 100, 1.2],
    ['returns an exact multiple of 0.1 ml', 70, 100, 0.7],
    ['returns a volume under 0.5 ml', 30, 100, 0.3],
    ['returns 0 when 0.1 ml exceeds the dose', 60, 1000, 0],
  ])('%s', (_name, mg, mgPerMl, expected) => {
    expect(getQuantityForMg(mg, createLiquidStrength(mgPerMl, 1))).toBe(
      expected,
    );
  });

  test.each([
    ['tablet', 499, 0],
    ['tablet', 500, 1],
    ['tablet', 999, 1],
    ['suppository', 999, 1],
    ['suppository', 1000, 2],
  ])(
    'rounds a 500 mg %s down to whole units for %d mg',
    (form, mg, expected) => {
      expect(getQuantityForMg(mg, createSolidStrength(form, 500))).toBe(
        expected,
      );
    },
  );
});

describe('getQuantityStep', () => {
  test.each([
    [240, 24, 0.5],
    [250, 100, 0.5],
    [249, 100, 0.1],
    [90, 100, 0.1],
  ])('for %d mg at %d mg/ml is %d ml', (doseMg, mgPerMl, expected) => {
    expect(getQuantityStep(doseMg, createLiquidStrength(mgPerMl, 1))).toBe(
      expected,
    );
  });

  test.each([
    ['tablet', 0.5],
    ['suppository', 1],
  ])('for a %s is %d', (form, expected) => {
    expect(getQuantityStep(1000, createSolidStrength(form, 500))).toBe(
      expected,
    );
  });
});
