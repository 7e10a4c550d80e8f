import {
  addDays,
  findEpochsMs,
  getLocalDate,
  HOUR_MS,
  type LocalDateTime,
} from '../../shared/datetime';
import { DOSE_WINDOW_MS, FUTURE_TOLERANCE_MS } from './rules';

/** A future time of today is read as yesterday's only when that is less than this long ago. */
const PREVIOUS_DAY_RANGE_MS = 12 * HOUR_MS;

/**
 * A time up to this long after the picker's initial value is read as following it across midnight.
 * In the dose window that is the nearer of the two days, because an instant a day early ends the wait.
 */
const NEXT_DAY_RANGES_MS = {
  inDoseWindow: 12 * HOUR_MS,
  beforeDoseWindow: 3 * HOUR_MS,
};

export type PickedTimeResult = { epochMs: number; error: 'future' | null };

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

/**
 * Moving only the time from 23:30 to 03:00 leaves the picker's date behind, which would store the dose a day early.
 * The result can be later today, so that 06:10 picked at 06:00 is an error and not yesterday's 06:10.
 */
function findNextDayEpochMs(
  picked: LocalDateTime,
  initialMs: number,
  nowMs: number,
  timeZone: string,
): number | undefined {
  const nextDay = { date: addDays(picked.date, 1), time: picked.time };
  const isDateChanged = picked.date !== getLocalDate(initialMs, timeZone);
  const validMs = findLatestValidEpochMs(nextDay, nowMs, timeZone);
  const isToday = nextDay.date === getLocalDate(nowMs, timeZone);
  if (isDateChanged || (validMs === undefined && !isToday)) {
    return undefined;
  }
  const epochMs = validMs ?? findEpochsMs(nextDay, timeZone)[0];
  const rangeMs =
    nowMs - epochMs < DOSE_WINDOW_MS
      ? NEXT_DAY_RANGES_MS.inDoseWindow
      : NEXT_DAY_RANGES_MS.beforeDoseWindow;
  return epochMs - initialMs <= rangeMs ? epochMs : undefined;
}

/** 23:50 picked at 00:10 is yesterday's. */
function findPreviousDayEpochMs(
  picked: LocalDateTime,
  nowMs: number,
  timeZone: string,
): number | undefined {
  if (picked.date !== getLocalDate(nowMs, timeZone)) {
    return undefined;
  }
  const previousDay = { date: addDays(picked.date, -1), time: picked.time };
  const epochMs = findLatestValidEpochMs(previousDay, nowMs, timeZone);
  return epochMs !== undefined && nowMs - epochMs < PREVIOUS_DAY_RANGE_MS
    ? epochMs
    : undefined;
}

/** Converts the picker's wall-clock value to an instant. `initialMs` is the instant at which the picker opened. */
export function resolvePickedTime(
  picked: LocalDateTime,
  nowMs: number,
  timeZone: string,
  initialMs = nowMs,
): PickedTimeResult {
  const epochMs =
    findNextDayEpochMs(picked, initialMs, nowMs, timeZone) ??
    findLatestValidEpochMs(picked, nowMs, timeZone) ??
    findPreviousDayEpochMs(picked, nowMs, timeZone) ??
    findEpochsMs(picked, timeZone)[0];
  const isFuture = epochMs > nowMs + FUTURE_TOLERANCE_MS;
  return { epochMs, error: isFuture ? 'future' : null };
}
