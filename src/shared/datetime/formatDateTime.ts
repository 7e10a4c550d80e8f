import moment from 'moment';

import { i18n } from '../i18n';
import {
  countDaysBetween,
  findEpochsMs,
  getLocalDate,
  getLocalDateTime,
} from './localTime';
import type { DeviceLocale } from './types';
import { getUtcOffsetMs } from './utcOffset';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const DATE_PATTERNS = {
  weekday: { dayFirst: 'ddd', monthFirst: 'ddd' },
  dayMonth: { dayFirst: 'D MMM', monthFirst: 'MMM D' },
  weekdayDayMonth: { dayFirst: 'ddd D MMM', monthFirst: 'ddd, MMM D' },
  weekdayMedium: { dayFirst: 'ddd D MMM YYYY', monthFirst: 'ddd, MMM D, YYYY' },
  medium: { dayFirst: 'D MMM YYYY', monthFirst: 'MMM D, YYYY' },
  long: { dayFirst: 'D MMMM YYYY', monthFirst: 'MMMM D, YYYY' },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

function isMonthFirst(locale: DeviceLocale): boolean {
  return MONTH_FIRST_REGIONS.includes(locale.region);
}

export function formatDate(
  localDate: string,
  style: DateStyle,
  locale: DeviceLocale,
): string {
  const order = isMonthFirst(locale) ? 'monthFirst' : 'dayFirst';
  return moment.utc(Date.parse(localDate)).format(DATE_PATTERNS[style][order]);
}

/** "14:00" or "2:00 PM". */
export function formatTime(epochMs: number, locale: DeviceLocale): string {
  return moment
    .utc(epochMs + getUtcOffsetMs(epochMs, locale.timeZone))
    .format(locale.uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** "today", "yesterday", "tomorrow", "Tue 12 Jan", or with the year when it is not the year of `today`. */
export function formatDay(
  localDate: string,
  today: string,
  locale: DeviceLocale,
): string {
  switch (countDaysBetween(today, localDate)) {
    case 0:
      return i18n.t('format:day.today');
    case -1:
      return i18n.t('format:day.yesterday');
    case 1:
      return i18n.t('format:day.tomorrow');
    default: {
      const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
      const style = isSameYear ? 'weekdayDayMonth' : 'weekdayMedium';
      return formatDate(localDate, style, locale);
    }
  }
}

function formatRelativeDayTime(
  epochMs: number,
  nowMs: number,
  locale: DeviceLocale,
): string {
  const time = formatTime(epochMs, locale);
  const localDate = getLocalDate(epochMs, locale.timeZone);
  const today = getLocalDate(nowMs, locale.timeZone);
  const dayDistance = Math.abs(countDaysBetween(today, localDate));
  if (dayDistance === 0) {
    return time;
  }
  const day = formatDay(localDate, today, locale);
  return dayDistance === 1
    ? i18n.t('format:timeOnAdjacentDay', { time, day })
    : i18n.t('format:timeOnDate', { time, day });
}

/** Which of two equal wall-clock times `epochMs` is, while both it and the clock change are after `nowMs`. */
function findRepeatedTimePosition(
  epochMs: number,
  nowMs: number,
  timeZone: string,
): 'first' | 'second' | null {
  if (epochMs <= nowMs) {
    return null;
  }
  const [, secondMs] = findEpochsMs(
    getLocalDateTime(epochMs, timeZone),
    timeZone,
  );
  if (
    secondMs === undefined ||
    getUtcOffsetMs(secondMs, timeZone) === getUtcOffsetMs(nowMs, timeZone)
  ) {
    return null;
  }
  return epochMs === secondMs ? 'second' : 'first';
}

/**
 * "14:00" on the day of `nowMs`; otherwise "23:50 yesterday" or "09:00 on Tue 12 Jan".
 * A future time that occurs twice says which one it is: "02:30 (after the clocks go back)".
 */
export function formatTimeWithDay(
  epochMs: number,
  nowMs: number,
  locale: DeviceLocale,
): string {
  const time = formatRelativeDayTime(epochMs, nowMs, locale);
  const position = findRepeatedTimePosition(epochMs, nowMs, locale.timeZone);
  return position ? i18n.t(`format:repeatedTime.${position}`, { time }) : time;
}

/** "18–21 Nov", "30 Nov – 2 Dec"; with `style` medium, or across years, the year is included. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  style: 'dayMonth' | 'medium',
  locale: DeviceLocale,
): string {
  if (startDate === endDate) {
    return formatDate(endDate, style, locale);
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const end = formatDate(endDate, isSameYear ? style : 'medium', locale);
  if (isSameMonth && !isMonthFirst(locale)) {
    return `${Number(startDate.slice(8))}–${end}`;
  }
  const startStyle = isSameYear ? 'dayMonth' : 'medium';
  return `${formatDate(startDate, startStyle, locale)} – ${end}`;
}

/** "America/New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}
