import {
  formatTimeZone,
  getUtcOffsetMs,
  toTimestamp,
} from '../../shared/datetime';
import { i18n } from '../../shared/i18n';
import { formatTemperature } from '../temperature';
import type { Report } from './types';

/** "UTC+01:00". */
function formatUtcOffset(offsetMs: number): string {
  const hoursAndMinutes = toTimestamp(Math.abs(offsetMs)).slice(11, 16);
  return `UTC${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Names the time zone with each UTC offset that occurs in the entries, and the units. */
export function formatConventions({ days, settings, locale }: Report): string {
  const offsetsMs = new Set(
    days.flatMap(day =>
      day.entries.map(entry => getUtcOffsetMs(entry.atMs, locale.timeZone)),
    ),
  );
  return i18n.t('report:conventions', {
    timeZone: formatTimeZone(locale.timeZone),
    offsets: Array.from(offsetsMs, formatUtcOffset).join(', '),
    unit: i18n.t(`format:temperatureUnit.${settings.tempUnit}`),
    threshold: formatTemperature(
      { celsius: settings.feverThresholdC },
      settings.tempUnit,
    ),
  });
}

/** Explains what the daily totals count. */
export function formatTotalsNote(report: Report): string {
  const count = report.otherEpisodeDoseCount;
  const note = i18n.t('report:totals.note');
  return count === 0
    ? note
    : `${note} ${i18n.t('report:totals.otherEpisodeDoses', { count })}`;
}
