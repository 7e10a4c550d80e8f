import { formatAge } from '../datetime';
import { i18n } from '../i18n';
import { convertKgToUnit, formatNumber } from '../numbers';
import type { Profile, WeightUnit } from '../schemas';

/** The number alone: up to two decimals in kg, one in lb. */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  return formatNumber(convertKgToUnit(weightKg, unit), unit === 'kg' ? 2 : 1);
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return i18n.t(`format:weight.${unit}`, {
    value: formatWeightValue(weightKg, unit),
  });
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
