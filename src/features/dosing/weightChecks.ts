import {
  countDaysBetween,
  DAY_MS,
  getAgeInMonths,
} from '../../shared/datetime';
import {
  convertKgToUnit,
  convertUnitToKg,
  roundToDecimals,
} from '../../shared/numbers';
import {
  type Profile,
  WEIGHT_RANGE_KG,
  type WeightUnit,
} from '../../shared/schemas';
import { hasAdultLimits } from './limits';
import type { DosingProfile } from './types';

export const STALE_WEIGHT_DAYS = 90;
const CHILD_BELOW_AGE_MONTHS = 18 * 12;
const MEAN_DAYS_PER_MONTH = 365.25 / 12;

type WeightBounds = { lowKg: number; highKg: number };

/** WHO weight-for-age ±3 SD, covering both sexes. */
const BIRTH_BOUNDS = { months: 0, lowKg: 2.0, highKg: 5.0 };
const WEIGHT_BOUNDS_BY_AGE = [
  { months: 1, lowKg: 2.7, highKg: 6.6 },
  { months: 2, lowKg: 3.4, highKg: 8.0 },
  { months: 3, lowKg: 4.0, highKg: 9.0 },
  { months: 6, lowKg: 5.1, highKg: 10.9 },
  { months: 12, lowKg: 6.3, highKg: 13.3 },
  { months: 24, lowKg: 8.1, highKg: 17.1 },
  { months: 36, lowKg: 9.6, highKg: 20.9 },
  { months: 48, lowKg: 10.9, highKg: 25.2 },
  { months: 60, lowKg: 12.1, highKg: 29.5 },
  { months: 72, lowKg: 13.5, highKg: 33.4 },
  { months: 84, lowKg: 14.8, highKg: 38.3 },
  { months: 96, lowKg: 16.3, highKg: 44.1 },
  { months: 108, lowKg: 18.1, highKg: 51.1 },
  { months: 120, lowKg: 20.3, highKg: 59.2 },
];

export type WeightPlausibility =
  | { status: 'plausible' }
  /** The typed number `value` is plausible in `unit`, where it equals `weightKg`. */
  | { status: 'otherUnit'; unit: WeightUnit; value: number; weightKg: number }
  | { status: 'implausible' };

export type WeightPlausibilityInput = {
  weightKg: number;
  enteredUnit: WeightUnit;
  birthDate: string;
  localDate: string;
};

function interpolateKg(fromKg: number, toKg: number, fraction: number): number {
  return roundToDecimals(fromKg + (toKg - fromKg) * fraction, 1);
}

/** Interpolates by day, since a newborn gains about 1 kg within its first month. */
function getWeightBounds(birthDate: string, localDate: string): WeightBounds {
  const months = countDaysBetween(birthDate, localDate) / MEAN_DAYS_PER_MONTH;
  let previous = BIRTH_BOUNDS;
  for (const next of WEIGHT_BOUNDS_BY_AGE) {
    if (months <= next.months) {
      const fraction =
        (months - previous.months) / (next.months - previous.months);
      return {
        lowKg: interpolateKg(previous.lowKg, next.lowKg, fraction),
        highKg: interpolateKg(previous.highKg, next.highKg, fraction),
      };
    }
    previous = next;
  }
  return { lowKg: previous.lowKg, highKg: WEIGHT_RANGE_KG.max };
}

/** Compares `weightKg` with the range for the age, to detect a typing error or the wrong unit. */
export function checkWeightPlausibility({
  weightKg,
  enteredUnit,
  birthDate,
  localDate,
}: WeightPlausibilityInput): WeightPlausibility {
  const { lowKg, highKg } = getWeightBounds(birthDate, localDate);
  const isWithinBounds = (kg: number): boolean => kg >= lowKg && kg <= highKg;
  if (isWithinBounds(weightKg)) {
    return { status: 'plausible' };
  }

  const value = roundToDecimals(convertKgToUnit(weightKg, enteredUnit), 2);
  const unit = enteredUnit === 'kg' ? 'lb' : 'kg';
  const otherWeightKg = convertUnitToKg(value, unit);
  return isWithinBounds(otherWeightKg)
    ? { status: 'otherUnit', unit, value, weightKg: otherWeightKg }
    : { status: 'implausible' };
}

/** Whether a person under 18 is dosed by a weight that is older than `STALE_WEIGHT_DAYS`. */
export function isWeightStale(
  profile: DosingProfile & Pick<Profile, 'weightUpdatedAt'>,
  nowMs: number,
  localDate: string,
): boolean {
  return (
    getAgeInMonths(profile.birthDate, localDate) < CHILD_BELOW_AGE_MONTHS &&
    !hasAdultLimits(profile, localDate) &&
    nowMs - Date.parse(profile.weightUpdatedAt) > STALE_WEIGHT_DAYS * DAY_MS
  );
}
