import {
  addDays,
  formatDate,
  formatDateRange,
  getLocalDate,
  getStartOfDayMs,
  type DeviceLocale,
} from '../../shared/datetime';
import { i18n } from '../../shared/i18n';
import type { TimeRange } from '../chart';
import type { DateRange, ReportPeriod } from './types';

/** `toMs` is infinite for an active episode. */
export function getTimeRange(
  period: ReportPeriod,
  timeZone: string,
): TimeRange {
  if (period.kind === 'dates') {
    return {
      fromMs: getStartOfDayMs(period.startDate, timeZone),
      toMs: getStartOfDayMs(addDays(period.endDate, 1), timeZone) - 1,
    };
  }
  const { startedAt, endedAt } = period.episode;
  return {
    fromMs: Date.parse(startedAt),
    toMs: endedAt === null ? Infinity : Date.parse(endedAt),
  };
}

/** An active episode ends on `today`, or on its start date if that is later. */
export function getDateRange(
  period: ReportPeriod,
  today: string,
  timeZone: string,
): DateRange {
  const { fromMs, toMs } = getTimeRange(period, timeZone);
  const startDate = getLocalDate(fromMs, timeZone);
  const endDate = toMs === Infinity ? today : getLocalDate(toMs, timeZone);
  return { startDate, endDate: endDate < startDate ? startDate : endDate };
}

/** "18–21 Nov 2026"; for an active episode, "12 Jan 2027 – today". */
export function formatPeriodOption(
  period: ReportPeriod,
  today: string,
  locale: DeviceLocale,
): string {
  const { startDate, endDate } = getDateRange(period, today, locale.timeZone);
  return period.kind === 'episode' && period.episode.status === 'active'
    ? i18n.t('report:untilToday', {
        date: formatDate(startDate, 'medium', locale),
      })
    : formatDateRange(startDate, endDate, 'medium', locale);
}
