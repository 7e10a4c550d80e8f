import { groupBy } from '../../shared/collections';
import type { ChartEntries, TimeRange } from '../chart';
import { findPeakTemperature } from '../temperature';
import type { ReportChart } from './types';

/** More marks than this are slow to draw and cannot be told apart. */
const MAX_CHART_ENTRY_COUNT = 400;
const INTERVAL_COUNT = 100;

/** Above `MAX_CHART_ENTRY_COUNT`, keeps only the highest reading of each interval of `range`. */
export function createReportChart(
  entries: ChartEntries,
  range: TimeRange,
): ReportChart {
  const { temperatures, doses } = entries;
  if (temperatures.length + doses.length <= MAX_CHART_ENTRY_COUNT) {
    return { ...entries, range, isCondensed: false };
  }
  const intervalMs = (range.toMs - range.fromMs + 1) / INTERVAL_COUNT;
  const intervals = groupBy(temperatures, ({ takenAt }) =>
    Math.floor((Date.parse(takenAt) - range.fromMs) / intervalMs),
  );
  return {
    temperatures: Array.from(intervals.values()).flatMap(
      interval => findPeakTemperature(interval) ?? [],
    ),
    doses: [],
    range,
    isCondensed: true,
  };
}
