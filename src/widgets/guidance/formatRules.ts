import { DAY_MS, formatDuration } from '../../shared/datetime';
import { formatWeight } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import type { WeightUnit } from '../../shared/schemas';

/** "1 day", "3 days". */
export function formatDays(dayCount: number): string {
  return formatDuration(dayCount * DAY_MS, 'spoken');
}

/** The rules are defined in kg, so `unit` lb gives "4 kg (8.8 lb)". */
export function formatRuleWeight(weightKg: number, unit: WeightUnit): string {
  const kg = formatWeight(weightKg, 'kg');
  return unit === 'kg'
    ? kg
    : i18n.t('guidance:rules.weightInBothUnits', {
        kg,
        lb: formatWeight(weightKg, 'lb'),
      });
}
