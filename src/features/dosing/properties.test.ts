import fc from 'fast-check';

import {
  DAY_MS,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
  truncateToMinute,
} from '../../shared/datetime';
import { DRUGS } from '../../shared/schemas';
import { BASE_DATE, getHourMs } from '../../testing/hours';
import {
  calculateDoseStatus,
  createLiquidStrength,
  createSolidStrength,
  findDoseViolations,
  getQuantityForMg,
  getQuantityStep,
} from '.';

const OPTIONS = { seed: 20270112, numRuns: 500 };
const START_MS = getHourMs(0);

/** Independent of DRUG_RULES, so that a wrong value there fails the test. */
const EXPECTED_LIMITS = {
  paracetamol: { hours: 4, count: 4, mgPerKg: 15, adultMg: 1000 },
  ibuprofen: { hours: 6, count: 3, mgPerKg: 10, adultMg: 400 },
};

const drugArbitrary = fc.constantFrom(...DRUGS);

const profileArbitrary = fc.record({
  birthDate: fc.constantFrom(
    '2026-10-13',
    '2022-09-03',
    '2015-01-13',
    '1990-05-01',
  ),
  weightKg: fc.integer({ min: 3000, max: 90_000 }).map(grams => grams / 1000),
  isAdultOverride: fc.constantFrom(null, true, false),
});

const liquidArbitrary = fc
  .tuple(fc.integer({ min: 20, max: 500 }), fc.constantFrom(0.8, 1, 1.25, 3, 5))
  .map(([mg, ml]) => createLiquidStrength(mg, ml));

const solidArbitrary = fc
  .tuple(
    fc.constantFrom('tablet', 'suppository'),
    fc.integer({ min: 50, max: 1000 }),
  )
  .map(([form, mg]) => createSolidStrength(form, mg));

const productArbitrary = fc.oneof(
  fc.constant(null),
  liquidArbitrary,
  solidArbitrary,
);

/** From 5 min after START_MS back to 30 h before it, with the interval and window boundaries. */
const minutesAgoArbitrary = fc.oneof(
  fc.integer({ min: -5, max: 30 * 60 }),
  fc.constantFrom(-5, 0, 239, 240, 359, 360, 1439, 1440),
);

/** Any history, including doses that were logged despite a warning. */
const statusInputArbitrary = fc.record({
  profile: profileArbitrary,
  drug: drugArbitrary,
  product: productArbitrary,
  doses: fc.array(
    fc.record({
      drug: drugArbitrary,
      givenAt: minutesAgoArbitrary.map(minutes =>
        toTimestamp(START_MS - minutes * MINUTE_MS),
      ),
      mg: fc.integer({ min: 1, max: 1500 }),
    }),
    { maxLength: 10 },
  ),
  nowMs: fc.integer({ min: START_MS, max: START_MS + MINUTE_MS - 1 }),
  localDate: fc.constant(BASE_DATE),
});

function findViolationsAt(input, atMs, mg) {
  const candidateDose = { givenAt: toTimestamp(truncateToMinute(atMs)), mg };
  return findDoseViolations({ ...input, candidateDose });
}

/** Each step waits, reads the tile, waits for the allowed time if blocked, and logs the amount shown. */
function simulateUser(profile, steps) {
  const doses = [];
  let nowMs = START_MS;
  for (const { drug, product, delayMs } of steps) {
    const getStatus = () =>
      calculateDoseStatus({
        profile,
        drug,
        doses,
        product,
        nowMs,
        localDate: getLocalDate(nowMs, 'UTC'),
      });
    nowMs += delayMs;
    nowMs = getStatus().nextAllowedAtMs ?? nowMs;
    const { blockingReason, deliveredMg, doseMg } = getStatus();
    const mg = deliveredMg ?? doseMg;
    if (blockingReason === null && mg > 0) {
      doses.push({ drug, givenAt: toTimestamp(truncateToMinute(nowMs)), mg });
    }
  }
  return doses;
}

function findExceededLimits(profile, dose, earlierDoses) {
  const { hours, count, mgPerKg, adultMg } = EXPECTED_LIMITS[dose.drug];
  const isAdultByAge =
    dose.givenAt.slice(0, 10) >= addYears(profile.birthDate, 12);
  const isAdult =
    profile.weightKg >= 40 && (profile.isAdultOverride ?? isAdultByAge);
  // The 1e-9 absorbs the float error of the product.
  const maxMg = isAdult
    ? adultMg
    : Math.min(adultMg, profile.weightKg * mgPerKg + 1e-9);
  const findDosesWithin = rangeMs =>
    earlierDoses.filter(
      other =>
        other.drug === dose.drug &&
        Date.parse(dose.givenAt) - Date.parse(other.givenAt) < rangeMs,
    );
  const windowDoses = [...findDosesWithin(DAY_MS), dose];
  const totalMg = windowDoses.reduce((sum, other) => sum + other.mg, 0);

  return [
    findDosesWithin(hours * HOUR_MS).length > 0 && 'interval',
    windowDoses.length > count && 'count',
    dose.mg > maxMg && 'singleMg',
    totalMg > maxMg * count && 'dailyMg',
  ].filter(Boolean);
}

function addYears(date, yearCount) {
  return `${Number(date.slice(0, 4)) + yearCount}${date.slice(4)}`;
}

test('following the tile never exceeds an interval, count or mg limit', () => {
  const stepArbitrary = fc.record({
    drug: drugArbitrary,
    product: productArbitrary,
    delayMs: fc.oneof(fc.constant(0), fc.nat(5 * HOUR_MS)),
  });
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 15,
    maxLength: 30,
  });
  let doseCount = 0;

  fc.assert(
    fc.property(profileArbitrary, stepsArbitrary, (profile, steps) => {
      const doses = simulateUser(profile, steps);
      doseCount += doses.length;

      expect(
        doses.flatMap((dose, index) =>
          findExceededLimits(profile, dose, doses.slice(0, index)),
        ),
      ).toEqual([]);
    }),
    OPTIONS,
  );

  expect(doseCount).toBeGreaterThan(OPTIONS.numRuns * 10);
});

test('saving the amount of an allowed tile never warns', () => {
  fc.assert(
    fc.property(statusInputArbitrary, input => {
      const status = calculateDoseStatus(input);
      fc.pre(status.blockingReason === null);

      expect(
        findViolationsAt(
          input,
          input.nowMs,
          status.deliveredMg ?? status.doseMg,
        ),
      ).toEqual([]);
    }),
    OPTIONS,
  );
});

test('nextAllowedAtMs is the first minute at which a full dose does not warn', () => {
  fc.assert(
    fc.property(statusInputArbitrary, input => {
      const { nextAllowedAtMs, doseMg } = calculateDoseStatus(input);
      fc.pre(nextAllowedAtMs !== null);

      expect(findViolationsAt(input, nextAllowedAtMs, doseMg)).toEqual([]);
      expect(findViolationsAt(input, nextAllowedAtMs - 1, doseMg)).not.toEqual(
        [],
      );
    }),
    OPTIONS,
  );
});

test('a rounded volume is a multiple of the stepper step', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 15, max: 1000 }),
      liquidArbitrary,
      (mg, strength) => {
        const stepCount =
          getQuantityForMg(mg, strength) / getQuantityStep(mg, strength);

        expect(stepCount).toBeCloseTo(Math.round(stepCount));
      },
    ),
    OPTIONS,
  );
});
