import { DAY_MS, HOUR_MS } from '../../shared/datetime';
import type { ChartEntries, TimeRange } from './types';

export const RANGE_NAMES = ['day', 'threeDays', 'all'] as const;
export type RangeName = (typeof RANGE_NAMES)[number];

const MIN_SPAN_MS = 6 * HOUR_MS;
const SPAN_MS_BY_NAME = { day: DAY_MS, threeDays: 3 * DAY_MS };

/** From the first to the last entry; `null` without entries. */
export function findEntriesRange({
  temperatures,
  doses,
}: ChartEntries): TimeRange | null {
  const timesMs = [
    temperatures[0]?.takenAt,
    temperatures.at(-1)?.takenAt,
    doses[0]?.givenAt,
    doses.at(-1)?.givenAt,
  ].flatMap(time => (time ? Date.parse(time) : []));
  return timesMs.length > 0
    ? { fromMs: Math.min(...timesMs), toMs: Math.max(...timesMs) }
    : null;
}

/** The range `name` that ends at `endMs`, or at the last entry if that is later. `all` is `entriesRange`. */
export function getNamedRange(
  name: RangeName,
  entriesRange: TimeRange,
  endMs: number,
): TimeRange {
  if (name === 'all') {
    return entriesRange;
  }
  const toMs = Math.max(endMs, entriesRange.toMs);
  return { fromMs: toMs - SPAN_MS_BY_NAME[name], toMs };
}

/** Widens a short range about its middle, so that a single entry is centred on a labelled axis. */
export function widenRange({ fromMs, toMs }: TimeRange): TimeRange {
  const paddingMs = Math.max(0, MIN_SPAN_MS - (toMs - fromMs)) / 2;
  return { fromMs: fromMs - paddingMs, toMs: toMs + paddingMs };
}

export function filterEntries(
  { temperatures, doses }: ChartEntries,
  { fromMs, toMs }: TimeRange,
): ChartEntries {
  const isInRange = (time: string): boolean => {
    const epochMs = Date.parse(time);
    return epochMs >= fromMs && epochMs <= toMs;
  };
  return {
    temperatures: temperatures.filter(({ takenAt }) => isInRange(takenAt)),
    doses: doses.filter(({ givenAt }) => isInRange(givenAt)),
  };
}
