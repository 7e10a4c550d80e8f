import {
  formatDuration,
  formatElapsedTime,
  formatTimeWithDay,
} from '../../shared/datetime';
import {
  formatInlineDrugName,
  formatMg,
  formatWeight,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import type { FlagReason } from '../../shared/schemas';
import { DRUG_RULES, findContraindication } from '../dosing';
import type { DoseReview } from './doseReview';

export type ViolationText = {
  /** Names the first reason. */
  title: string;
  /** One paragraph per reason, with its numbers. */
  paragraphs: string[];
};

function describeContraindication(review: DoseReview): string {
  const { profile, drug, localDate, weightKg, locale } = review;
  // An edited entry keeps its contraindication after the exclusion is removed from the profile.
  const cause =
    findContraindication({
      profile: { ...profile, weightKg },
      drug,
      localDate,
    }) ?? 'atLogging';
  return i18n.t(`dose:violation.contraindicated.${cause}`, {
    name: profile.name,
    drug: formatInlineDrugName(drug, locale.region),
    minAgeMonths: DRUG_RULES[drug].minAgeMonths,
    minWeight: formatWeight(DRUG_RULES[drug].minWeightKg, 'kg'),
  });
}

function describeDailyMax({ profile, assessment }: DoseReview): string {
  const { windowDoseCount, windowTotalMg, limits } = assessment;
  const isOverCount = windowDoseCount > limits.dailyMaxCount;
  const isOverMg = windowTotalMg > limits.dailyMaxMg;
  const exceededLimit = isOverCount ? (isOverMg ? 'both' : 'count') : 'mg';
  return i18n.t(`dose:violation.dailyMax.${exceededLimit}`, {
    name: profile.name,
    doseCount: windowDoseCount,
    maxCount: limits.dailyMaxCount,
    totalMg: formatMg(windowTotalMg),
    maxMg: formatMg(limits.dailyMaxMg),
  });
}

function describeSingleMax(review: DoseReview): string {
  return i18n.t('dose:violation.singleMax', {
    name: review.profile.name,
    mg: formatMg(review.amountResult.amount?.mg ?? 0),
    maxMg: formatMg(review.assessment.limits.singleMaxMg),
  });
}

function describeEarlyDose(review: DoseReview): string {
  const { profile, assessment, givenAtMs, nowMs, locale } = review;
  // `conflictingDose` is set whenever the reasons contain `early`.
  const dose = assessment.conflictingDose!;
  const relation =
    dose.position === 'before' && givenAtMs === nowMs
      ? 'elapsed'
      : dose.position;
  const conflict = i18n.t(`dose:violation.early.${relation}`, {
    name: profile.name,
    mg: formatMg(dose.mg),
    time: formatTimeWithDay(dose.givenAtMs, nowMs, locale),
    elapsed: formatElapsedTime(dose.givenAtMs, nowMs),
    gap: formatDuration(dose.gapMs),
  });
  const { intervalHours } = assessment.limits;
  return `${conflict} ${i18n.t('dose:violation.interval', { intervalHours })}`;
}

const DESCRIBERS: Record<FlagReason, (review: DoseReview) => string> = {
  contraindicated: describeContraindication,
  dailyMax: describeDailyMax,
  singleMax: describeSingleMax,
  early: describeEarlyDose,
};

/** Null when the dose violates no limit. */
export function describeViolations(review: DoseReview): ViolationText | null {
  const { reasons } = review.assessment;
  const [firstReason] = reasons;
  if (!firstReason) {
    return null;
  }
  return {
    title: i18n.t(`dose:violation.title.${firstReason}`, {
      drug: formatInlineDrugName(review.drug, review.locale.region),
    }),
    paragraphs: reasons.map(reason => DESCRIBERS[reason](review)),
  };
}
