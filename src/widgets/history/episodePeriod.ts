import {
  type DeviceLocale,
  formatDateRange,
  formatDuration,
  getLocalDate,
} from '../../shared/datetime';
import type { Episode } from '../../shared/schemas';

/** The end of a completed episode. */
export function getEndMs({ startedAt, endedAt }: Episode): number {
  return Date.parse(endedAt ?? startedAt);
}

export function getStartDate(episode: Episode, timeZone: string): string {
  return getLocalDate(Date.parse(episode.startedAt), timeZone);
}

/** "18–21 Nov", with the year in the `medium` style. */
export function formatEpisodeDates(
  episode: Episode,
  style: 'dayMonth' | 'medium',
  locale: DeviceLocale,
): string {
  return formatDateRange(
    getStartDate(episode, locale.timeZone),
    getLocalDate(getEndMs(episode), locale.timeZone),
    style,
    locale,
  );
}

export function formatEpisodeDuration(
  episode: Episode,
  style?: 'short' | 'spoken',
): string {
  const durationMs = getEndMs(episode) - Date.parse(episode.startedAt);
  return formatDuration(durationMs, style);
}
