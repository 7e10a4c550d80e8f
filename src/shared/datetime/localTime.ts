import { DAY_MS, toTimestamp } from './instants';
import type { LocalDateTime } from './types';
import { getUtcOffsetMs } from './utcOffset';

export function getLocalDateTime(
  epochMs: number,
  timeZone: string,
): LocalDateTime {
  const wallClock = toTimestamp(epochMs + getUtcOffsetMs(epochMs, timeZone));
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function getLocalDate(epochMs: number, timeZone: string): string {
  return getLocalDateTime(epochMs, timeZone).date;
}

/**
 * Returns the instants at which clocks in `timeZone` show `local`, ascending:
 * two in the hour that a transition repeats, otherwise one. A time that a
 * transition skips moves forward by the length of the gap.
 */
export function findEpochsMs(
  local: LocalDateTime,
  timeZone: string,
): [number] | [number, number] {
  const wallClockMs = Date.parse(`${local.date}T${local.time}:00Z`);
  const beforeMs = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const afterMs = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matchesWallClock = (epochMs: number): boolean =>
    epochMs + getUtcOffsetMs(epochMs, timeZone) === wallClockMs;

  if (beforeMs === afterMs || !matchesWallClock(afterMs)) {
    return [beforeMs];
  }
  return matchesWallClock(beforeMs) ? [beforeMs, afterMs] : [afterMs];
}

export function getStartOfDayMs(localDate: string, timeZone: string): number {
  return findEpochsMs({ date: localDate, time: '00:00' }, timeZone)[0];
}

export function addDays(localDate: string, dayCount: number): string {
  return toTimestamp(Date.parse(localDate) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Completed calendar months. A month that lacks the birth day completes on the 1st of the next. */
export function getAgeInMonths(birthDate: string, localDate: string): number {
  const birth = new Date(birthDate);
  const today = new Date(localDate);
  const monthCount =
    (today.getUTCFullYear() - birth.getUTCFullYear()) * 12 +
    (today.getUTCMonth() - birth.getUTCMonth());
  return today.getUTCDate() < birth.getUTCDate() ? monthCount - 1 : monthCount;
}
