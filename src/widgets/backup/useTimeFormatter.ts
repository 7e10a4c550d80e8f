import { useDeviceLocale, useNowMs } from '../../features/store';
import { formatTimeWithDay } from '../../shared/datetime';

/** Returns a function that formats a timestamp, with its day unless that is today. */
export function useTimeFormatter(): (timestamp: string) => string {
  const nowMs = useNowMs();
  const locale = useDeviceLocale();
  return timestamp => formatTimeWithDay(Date.parse(timestamp), nowMs, locale);
}
