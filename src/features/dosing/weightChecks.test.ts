import { addDays, DAY_MS } from '../../shared/datetime';
import { convertUnitToKg } from '../../shared/numbers';
import { createProfile } from '../../testing/fixtures';
import { checkWeightPlausibility, isWeightStale } from '.';

const TODAY = '2027-01-12';

function checkWeight(value, enteredUnit, ageInDays) {
  return checkWeightPlausibility({
    weightKg: convertUnitToKg(value, enteredUnit),
    enteredUnit,
    birthDate: addDays(TODAY, -ageInDays),
    localDate: TODAY,
  });
}

describe('checkWeightPlausibility', () => {
  describe.each([
    ['at birth', 0, 2, 5],
    ['at 15 days, between two rows', 15, 2.3, 5.8],
    ['at 1 month', 30, 2.7, 6.6],
    ['at 2 months', 61, 3.4, 8],
    ['at 3 months', 91, 4, 9],
    ['at 6 months', 183, 5.1, 10.9],
    ['at 1 year', 365, 6.3, 13.3],
    ['at 2 years', 730, 8.1, 17.1],
    ['at 3 years', 1096, 9.6, 20.9],
    ['at 4 years', 1461, 10.9, 25.2],
    ['at 4.5 years, between two rows', 1643, 11.5, 27.3],
    ['at 5 years', 1826, 12.1, 29.5],
    ['at 6 years', 2191, 13.5, 33.4],
    ['at 7 years', 2557, 14.8, 38.3],
    ['at 8 years', 2922, 16.3, 44.1],
    ['at 9 years', 3287, 18.1, 51.1],
    ['at 10 years', 3652, 20.3, 59.2],
  ])('%s', (_name, ageInDays, lowKg, highKg) => {
    test.each([lowKg, highKg])('accepts %d kg', weightKg => {
      expect(checkWeight(weightKg, 'kg', ageInDays)).toEqual({
        status: 'plausible',
      });
    });

    test('queries 10 g below the low bound', () => {
      expect(checkWeight(lowKg - 0.01, 'kg', ageInDays).status).toBe(
        'implausible',
      );
    });

    test('queries 10 g above the high bound', () => {
      expect(checkWeight(highKg + 0.01, 'kg', ageInDays).status).not.toBe(
        'plausible',
      );
    });
  });

  test.each([
    [20.2, 'implausible'],
    [20.3, 'plausible'],
    [200, 'plausible'],
  ])('above 10 years %d kg is %s', (weightKg, expected) => {
    expect(checkWeight(weightKg, 'kg', 4000).status).toBe(expected);
  });

  test('suggests 35 lb for 35 kg at 4 years', () => {
    expect(checkWeight(35, 'kg', 1461)).toEqual({
      status: 'otherUnit',
      unit: 'lb',
      value: 35,
      weightKg: 15.876,
    });
  });

  test('suggests 16.5 kg for 16.5 lb at 4 years', () => {
    expect(checkWeight(16.5, 'lb', 1461)).toEqual({
      status: 'otherUnit',
      unit: 'kg',
      value: 16.5,
      weightKg: 16.5,
    });
  });

  test('suggests no unit for 160 kg at 4 years', () => {
    expect(checkWeight(160, 'kg', 1461)).toEqual({ status: 'implausible' });
  });
});

describe('isWeightStale', () => {
  function isStaleAfter(elapsedMs, overrides) {
    const profile = createProfile(overrides);
    return isWeightStale(
      profile,
      Date.parse(profile.weightUpdatedAt) + elapsedMs,
      TODAY,
    );
  }

  test('is false at exactly 90 days', () => {
    expect(isStaleAfter(90 * DAY_MS)).toBe(false);
  });

  test('is true after 90 days and 1 ms', () => {
    expect(isStaleAfter(90 * DAY_MS + 1)).toBe(true);
  });

  test.each([
    ['is true one day under 18 when dosed by weight', '2009-01-13', 38, true],
    ['is false from 18 when dosed by weight', '2009-01-12', 38, false],
    ['is false for a teenager with adult limits', '2012-01-12', 55, false],
  ])('%s', (_name, birthDate, weightKg, expected) => {
    expect(isStaleAfter(100 * DAY_MS, { birthDate, weightKg })).toBe(expected);
  });
});
