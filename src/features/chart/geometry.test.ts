import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '../../shared/datetime';
import { DRUGS } from '../../shared/schemas';
import {
  createDose,
  createTemperature,
  LONDON_LOCALE,
} from '../../testing/fixtures';
import { computeChartGeometry } from './geometry';
import { estimateTextWidth } from './labels';
import { findNearestItem } from './selection';
import type { ChartGeometry, ChartInput } from './types';

const START_MS = Date.parse('2027-01-12T00:00:00Z');

const getTimestamp = (hours: number) => toTimestamp(START_MS + hours * HOUR_MS);
const createReading = (hours: number, celsius: number) =>
  createTemperature({ takenAt: getTimestamp(hours), celsius });
const createDoseAt = (hours: number, overrides = {}) =>
  createDose({ givenAt: getTimestamp(hours), ...overrides });
const createRange = (spanMs: number, fromMs = START_MS) => ({
  fromMs,
  toMs: fromMs + spanMs,
});
const getTickTexts = (ticks: { label: { text: string } }[]) =>
  ticks.map(tick => tick.label.text);
const countSegments = (path: string) => path.split('M').length - 1;

function computeGeometry(overrides: Partial<ChartInput> = {}) {
  return computeChartGeometry({
    temperatures: [],
    doses: [],
    range: createRange(DAY_MS),
    width: 334,
    height: 220,
    unit: 'C',
    thresholdC: 38,
    locale: LONDON_LOCALE,
    ...overrides,
  });
}

function expectNoOverlap(boxes: { x: number; width: number }[], width: number) {
  let occupiedUntilX = 0;
  for (const box of boxes) {
    expect(box.x - box.width / 2).toBeGreaterThanOrEqual(occupiedUntilX);
    occupiedUntilX = box.x + box.width / 2;
  }
  expect(occupiedUntilX).toBeLessThanOrEqual(width);
}

describe('points and lines', () => {
  test('the distance between points is proportional to time', () => {
    const temperatures = [0, 1, 4].map(hours => createReading(hours, 38));
    const [first, second, third] = computeGeometry({ temperatures }).points;
    expect(third!.x - second!.x).toBeCloseTo(3 * (second!.x - first!.x));
  });

  test('entries outside the range are omitted', () => {
    const { points, markers } = computeGeometry({
      temperatures: [createReading(-1, 41), createReading(24, 38)],
      doses: [createDoseAt(25)],
    });
    expect(points.map(point => point.temperature.celsius)).toEqual([38]);
    expect(markers).toEqual([]);
  });

  test('a gap of more than 8 h is not solid', () => {
    const temperatures = [0, 8, 17, 18].map(hours => createReading(hours, 38));
    const { solidPath, gapPath } = computeGeometry({ temperatures });
    expect(countSegments(solidPath)).toBe(2);
    expect(countSegments(gapPath)).toBe(1);
  });

  test('a single point is centred', () => {
    const { points, plot } = computeGeometry({
      temperatures: [createReading(0, 38)],
      range: createRange(0),
    });
    expect(points[0]!.x).toBeCloseTo((plot.left + plot.right) / 2);
  });

  test('the peak label is above the highest point and inside the plot', () => {
    const { peakLabel, points, fontSize } = computeGeometry({
      temperatures: [createReading(1, 38), createReading(2, 43)],
    });
    expect(peakLabel).toMatchObject({ text: '43.0', band: 'veryHigh' });
    expect(peakLabel!.y).toBeLessThan(points[1]!.y);
    expect(peakLabel!.y).toBeGreaterThan(fontSize * 0.72);
  });

  test('the peak label shows a value as typed in °F', () => {
    const temperatures = [
      { ...createReading(1, 38.3), enteredFahrenheit: 101 },
    ];
    const { peakLabel } = computeGeometry({ temperatures, unit: 'F' });
    expect(peakLabel!.text).toBe('101.0');
  });
});

describe('temperature axis', () => {
  test.each([
    ['C', ['37°', '38°', '39°', '40°']],
    ['F', ['99°', '100°', '101°', '102°', '103°', '104°']],
  ] as const)('ticks are whole degrees in °%s', (unit, expected) => {
    const { temperatureTicks } = computeGeometry({ unit });
    expect(getTickTexts(temperatureTicks)).toEqual(expected);
  });

  test('the threshold line and the fever band follow the threshold', () => {
    const { thresholdY, bands, points } = computeGeometry({
      temperatures: [createReading(1, 37.5)],
      thresholdC: 37.5,
    });
    const feverBand = bands.find(({ band }) => band === 'fever')!;
    expect(thresholdY).toBe(points[0]!.y);
    expect(feverBand.y + feverBand.height).toBeCloseTo(thresholdY);
  });

  test('extreme readings reveal their bands', () => {
    const temperatures = [createReading(1, 34), createReading(2, 41)];
    expect(
      computeGeometry({ temperatures }).bands.map(({ band }) => band),
    ).toEqual(['veryHigh', 'high', 'fever', 'low']);
  });
});

describe('time axis', () => {
  test('ticks are round hours in the zone of the device', () => {
    const { timeTicks } = computeGeometry({
      locale: { ...LONDON_LOCALE, timeZone: 'Asia/Kolkata' },
    });
    expect(getTickTexts(timeTicks)).toEqual(['06:00', '12:00', '18:00', 'Wed']);
    expect(timeTicks[0]!.epochMs).toBe(START_MS + 30 * MINUTE_MS);
  });

  test('ticks follow the 12 h setting', () => {
    const locale = { ...LONDON_LOCALE, uses24HourClock: false };
    expect(getTickTexts(computeGeometry({ locale }).timeTicks)).toContain(
      '12:00 PM',
    );
  });

  test('day ticks stay at local midnight across a daylight-saving change', () => {
    const { timeTicks } = computeGeometry({
      range: createRange(3 * DAY_MS, Date.parse('2027-03-26T12:00:00Z')),
    });
    expect(timeTicks.map(({ epochMs }) => toTimestamp(epochMs))).toEqual([
      '2027-03-27T00:00:00.000Z',
      '2027-03-28T00:00:00.000Z',
      '2027-03-28T23:00:00.000Z',
    ]);
  });

  test('every range has tick labels, and none overlap', () => {
    const inputs = fc.record({
      offsetHours: fc.integer({ min: 0, max: 365 * 24 }),
      spanHours: fc.oneof(fc.nat(100), fc.nat(1000 * 24)),
      width: fc.integer({ min: 264, max: 700 }),
      fontSize: fc.constantFrom(12, 19.2),
      unit: fc.constantFrom('C', 'F'),
      uses24HourClock: fc.boolean(),
    });
    const property = fc.property(inputs, input => {
      const { offsetHours, spanHours, uses24HourClock, ...layout } = input;
      const { timeTicks } = computeGeometry({
        ...layout,
        range: createRange(
          spanHours * HOUR_MS,
          START_MS + offsetHours * HOUR_MS,
        ),
        locale: { ...LONDON_LOCALE, uses24HourClock },
      });
      const boxes = timeTicks.map(({ label }) => ({
        x: label.x,
        width: estimateTextWidth(label.text, layout.fontSize),
      }));
      expect(boxes.length).toBeGreaterThan(0);
      expectNoOverlap(boxes, layout.width);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('dose markers', () => {
  const getMarkerTexts = ({ markers }: ChartGeometry) => getTickTexts(markers);

  test('each drug has its own lane', () => {
    const geometry = computeGeometry({
      doses: [createDoseAt(6), createDoseAt(6, { drug: 'ibuprofen' })],
    });
    const [upper, lower] = geometry.markers;
    expect(getMarkerTexts(geometry)).toEqual(['P', 'I']);
    expect(lower!.y - upper!.y).toBeGreaterThan(upper!.height);
  });

  test('doses too close to draw apart share a marker with their count', () => {
    const doses = [6, 6.5, 18].map(hours => createDoseAt(hours));
    expect(getMarkerTexts(computeGeometry({ doses }))).toEqual(['P×2', 'P']);
  });

  test('only a marker with a flagged dose has a flag', () => {
    const { markers } = computeGeometry({
      doses: [
        createDoseAt(6),
        createDoseAt(6.5, { flagged: true }),
        createDoseAt(18),
      ],
    });
    expect(markers.map(({ flag }) => flag !== null)).toEqual([true, false]);
  });

  test.each([14, 180])(
    'over %i days, markers hold every dose without overlap',
    dayCount => {
      const doses = Array.from({ length: dayCount * 8 }, (_, index) =>
        createDoseAt(index * 3, { drug: DRUGS[index % 2] }),
      );
      const { markers, width } = computeGeometry({
        doses,
        range: createRange(dayCount * DAY_MS),
      });
      expect(markers.flatMap(marker => marker.doses)).toHaveLength(
        doses.length,
      );
      for (const drug of DRUGS) {
        expectNoOverlap(
          markers.filter(marker => marker.drug === drug),
          width,
        );
      }
    },
  );
});

describe('findNearestItem', () => {
  const geometry = computeGeometry({
    temperatures: [createReading(2, 38), createReading(20, 39)],
    doses: [createDoseAt(12)],
  });

  test('a tap on the plot selects the nearest point', () => {
    const tap = { x: geometry.markers[0]!.x + 20, y: geometry.plot.bottom - 1 };
    expect(findNearestItem(geometry, tap)).toBe(geometry.points[1]);
  });

  test('a tap below the plot selects the nearest marker', () => {
    const tap = { x: geometry.points[0]!.x, y: geometry.plot.bottom + 1 };
    expect(findNearestItem(geometry, tap)).toBe(geometry.markers[0]);
  });
});
