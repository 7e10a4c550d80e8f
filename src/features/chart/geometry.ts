import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { HOUR_MS } from '../../shared/datetime';
import { DRUGS } from '../../shared/schemas';
import {
  findPeakTemperature,
  formatTemperatureValue,
  getTemperatureBand,
} from '../temperature';
import { clampCenter, createLabel, estimateTextWidth } from './labels';
import { computeMarkers } from './markers';
import { filterEntries, widenRange } from './ranges';
import { computeTemperatureAxis } from './temperatureAxis';
import { computeTimeTicks } from './timeAxis';
import type { Box, ChartGeometry, ChartInput, ChartPoint } from './types';

export const DEFAULT_CHART_FONT_SIZE = 12;

/** Readings further apart say nothing about the time between them. */
const MAX_SOLID_GAP_MS = 8 * HOUR_MS;
const MARKER_SIZE_EM = 1.7;
const MARKER_FONT_SIZE_EM = 0.88;
const LANE_GAP = 6;
const TIME_AXIS_HEIGHT_EM = 1.8;
const POINT_RADIUS = { min: 1.5, max: 4.5 };
/** The radius of the ring around a selected point. */
const PEAK_LABEL_CLEARANCE = 9;

const createPath = line<ChartPoint | null>()
  .defined(point => point !== null)
  .x(point => point!.x)
  .y(point => point!.y)
  .digits(1);

function computePaths(
  points: ChartPoint[],
): Pick<ChartGeometry, 'solidPath' | 'gapPath'> {
  const solidSegments: (ChartPoint | null)[] = [];
  const gapSegments: (ChartPoint | null)[] = [];
  points.slice(1).forEach((point, index) => {
    const previous = points[index]!;
    const gapMs =
      Date.parse(point.temperature.takenAt) -
      Date.parse(previous.temperature.takenAt);
    const segments = gapMs > MAX_SOLID_GAP_MS ? gapSegments : solidSegments;
    segments.push(previous, point, null);
  });
  return {
    solidPath: createPath(solidSegments) ?? '',
    gapPath: createPath(gapSegments) ?? '',
  };
}

function computePointRadius(pointCount: number, plot: Box): number {
  const radius = (plot.right - plot.left) / (pointCount + 1) / 2;
  return Math.max(POINT_RADIUS.min, Math.min(radius, POINT_RADIUS.max));
}

/** The label is above the highest point, where no other point or line can be. */
function computePeakLabel(
  points: ChartPoint[],
  plot: Box,
  { unit, fontSize = DEFAULT_CHART_FONT_SIZE }: ChartInput,
): ChartGeometry['peakLabel'] {
  const peak = findPeakTemperature(points.map(point => point.temperature));
  const peakPoint = points.find(point => point.temperature === peak);
  if (!peakPoint) {
    return null;
  }
  const text = formatTemperatureValue(peakPoint.temperature, unit);
  const center = {
    x: clampCenter(peakPoint.x, estimateTextWidth(text, fontSize) + 4, plot),
    y: peakPoint.y - PEAK_LABEL_CLEARANCE - fontSize * 0.6,
  };
  return { ...createLabel(text, center, fontSize), band: peakPoint.band };
}

/**
 * Computes every coordinate and text of the temperature chart, for the screen and the PDF.
 * From the top: the plot, a lane for each drug that was given, and the time labels.
 */
export function computeChartGeometry(input: ChartInput): ChartGeometry {
  const { width, height, unit, thresholdC, locale } = input;
  const fontSize = input.fontSize ?? DEFAULT_CHART_FONT_SIZE;
  const { temperatures, doses } = filterEntries(input, input.range);
  const range = widenRange(input.range);

  const drugs = DRUGS.filter(drug => doses.some(dose => dose.drug === drug));
  const markerSize = MARKER_SIZE_EM * fontSize;
  const markerFontSize = MARKER_FONT_SIZE_EM * fontSize;
  const laneHeight = markerSize + LANE_GAP;
  const plot = {
    left:
      estimateTextWidth(unit === 'C' ? '40°' : '100°', fontSize) +
      fontSize * 0.7,
    right: width,
    top: 0,
    bottom: height - TIME_AXIS_HEIGHT_EM * fontSize - drugs.length * laneHeight,
  };
  // Room for half a time label at each end.
  const inset = estimateTextWidth('00:00', fontSize) / 2 + 1;
  const getX = scaleLinear(
    [range.fromMs, range.toMs],
    [plot.left + inset, plot.right - inset],
  );
  const { getY, ticks, bands } = computeTemperatureAxis({
    temperatures,
    unit,
    thresholdC,
    plot,
    fontSize,
  });
  const points = temperatures.map(temperature => ({
    x: getX(Date.parse(temperature.takenAt)),
    y: getY(temperature),
    band: getTemperatureBand(temperature.celsius, thresholdC),
    temperature,
  }));

  return {
    width,
    height,
    fontSize,
    markerFontSize,
    plot,
    bands,
    temperatureTicks: ticks,
    timeTicks: computeTimeTicks({
      range,
      getX,
      labelY: height - fontSize * 0.7,
      chartWidth: width,
      fontSize,
      locale,
    }),
    thresholdY: getY({ celsius: thresholdC }),
    ...computePaths(points),
    points,
    pointRadius: computePointRadius(points.length, plot),
    peakLabel: computePeakLabel(points, plot, input),
    markers: drugs.flatMap((drug, index) =>
      computeMarkers(doses, {
        drug,
        y: plot.bottom + (index + 1) * laneHeight - markerSize / 2,
        markerSize,
        fontSize: markerFontSize,
        plot: { ...plot, right: plot.right - markerFontSize / 3 },
        getX,
      }),
    ),
  };
}
