import moment from 'moment';

import { i18n } from '../i18n';
import { MINUTE_MS, truncateToMinute } from './instants';
import { countDaysBetween, getAgeInMonths } from './localTime';

type DurationStyle = 'short' | 'spoken';

/**
 * The two largest units: "1 h 20 min" or "1 d 5 h"; spoken, "1 hour 20 minutes".
 * Rounds up to the minute, so that a countdown never understates the wait.
 */
export function formatDuration(
  durationMs: number,
  style: DurationStyle = 'short',
): string {
  const minuteCount = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const duration = moment.duration(minuteCount, 'minutes');
  const day = { unit: 'day', count: Math.floor(duration.asDays()) } as const;
  const hour = { unit: 'hour', count: duration.hours() } as const;
  const minute = { unit: 'minute', count: duration.minutes() } as const;
  const largestParts = day.count > 0 ? [day, hour] : [hour, minute];
  const parts =
    minuteCount === 0 ? [minute] : largestParts.filter(part => part.count > 0);

  return parts
    .map(({ unit, count }) =>
      i18n.t(`format:duration.${style}.${unit}`, { count }),
    )
    .join(' ');
}

/**
 * "25 min ago", or "just now" under a minute.
 * Rounds down to the minute, so that an interval never appears complete early.
 */
export function formatElapsedTime(
  epochMs: number,
  nowMs: number,
  style: DurationStyle = 'short',
): string {
  const elapsedMs = truncateToMinute(nowMs - epochMs);
  return elapsedMs < MINUTE_MS
    ? i18n.t('format:justNow')
    : i18n.t('format:ago', { duration: formatDuration(elapsedMs, style) });
}

/** Days under 2 weeks, weeks under 2 months, months under 1 year, then years. */
export function formatAge(birthDate: string, localDate: string): string {
  const monthCount = getAgeInMonths(birthDate, localDate);
  if (monthCount >= 12) {
    return i18n.t('format:age.year', { count: Math.floor(monthCount / 12) });
  }
  if (monthCount >= 2) {
    return i18n.t('format:age.month', { count: monthCount });
  }
  const dayCount = Math.max(0, countDaysBetween(birthDate, localDate));
  return dayCount >= 14
    ? i18n.t('format:age.week', { count: Math.floor(dayCount / 7) })
    : i18n.t('format:age.day', { count: dayCount });
}
