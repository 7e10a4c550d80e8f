import { formatMg, formatWeight } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import type { Strength } from '../../shared/schemas';
import {
  applyDefaultLimitsChoice,
  DRUG_RULES,
  getDeliveredMg,
  getQuantityForMg,
  hasAdultLimits,
} from '../dosing';
import type { DoseReview } from './doseReview';

function getCalculationKind(
  review: DoseReview,
): 'byWeight' | 'capped' | 'adult' {
  const { profile, drug, localDate, weightKg, assessment } = review;
  const { adultSingleMg, singleMgPerKg } = DRUG_RULES[drug];
  if (assessment.limits.singleMaxMg < adultSingleMg) {
    return 'byWeight';
  }
  const dosingProfile = applyDefaultLimitsChoice(
    { ...profile, weightKg },
    localDate,
  );
  // An edited entry can have adult limits that the profile no longer has.
  const isCapped =
    !hasAdultLimits(dosingProfile, localDate) &&
    weightKg * singleMgPerKg >= adultSingleMg;
  return isCapped ? 'capped' : 'adult';
}

/** "15 mg per kg × 16 kg = 240 mg.", with "up to" when `strength` cannot deliver the dose exactly. */
export function describeCalculation(
  review: DoseReview,
  strength: Strength | null,
): string {
  const { singleMaxMg } = review.assessment.limits;
  const isRounded =
    strength !== null &&
    getDeliveredMg(getQuantityForMg(singleMaxMg, strength), strength) <
      singleMaxMg;
  const kind = getCalculationKind(review);
  const mg = formatMg(singleMaxMg);
  return i18n.t(`dose:calculation.${kind}`, {
    mgPerKg: formatMg(DRUG_RULES[review.drug].singleMgPerKg),
    weight: formatWeight(review.weightKg, 'kg'),
    dose:
      isRounded && kind !== 'capped'
        ? i18n.t('dose:calculation.upTo', { mg })
        : mg,
  });
}
