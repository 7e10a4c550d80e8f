import { roundToDecimals } from '../../shared/numbers';
import type { TemperatureUnit } from '../../shared/schemas';
import { getDisplayTemperature, type TemperatureReading } from './display';

export type TemperatureTrend = {
  direction: 'rising' | 'falling' | 'steady';
  /** The absolute difference of the displayed values, with one decimal. */
  difference: number;
};

export function getTemperatureTrend(
  previous: TemperatureReading,
  latest: TemperatureReading,
  unit: TemperatureUnit,
): TemperatureTrend {
  const change =
    getDisplayTemperature(latest, unit) - getDisplayTemperature(previous, unit);
  const difference = roundToDecimals(Math.abs(change), 1);
  if (difference === 0) {
    return { direction: 'steady', difference };
  }
  return { direction: change > 0 ? 'rising' : 'falling', difference };
}

type TimedReading = TemperatureReading & { takenAt: string };

/** Positive when `a` ranks above `b`. Two typed °F values can share one `celsius`. */
function comparePeakRank(a: TimedReading, b: TimedReading): number {
  return (
    a.celsius - b.celsius ||
    getDisplayTemperature(a, 'F') - getDisplayTemperature(b, 'F') ||
    Date.parse(b.takenAt) - Date.parse(a.takenAt)
  );
}

/** The highest reading of `entries`, in any order. A tie returns the earliest. */
export function findPeakTemperature<Entry extends TimedReading>(
  entries: readonly Entry[],
): Entry | null {
  return entries.reduce<Entry | null>(
    (peak, entry) =>
      peak === null || comparePeakRank(entry, peak) > 0 ? entry : peak,
    null,
  );
}
