import { DAY_MS } from '../../shared/datetime';
import { type DoseEntry, FLAG_REASONS } from '../../shared/schemas';
import { assessStoredDose } from '../dosing';
import { groupBy } from './groupBy';
import type { FlaggedDose } from './types';

const getDayIndex = (dose: DoseEntry): number =>
  Math.floor(Date.parse(dose.givenAt) / DAY_MS);

/** Assesses each flagged dose against the `profileDoses` of the adjacent UTC days only, which keeps the cost linear. */
export function assessFlaggedDoses(
  doses: readonly DoseEntry[],
  profileDoses: readonly DoseEntry[],
): FlaggedDose[] {
  const dosesByDayIndex = groupBy(profileDoses, getDayIndex);
  return doses
    .filter(dose => dose.flagged)
    .map(dose => {
      const nearbyDoses = [-1, 0, 1].flatMap(
        offset => dosesByDayIndex.get(getDayIndex(dose) + offset) ?? [],
      );
      return { dose, assessment: assessStoredDose(dose, nearbyDoses) };
    });
}

/** Lower is more severe: urgent doses, then the order of `FLAG_REASONS`. */
function getSeverityRank({ dose, assessment }: FlaggedDose): number {
  return assessment.isUrgent
    ? -1
    : FLAG_REASONS.findIndex(reason => reason === dose.flagReason);
}

/** Separates the `count` most severe doses from the rest; a tie prefers the later dose. Both lists stay oldest first. */
export function splitBySeverity(
  flaggedDoses: readonly FlaggedDose[],
  count: number,
): { mostSevere: FlaggedDose[]; remaining: FlaggedDose[] } {
  const selection = new Set(
    [...flaggedDoses]
      .reverse()
      .sort((left, right) => getSeverityRank(left) - getSeverityRank(right))
      .slice(0, count),
  );
  return {
    mostSevere: flaggedDoses.filter(flagged => selection.has(flagged)),
    remaining: flaggedDoses.filter(flagged => !selection.has(flagged)),
  };
}
