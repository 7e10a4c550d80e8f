import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type { TemperatureEntry } from '../../shared/schemas';
import type { Position } from './types';

/** A smaller variation does not fill the height. */
const MIN_SPAN_CELSIUS = 1.5;

type SparklineInput = {
  /** Oldest first. */
  temperatures: readonly TemperatureEntry[];
  width: number;
  height: number;
  padding: number;
};

export type SparklineGeometry = { path: string; lastPoint: Position };

/** `null` for fewer than two readings, which have no trend. */
export function computeSparkline({
  temperatures,
  width,
  height,
  padding,
}: SparklineInput): SparklineGeometry | null {
  if (temperatures.length < 2) {
    return null;
  }
  const timesMs = temperatures.map(({ takenAt }) => Date.parse(takenAt));
  const values = temperatures.map(({ celsius }) => celsius);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, MIN_SPAN_CELSIUS - (max - min)) / 2;
  const getX = scaleLinear(
    [timesMs[0]!, timesMs.at(-1)!],
    [padding, width - padding],
  );
  const getY = scaleLinear(
    [min - margin, max + margin],
    [height - padding, padding],
  );
  const points = values.map((celsius, index): [number, number] => [
    getX(timesMs[index]!),
    getY(celsius),
  ]);
  const [x, y] = points.at(-1)!;
  return { path: line().digits(1)(points)!, lastPoint: { x, y } };
}
