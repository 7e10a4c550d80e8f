import { getAgeInMonths } from '../../shared/datetime';
import type { DoseLimits } from '../../shared/schemas';
import { ADULT_RULES, DRUG_RULES } from './rules';
import type { Contraindication, DosingProfile, LimitsInput } from './types';

const GRAMS_PER_KG = 1000;

/** Uses integer grams, since `Math.floor(16.4 * 15)` is 245 and the dose is 246. */
function calculateWeightBasedMg(weightKg: number, mgPerKg: number): number {
  const weightGrams = Math.round(weightKg * GRAMS_PER_KG);
  return Math.floor((weightGrams * mgPerKg) / GRAMS_PER_KG);
}

function hasAdultAge(profile: DosingProfile, localDate: string): boolean {
  const ageInMonths = getAgeInMonths(profile.birthDate, localDate);
  return ageInMonths >= ADULT_RULES.minAgeYears * 12;
}

export function canUseAdultLimits(weightKg: number): boolean {
  return weightKg >= ADULT_RULES.minWeightKg;
}

/** `isAdultOverride` replaces the age condition, never the weight condition. */
export function hasAdultLimits(
  profile: DosingProfile,
  localDate: string,
): boolean {
  return (
    canUseAdultLimits(profile.weightKg) &&
    (profile.isAdultOverride ?? hasAdultAge(profile, localDate))
  );
}

/** Whether adult limits would apply automatically at a weight where they exceed the weight-based limits most. */
export function needsLimitsChoice(
  profile: DosingProfile,
  localDate: string,
): boolean {
  return (
    profile.isAdultOverride === null &&
    hasAdultLimits(profile, localDate) &&
    profile.weightKg < ADULT_RULES.choiceBelowWeightKg
  );
}

/** Until the choice of limits is made, the lower, weight-based ones apply. */
export function applyDefaultLimitsChoice<P extends DosingProfile>(
  profile: P,
  localDate: string,
): P {
  return needsLimitsChoice(profile, localDate)
    ? { ...profile, isAdultOverride: false }
    : profile;
}

export function findContraindication({
  profile,
  drug,
  localDate,
}: LimitsInput): Contraindication | null {
  const rules = DRUG_RULES[drug];
  if (profile.excludedDrugs?.includes(drug)) {
    return 'excluded';
  }
  if (getAgeInMonths(profile.birthDate, localDate) < rules.minAgeMonths) {
    return 'age';
  }
  return profile.weightKg < rules.minWeightKg ? 'weight' : null;
}

/**
 * A contraindicated drug has limits too, because a prescribed dose can be logged.
 * Both amounts round down, so `dailyMaxCount` full doses never exceed `dailyMaxMg`.
 */
export function getDoseLimits(input: LimitsInput): DoseLimits {
  const { profile, drug, localDate } = input;
  const rules = DRUG_RULES[drug];
  const getLimitMg = (mgPerKg: number, adultMg: number): number =>
    hasAdultLimits(profile, localDate)
      ? adultMg
      : Math.min(calculateWeightBasedMg(profile.weightKg, mgPerKg), adultMg);

  return {
    isContraindicated: findContraindication(input) !== null,
    singleMaxMg: getLimitMg(rules.singleMgPerKg, rules.adultSingleMg),
    dailyMaxMg: getLimitMg(rules.dailyMgPerKg, rules.adultDailyMg),
    dailyMaxCount: rules.dailyMaxCount,
    intervalHours: rules.intervalHours,
  };
}
