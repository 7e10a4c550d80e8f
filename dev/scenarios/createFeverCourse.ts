import { roundToDecimals } from '../../src/shared/numbers';
import type { EntrySample } from './createScenarioBuilder';

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;

const STEP_MINUTES = 190;

type Course = {
  entryCount: number;
  endMinutesAgo: number;
  peakCelsius: number;
};

/** A fever that swings and subsides. Of every five entries, three are readings and one is each drug. */
export function createFeverCourse({
  entryCount,
  endMinutesAgo,
  peakCelsius,
}: Course): EntrySample[] {
  return Array.from({ length: entryCount }, (_, index): EntrySample => {
    const minutesAgo = endMinutesAgo + (entryCount - 1 - index) * STEP_MINUTES;
    if (index % 5 === 1) {
      return { minutesAgo, drug: 'paracetamol' };
    }
    if (index % 5 === 3) {
      return { minutesAgo, drug: 'ibuprofen' };
    }
    const decline = (index / entryCount) ** 2 * (peakCelsius - 37.4);
    const swing = 0.5 * (1 + Math.cos(index * 0.8));
    return {
      minutesAgo,
      celsius: roundToDecimals(peakCelsius - decline - swing, 1),
    };
  });
}
