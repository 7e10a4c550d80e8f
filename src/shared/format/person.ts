import { formatAge } from '../datetime';
import { i18n } from '../i18n';
import { convertKgToUnit, convertUnitToKg, formatNumber } from '../numbers';
import type { Profile, WeightUnit } from '../schemas';

const WEIGHT_DECIMAL_COUNTS = { kg: 2, lb: 1 } as const;

/** The number alone. */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  return formatNumber(
    convertKgToUnit(weightKg, unit),
    WEIGHT_DECIMAL_COUNTS[unit],
  );
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return i18n.t(`format:weight.${unit}`, {
    value: formatWeightValue(weightKg, unit),
  });
}

/** Raises a minimum to the next weight that `unit` can show: 5 kg would print as 11 lb, which is below it. */
export function roundUpWeightKg(weightKg: number, unit: WeightUnit): number {
  const factor = 10 ** WEIGHT_DECIMAL_COUNTS[unit];
  const weight = Math.ceil(convertKgToUnit(weightKg, unit) * factor) / factor;
  return convertUnitToKg(weight, unit);
}

/** "4 years · 16 kg". */
export function formatAgeAndWeight(
  profile: Pick<Profile, 'birthDate' | 'weightKg'>,
  localDate: string,
  unit: WeightUnit,
): string {
  const age = formatAge(profile.birthDate, localDate);
  return `${age} · ${formatWeight(profile.weightKg, unit)}`;
}
