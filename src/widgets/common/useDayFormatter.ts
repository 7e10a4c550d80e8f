import { useDeviceLocale, useLocalDate } from '../../features/store';
import { formatDay, getLocalDate } from '../../shared/datetime';

/** Returns a function that names the day of an instant: "today", "yesterday" or "Tue 12 Jan". */
export function useDayFormatter(): (epochMs: number) => string {
  const locale = useDeviceLocale();
  const today = useLocalDate();
  return epochMs =>
    formatDay(getLocalDate(epochMs, locale.timeZone), today, locale);
}
