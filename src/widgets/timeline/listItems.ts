import type { ChartEntries } from '../../features/chart';
import { type Entry, getEntryTimeMs, isDose } from '../../features/store';
import { getLocalDate, getStartOfDayMs } from '../../shared/datetime';

export type DayItem = { type: 'day'; key: string; localDate: string };

export type EntryItem = {
  type: 'dose' | 'temperature';
  key: string;
  entry: Entry;
  epochMs: number;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
};

export type ListItem = DayItem | EntryItem;

/** Newest first, with a heading before each local day. A dose is listed above a reading of the same minute. */
export function createListItems(
  { temperatures, doses }: ChartEntries,
  timeZone: string,
): ListItem[] {
  const timedEntries = [...temperatures, ...doses]
    .map(entry => ({
      entry,
      epochMs: getEntryTimeMs(entry),
    }))
    .reverse()
    .sort((left, right) => right.epochMs - left.epochMs);

  const items: ListItem[] = [];
  let startOfDayMs = Infinity;
  timedEntries.forEach(({ entry, epochMs }, index) => {
    const isFirstOfDay = epochMs < startOfDayMs;
    if (isFirstOfDay) {
      const localDate = getLocalDate(epochMs, timeZone);
      startOfDayMs = getStartOfDayMs(localDate, timeZone);
      items.push({ type: 'day', key: localDate, localDate });
    }
    const nextEpochMs = timedEntries[index + 1]?.epochMs ?? -Infinity;
    const type = isDose(entry) ? 'dose' : 'temperature';
    items.push({
      type,
      key: `${type}:${entry.id}`,
      entry,
      epochMs,
      isFirstOfDay,
      isLastOfDay: nextEpochMs < startOfDayMs,
    });
  });
  return items;
}
