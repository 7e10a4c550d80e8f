import { FLAG_REASONS } from '../../../shared/schemas';
import type { FlaggedDose } from '../types';

/** The flagged entries precede the daily totals. This many lines leave room for both on page one. */
const MAX_LINE_COUNT = 10;
const MIN_ROW_LINE_COUNT = 2;

/** Lower is more severe: urgent doses, then the order of `FLAG_REASONS`. */
function getReasonRank({ assessment }: FlaggedDose): number {
  return assessment.isUrgent
    ? -1
    : FLAG_REASONS.findIndex(reason => assessment.reasons.includes(reason));
}

function getLimitRatio({ dose, assessment }: FlaggedDose): number {
  const { singleMaxMg, dailyMaxMg } = assessment.limits;
  return Math.max(dose.mg / singleMaxMg, assessment.windowTotalMg / dailyMaxMg);
}

function compareSeverity(left: FlaggedDose, right: FlaggedDose): number {
  return (
    getReasonRank(left) - getReasonRank(right) ||
    getLimitRatio(right) - getLimitRatio(left) ||
    Date.parse(right.dose.givenAt) - Date.parse(left.dose.givenAt)
  );
}

/** Separates the most severe doses that fit in `MAX_LINE_COUNT` from the rest. Both lists keep the order of `flaggedDoses`. */
export function splitBySeverity(flaggedDoses: readonly FlaggedDose[]): {
  mostSevere: FlaggedDose[];
  remaining: FlaggedDose[];
} {
  const selection = new Set<FlaggedDose>();
  let lineCount = 0;
  for (const flagged of [...flaggedDoses].sort(compareSeverity)) {
    lineCount += Math.max(
      MIN_ROW_LINE_COUNT,
      flagged.assessment.reasons.length,
    );
    if (lineCount > MAX_LINE_COUNT) {
      break;
    }
    selection.add(flagged);
  }
  return {
    mostSevere: flaggedDoses.filter(flagged => selection.has(flagged)),
    remaining: flaggedDoses.filter(flagged => !selection.has(flagged)),
  };
}
