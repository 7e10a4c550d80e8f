import type { DoseLimits } from '../../shared/schemas';
import { DOSE_WINDOW_MS } from './rules';
import type { DoseRecord } from './types';

export type TimedDose = { givenAtMs: number; mg: number };

export type WindowTotals = { windowDoseCount: number; windowTotalMg: number };

export function toTimedDose(dose: Omit<DoseRecord, 'drug'>): TimedDose {
  return { givenAtMs: Date.parse(dose.givenAt), mg: dose.mg };
}

/** Returns a new array, ascending by time. */
export function toSortedDoses(doses: readonly DoseRecord[]): TimedDose[] {
  return doses.map(toTimedDose).sort((a, b) => a.givenAtMs - b.givenAtMs);
}

/** The doses that have not left the window at `atMs`, including those after `atMs`. */
export function filterUnexpiredDoses(
  doses: readonly TimedDose[],
  atMs: number,
): TimedDose[] {
  return doses.filter(dose => dose.givenAtMs > atMs - DOSE_WINDOW_MS);
}

export function sumDoses(doses: readonly TimedDose[]): WindowTotals {
  return {
    windowDoseCount: doses.length,
    windowTotalMg: doses.reduce((totalMg, dose) => totalMg + dose.mg, 0),
  };
}

export function exceedsDailyLimits(
  totals: WindowTotals,
  limits: DoseLimits,
): boolean {
  return (
    totals.windowDoseCount > limits.dailyMaxCount ||
    totals.windowTotalMg > limits.dailyMaxMg
  );
}
