import {
  findEpochsMs,
  getLocalDateTime,
  type LocalDateTime,
} from '../../shared/datetime';
import type { DateTimeRequest } from '../../shared/services';

type PickerValues = { value: Date; maximumDate: Date; timeZoneName: string };

/** No time-zone transition skips noon, so a date never moves to a neighbouring day. */
const DATE_MODE_TIME = '12:00';

function toDate(local: LocalDateTime, timeZone: string): Date {
  return new Date(findEpochsMs(local, timeZone)[0]);
}

/** The native picker gets instants and an explicit zone, since the zone of `Date` in Hermes can be stale. */
export function toPickerValues(
  { mode, value, maxDate }: DateTimeRequest,
  timeZone: string,
): PickerValues {
  const time = mode === 'date' ? DATE_MODE_TIME : value.time;
  return {
    value: toDate({ date: value.date, time }, timeZone),
    maximumDate: toDate({ date: maxDate, time: '23:59' }, timeZone),
    timeZoneName: timeZone,
  };
}

export function fromPickerValue(
  pickedDate: Date,
  { mode, value }: DateTimeRequest,
  timeZone: string,
): LocalDateTime {
  const local = getLocalDateTime(pickedDate.getTime(), timeZone);
  return mode === 'date' ? { date: local.date, time: value.time } : local;
}
