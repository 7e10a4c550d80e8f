import {
  addDays,
  countDaysBetween,
  DAY_MS,
  type DeviceLocale,
  findEpochsMs,
  formatDate,
  formatTime,
  getLocalDate,
  getLocalDateTime,
  getStartOfDayMs,
  HOUR_MS,
} from '../../shared/datetime';
import { createLabel, estimateTextWidth } from './labels';
import type { TimeRange, TimeTick } from './types';

const HOUR_STEPS = [1, 2, 3, 6, 12];
const LABEL_GAP = 8;
/** Beyond this span, a day and month are ambiguous without the year. */
const MAX_SPAN_WITHOUT_YEAR_MS = 330 * DAY_MS;

type TimeAxis = {
  range: TimeRange;
  getX: (epochMs: number) => number;
  labelY: number;
  chartWidth: number;
  fontSize: number;
  locale: DeviceLocale;
};

type Candidate = { epochMs: number; text: string };

/** Every `step`th local date from `firstDate` to the end of the range. */
function listLocalDates(
  { range, locale }: TimeAxis,
  firstDate: string,
  step: number,
): string[] {
  const lastDate = getLocalDate(range.toMs, locale.timeZone);
  const dayCount = countDaysBetween(firstDate, lastDate);
  return Array.from({ length: Math.floor(dayCount / step) + 1 }, (_, index) =>
    addDays(firstDate, index * step),
  );
}

/** Local hours that are multiples of `step`. Midnight is labelled with the weekday. */
function listHourCandidates(axis: TimeAxis, step: number): Candidate[] {
  const { range, locale } = axis;
  const firstDate = getLocalDate(range.fromMs, locale.timeZone);
  return listLocalDates(axis, firstDate, 1).flatMap(date =>
    Array.from({ length: 24 / step }, (_, index) => {
      const time = `${String(index * step).padStart(2, '0')}:00`;
      const [epochMs] = findEpochsMs({ date, time }, locale.timeZone);
      const text =
        index === 0
          ? formatDate(date, 'weekday', locale)
          : formatTime(epochMs, locale);
      const exists = getLocalDateTime(epochMs, locale.timeZone).time === time;
      return exists ? [{ epochMs, text }] : [];
    }).flat(),
  );
}

/** The number of milliseconds that a label such as `text` needs on the axis. */
function getLabelSpanMs(axis: TimeAxis, text: string): number {
  const { range, getX, fontSize } = axis;
  const msPerPoint =
    (range.toMs - range.fromMs) / (getX(range.toMs) - getX(range.fromMs));
  return (estimateTextWidth(text, fontSize) + LABEL_GAP) * msPerPoint;
}

function listDayCandidates(axis: TimeAxis): Candidate[] {
  const { range, locale } = axis;
  const style =
    range.toMs - range.fromMs > MAX_SPAN_WITHOUT_YEAR_MS
      ? 'medium'
      : 'dayMonth';
  const widestText = formatDate('2000-12-28', style, locale);
  const step = Math.ceil(getLabelSpanMs(axis, widestText) / DAY_MS);
  // The date of the first midnight in the range.
  const firstDate = addDays(getLocalDate(range.fromMs - 1, locale.timeZone), 1);
  return listLocalDates(axis, firstDate, step).map(date => ({
    epochMs: getStartOfDayMs(date, locale.timeZone),
    text: formatDate(date, style, locale),
  }));
}

function listCandidates(axis: TimeAxis): Candidate[] {
  const widestText = formatTime(12 * HOUR_MS, {
    ...axis.locale,
    timeZone: 'UTC',
  });
  const labelSpanMs = getLabelSpanMs(axis, widestText);
  const hourStep = HOUR_STEPS.find(step => step * HOUR_MS >= labelSpanMs);
  return hourStep
    ? listHourCandidates(axis, hourStep)
    : listDayCandidates(axis);
}

/**
 * Ticks at round local times, at the smallest step whose labels do not overlap.
 * d3's time scale is not used, because it reads the JavaScript engine's time zone.
 */
export function computeTimeTicks(axis: TimeAxis): TimeTick[] {
  const { range, getX, labelY, chartWidth, fontSize } = axis;
  const ticks: TimeTick[] = [];
  let occupiedUntilX = 0;
  for (const { epochMs, text } of listCandidates(axis)) {
    const x = getX(epochMs);
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    const isInRange = epochMs >= range.fromMs && epochMs <= range.toMs;
    // A daylight-saving transition shortens one step, which can leave no room for its label.
    const fits = x - halfWidth >= occupiedUntilX && x + halfWidth <= chartWidth;
    if (isInRange && fits) {
      const label = createLabel(text, { x, y: labelY }, fontSize);
      ticks.push({ epochMs, label });
      occupiedUntilX = x + halfWidth;
    }
  }
  return ticks;
}
