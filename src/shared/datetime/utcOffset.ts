import moment from 'moment';

import { DAY_MS, MINUTE_MS, truncateToMinute } from './instants';

type OffsetReader = (epochMs: number) => number;

type TimeZoneCache = {
  readOffsetMs: OffsetReader;
  offsetMsByDayIndex: Map<number, number>;
};

/** A phone can report an offset such as "GMT+05:30" as its zone, which `Intl` rejects. */
const FIXED_OFFSET_PATTERN = /^GMT([+-]\d\d:?\d\d)$/;

const cacheByTimeZone = new Map<string, TimeZoneCache>();

function readIntlOffsetMs(
  epochMs: number,
  formatter: Intl.DateTimeFormat,
): number {
  const minuteMs = truncateToMinute(epochMs);
  const text = formatter.format(minuteMs);
  const fields = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)/.exec(text);
  if (!fields) {
    throw new Error(`Intl.DateTimeFormat returned an unknown format: ${text}`);
  }
  const [month, day, year, hour, minute] = fields.slice(1).map(Number) as [
    number,
    number,
    number,
    number,
    number,
  ];
  // With hour12 false, some engines print midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteMs;
}

function createOffsetReader(timeZone: string): OffsetReader {
  const fixedOffset = FIXED_OFFSET_PATTERN.exec(timeZone)?.[1];
  if (fixedOffset) {
    return () => moment.utc(0).utcOffset(fixedOffset).utcOffset() * MINUTE_MS;
  }
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  return epochMs => readIntlOffsetMs(epochMs, formatter);
}

function getTimeZoneCache(timeZone: string): TimeZoneCache {
  const cache = cacheByTimeZone.get(timeZone) ?? {
    readOffsetMs: createOffsetReader(timeZone),
    offsetMsByDayIndex: new Map(),
  };
  cacheByTimeZone.set(timeZone, cache);
  return cache;
}

function getDayStartOffsetMs(dayIndex: number, cache: TimeZoneCache): number {
  const offsetMs =
    cache.offsetMsByDayIndex.get(dayIndex) ??
    cache.readOffsetMs(dayIndex * DAY_MS);
  cache.offsetMsByDayIndex.set(dayIndex, offsetMs);
  return offsetMs;
}

/**
 * Returns the offset of `timeZone` from UTC at `epochMs`.
 *
 * Hermes caches the device's zone until restart, so the local methods of `Date`
 * are wrong after travel. `Intl` is slow, so it is called per instant only on a
 * day that contains a transition.
 */
export function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const cache = getTimeZoneCache(timeZone);
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const startOffsetMs = getDayStartOffsetMs(dayIndex, cache);
  return startOffsetMs === getDayStartOffsetMs(dayIndex + 1, cache)
    ? startOffsetMs
    : cache.readOffsetMs(epochMs);
}
