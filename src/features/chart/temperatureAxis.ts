import { scaleLinear } from 'd3-scale';

import { i18n } from '../../shared/i18n';
import type { TemperatureEntry, TemperatureUnit } from '../../shared/schemas';
import {
  getDisplayTemperature,
  HIGH_BAND_MIN_CELSIUS,
  NORMAL_BAND_MIN_CELSIUS,
  type TemperatureBand,
  type TemperatureReading,
  VERY_HIGH_BAND_MIN_CELSIUS,
} from '../temperature';
import { createLabel } from './labels';
import type { Box, ChartBand, TemperatureTick } from './types';

/** Always visible, so that small changes do not fill the plot and charts stay comparable. */
const MIN_DOMAIN_CELSIUS = [37, 40];
const TICK_STEPS = [1, 2, 5];
const MIN_TICK_SPACING_EM = 1.6;
/** Room above the highest reading for the peak label. */
const TOP_PADDING_EM = 2;
const BOTTOM_PADDING_EM = 0.9;

type AxisInput = {
  temperatures: readonly TemperatureEntry[];
  unit: TemperatureUnit;
  thresholdC: number;
  plot: Box;
  fontSize: number;
};

export type TemperatureAxis = {
  getY: (reading: TemperatureReading) => number;
  ticks: TemperatureTick[];
  bands: ChartBand[];
};

function computeBands(
  getY: TemperatureAxis['getY'],
  { thresholdC, plot }: AxisInput,
): ChartBand[] {
  const getEdgeY = (celsius: number): number =>
    Math.max(plot.top, Math.min(getY({ celsius }), plot.bottom));
  const veryHighY = getEdgeY(VERY_HIGH_BAND_MIN_CELSIUS);
  const highY = getEdgeY(HIGH_BAND_MIN_CELSIUS);
  const edges: [TemperatureBand, top: number, bottom: number][] = [
    ['veryHigh', plot.top, veryHighY],
    ['high', veryHighY, highY],
    ['fever', highY, getEdgeY(thresholdC)],
    ['low', getEdgeY(NORMAL_BAND_MIN_CELSIUS), plot.bottom],
  ];
  return edges
    .map(([band, top, bottom]) => ({ band, y: top, height: bottom - top }))
    .filter(({ height }) => height > 0);
}

/** The scale is linear in `unit`, so that ticks fall on whole degrees of that unit. */
export function computeTemperatureAxis(input: AxisInput): TemperatureAxis {
  const { temperatures, unit, plot, fontSize } = input;
  const values = [
    ...MIN_DOMAIN_CELSIUS.map(celsius => ({ celsius })),
    ...temperatures,
  ].map(reading => getDisplayTemperature(reading, unit));
  const scale = scaleLinear(
    [
      values.reduce((left, right) => Math.min(left, right)),
      values.reduce((left, right) => Math.max(left, right)),
    ],
    [
      plot.bottom - BOTTOM_PADDING_EM * fontSize,
      plot.top + TOP_PADDING_EM * fontSize,
    ],
  );
  const getY: TemperatureAxis['getY'] = reading =>
    scale(getDisplayTemperature(reading, unit));

  const degreeHeight = scale(0) - scale(1);
  const step =
    TICK_STEPS.find(
      candidate => candidate * degreeHeight >= MIN_TICK_SPACING_EM * fontSize,
    ) ?? 10;
  const lowest = Math.ceil(scale.invert(plot.bottom) / step) * step;
  const highest = scale.invert(plot.top + fontSize / 2);
  const ticks: TemperatureTick[] = [];
  for (let value = lowest; value <= highest; value += step) {
    const y = scale(value);
    const center = { x: (plot.left - fontSize / 2) / 2, y };
    const text = i18n.t('chart:degrees', { value });
    ticks.push({ y, label: createLabel(text, center, fontSize) });
  }

  return { getY, ticks, bands: computeBands(getY, input) };
}
