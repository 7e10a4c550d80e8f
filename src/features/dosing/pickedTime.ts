import {
  addDays,
  findEpochsMs,
  getLocalDate,
  HOUR_MS,
  type LocalDateTime,
} from '../../shared/datetime';
import { FUTURE_TOLERANCE_MS } from './rules';

/** A future time of today is read as yesterday's only when that is less than this long ago. */
const PREVIOUS_DAY_RANGE_MS = 12 * HOUR_MS;

/** A time up to this long after the picker's initial value is read as following it across midnight. */
const NEXT_DAY_RANGE_MS = 3 * HOUR_MS;

export type PickedTimeResult =
  { epochMs: number; error: null } | { epochMs: null; error: 'future' };

/** Of the two instants in a repeated hour, the later gives the longer wait for the next dose. */
function findLatestValidEpochMs(
  local: LocalDateTime,
  nowMs: number,
  timeZone: string,
): number | undefined {
  return findEpochsMs(local, timeZone)
    .filter(epochMs => epochMs <= nowMs + FUTURE_TOLERANCE_MS)
    .at(-1);
}

/** Moving only the time from 23:30 to 00:05 leaves the picker's date behind, which would store the dose a day early. */
function findNextDayEpochMs(
  picked: LocalDateTime,
  initialMs: number,
  nowMs: number,
  timeZone: string,
): number | undefined {
  if (picked.date !== getLocalDate(initialMs, timeZone)) {
    return undefined;
  }
  const nextDay = { date: addDays(picked.date, 1), time: picked.time };
  const epochMs = findLatestValidEpochMs(nextDay, nowMs, timeZone);
  return epochMs !== undefined && epochMs - initialMs <= NEXT_DAY_RANGE_MS
    ? epochMs
    : undefined;
}

/**
 * Converts the picker's wall-clock value to an instant. 23:50 picked at 00:10 is yesterday's.
 * `initialMs` is the instant at which the picker opened.
 */
export function resolvePickedTime(
  picked: LocalDateTime,
  nowMs: number,
  timeZone: string,
  initialMs = nowMs,
): PickedTimeResult {
  const epochMs =
    findNextDayEpochMs(picked, initialMs, nowMs, timeZone) ??
    findLatestValidEpochMs(picked, nowMs, timeZone);
  if (epochMs !== undefined) {
    return { epochMs, error: null };
  }

  if (picked.date === getLocalDate(nowMs, timeZone)) {
    const previousDayMs = findLatestValidEpochMs(
      { date: addDays(picked.date, -1), time: picked.time },
      nowMs,
      timeZone,
    );
    if (
      previousDayMs !== undefined &&
      nowMs - previousDayMs < PREVIOUS_DAY_RANGE_MS
    ) {
      return { epochMs: previousDayMs, error: null };
    }
  }
  return { epochMs: null, error: 'future' };
}
