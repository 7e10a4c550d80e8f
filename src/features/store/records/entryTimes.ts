import { compareStrings } from '../../../shared/collections';
import { toTimestamp } from '../../../shared/datetime';
import type { DoseEntry } from '../../../shared/schemas';
import type { Entry } from '../types';

export function isDose(entry: Entry): entry is DoseEntry {
  return 'givenAt' in entry;
}

export function getEntryTime(entry: Entry): string {
  return isDose(entry) ? entry.givenAt : entry.takenAt;
}

export function getEntryTimeMs(entry: Entry): number {
  return Date.parse(getEntryTime(entry));
}

/** Oldest first. Entries of the same minute keep their order, as the sort is stable. */
export function compareEntries(left: Entry, right: Entry): number {
  return compareStrings(getEntryTime(left), getEntryTime(right));
}

/** Oldest first. Both bounds are inclusive and may be infinite. Only the sorted `groups` that overlap the range are read. */
export function getEntriesBetween<E extends Entry>(
  groups: E[][],
  fromMs: number,
  toMs: number,
): E[] {
  const from = fromMs === -Infinity ? undefined : toTimestamp(fromMs);
  const to = toMs === Infinity ? undefined : toTimestamp(toMs);
  const overlapsRange = (first?: E, last?: E): boolean =>
    first !== undefined &&
    last !== undefined &&
    (from === undefined || getEntryTime(last) >= from) &&
    (to === undefined || getEntryTime(first) <= to);
  return groups
    .filter(group => overlapsRange(group[0], group.at(-1)))
    .flatMap(group => group.filter(entry => overlapsRange(entry, entry)))
    .sort(compareEntries);
}
