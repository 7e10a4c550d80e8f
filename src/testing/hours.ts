import { HOUR_MS, toTimestamp } from '../shared/datetime';
import type { DoseEntry } from '../shared/schemas';
import { createDose } from './fixtures';

export const BASE_DATE = '2027-01-12';

/** The instant `hourOffset` hours after 00:00 UTC on `BASE_DATE`. */
export function getHourMs(hourOffset: number): number {
  return Date.parse(BASE_DATE) + hourOffset * HOUR_MS;
}

export function getHourTimestamp(hourOffset: number): string {
  return toTimestamp(getHourMs(hourOffset));
}

/** One dose at each of `hourOffsets`. */
export function createDosesAtHours(
  hourOffsets: number[],
  overrides: Partial<DoseEntry> = {},
): DoseEntry[] {
  return hourOffsets.map(hourOffset =>
    createDose({ givenAt: getHourTimestamp(hourOffset), ...overrides }),
  );
}
