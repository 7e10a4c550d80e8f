import { groupBy } from '../../shared/collections';
import { DAY_MS } from '../../shared/datetime';
import type { DoseEntry } from '../../shared/schemas';
import { assessStoredDose } from '../dosing';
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
