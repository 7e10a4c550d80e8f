import { createProfile } from '../../testing/fixtures';
import {
  canUseAdultLimits,
  findContraindication,
  getDoseLimits,
  hasAdultLimits,
  needsLimitsChoice,
} from '.';

const TODAY = '2027-01-12';
const BORN_12_YEARS_AGO = '2015-01-12';
const BORN_UNDER_12_YEARS_AGO = '2015-01-13';

function createInput(drug, profileOverrides) {
  return { profile: createProfile(profileOverrides), drug, localDate: TODAY };
}

describe('getDoseLimits', () => {
  test.each([
    ['paracetamol', 240, 960, 4, 4],
    ['ibuprofen', 160, 480, 3, 6],
  ])(
    'returns the %s limits of a 16 kg child',
    (drug, singleMaxMg, dailyMaxMg, dailyMaxCount, intervalHours) => {
      expect(getDoseLimits(createInput(drug, { weightKg: 16 }))).toEqual({
        isContraindicated: false,
        singleMaxMg,
        dailyMaxMg,
        dailyMaxCount,
        intervalHours,
      });
    },
  );

  test.each([
    ['paracetamol', 1000, 4000],
    ['ibuprofen', 400, 1200],
  ])('returns the adult %s limits', (drug, singleMaxMg, dailyMaxMg) => {
    const input = createInput(drug, { birthDate: '1990-05-01', weightKg: 55 });

    expect(getDoseLimits(input)).toMatchObject({ singleMaxMg, dailyMaxMg });
  });

  test.each([
    ['paracetamol', 66.6, 999, 3996],
    ['paracetamol', 66.8, 1000, 4000],
    ['ibuprofen', 39.9, 399, 1197],
    ['ibuprofen', 40.1, 400, 1200],
  ])(
    'caps weight-based %s at the adult limits: %d kg',
    (drug, weightKg, singleMaxMg, dailyMaxMg) => {
      expect(getDoseLimits(createInput(drug, { weightKg }))).toMatchObject({
        singleMaxMg,
        dailyMaxMg,
      });
    },
  );

  test('rounds both amounts down to whole mg', () => {
    expect(
      getDoseLimits(createInput('paracetamol', { weightKg: 15.876 })),
    ).toMatchObject({ singleMaxMg: 238, dailyMaxMg: 952 });
  });

  test('returns weight-based limits for a contraindicated drug', () => {
    expect(
      getDoseLimits(createInput('ibuprofen', { weightKg: 4 })),
    ).toMatchObject({ isContraindicated: true, singleMaxMg: 40 });
  });

  test.each(['paracetamol', 'ibuprofen'])(
    'allows the maximum count of full %s doses at every weight',
    drug => {
      const weightsKg = Array.from(
        { length: 10_000 },
        (_, index) => (1500 + index * 7) / 1000,
      );

      const failingWeightsKg = weightsKg.filter(weightKg => {
        const limits = getDoseLimits(createInput(drug, { weightKg }));
        return limits.singleMaxMg * limits.dailyMaxCount > limits.dailyMaxMg;
      });

      expect(failingWeightsKg).toEqual([]);
    },
  );
});

describe('hasAdultLimits', () => {
  test.each([
    ['12 years and 40 kg', BORN_12_YEARS_AGO, 40, null, true],
    ['one day under 12 years', BORN_UNDER_12_YEARS_AGO, 60, null, false],
    ['12 years and 39.9 kg', BORN_12_YEARS_AGO, 39.9, null, false],
    ['an adult with the override false', '1990-05-01', 70, false, false],
    ['the override true at 40 kg', BORN_UNDER_12_YEARS_AGO, 40, true, true],
    ['the override true at 39.9 kg', '1990-05-01', 39.9, true, false],
  ])('%s', (_name, birthDate, weightKg, isAdultOverride, expected) => {
    expect(
      hasAdultLimits({ birthDate, weightKg, isAdultOverride }, TODAY),
    ).toBe(expected);
  });
});

test.each([
  [39.999, false],
  [40, true],
])('canUseAdultLimits(%d) is %s', (weightKg, expected) => {
  expect(canUseAdultLimits(weightKg)).toBe(expected);
});

describe('needsLimitsChoice', () => {
  test.each([
    ['39.9 kg', BORN_12_YEARS_AGO, 39.9, null, false],
    ['40 kg', BORN_12_YEARS_AGO, 40, null, true],
    ['49.9 kg', BORN_12_YEARS_AGO, 49.9, null, true],
    ['50 kg', BORN_12_YEARS_AGO, 50, null, false],
    ['one day under 12 years', BORN_UNDER_12_YEARS_AGO, 45, null, false],
    ['the override true', BORN_12_YEARS_AGO, 45, true, false],
    ['the override false', BORN_12_YEARS_AGO, 45, false, false],
  ])('%s', (_name, birthDate, weightKg, isAdultOverride, expected) => {
    expect(
      needsLimitsChoice({ birthDate, weightKg, isAdultOverride }, TODAY),
    ).toBe(expected);
  });
});

describe('findContraindication', () => {
  test.each([
    ['paracetamol', { birthDate: '2026-11-13' }, 'age'],
    ['paracetamol', { birthDate: '2026-11-12' }, null],
    ['paracetamol', { weightKg: 3.999 }, 'weight'],
    ['paracetamol', { weightKg: 4 }, null],
    ['ibuprofen', { birthDate: '2026-10-13' }, 'age'],
    ['ibuprofen', { birthDate: '2026-10-12' }, null],
    ['ibuprofen', { weightKg: 4.999 }, 'weight'],
    ['ibuprofen', { weightKg: 5 }, null],
    ['ibuprofen', { excludedDrugs: ['ibuprofen'] }, 'excluded'],
    ['paracetamol', { excludedDrugs: ['ibuprofen'] }, null],
  ])('%s with %j is %s', (drug, overrides, expected) => {
    expect(findContraindication(createInput(drug, overrides))).toBe(expected);
  });

  test('ranks an exclusion above the age', () => {
    const overrides = { birthDate: TODAY, excludedDrugs: ['ibuprofen'] };

    expect(findContraindication(createInput('ibuprofen', overrides))).toBe(
      'excluded',
    );
  });

  test('ranks the age above the weight', () => {
    const overrides = { birthDate: TODAY, weightKg: 3 };

    expect(findContraindication(createInput('ibuprofen', overrides))).toBe(
      'age',
    );
  });

  test('returns age when the device date precedes the birth date', () => {
    const overrides = { birthDate: '2028-01-01' };

    expect(findContraindication(createInput('paracetamol', overrides))).toBe(
      'age',
    );
  });
});
