import { toTimestamp } from '../../../shared/datetime';
import {
  BADGE_COUNT,
  type DoseEntry,
  type Drug,
  type Episode,
  type Profile,
} from '../../../shared/schemas';
import type { Entry, EntryGroups, RecordsState } from '../types';

export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Compares two lists of equal length by their first differing item. */
export function compareKeys(
  left: (string | number)[],
  right: (string | number)[],
): number {
  const index = left.findIndex((key, keyIndex) => key !== right[keyIndex]);
  if (index === -1) {
    return 0;
  }
  return left[index]! > right[index]! ? 1 : -1;
}

export function getEntryTime(entry: Entry): string {
  return 'givenAt' in entry ? entry.givenAt : entry.takenAt;
}

/** Oldest first. Entries of the same minute keep their order, as the sort is stable. */
export function compareEntries(left: Entry, right: Entry): number {
  return compareStrings(getEntryTime(left), getEntryTime(right));
}

export function findProfile(
  records: RecordsState,
  profileId: string,
): Profile | undefined {
  return records.profiles.find(profile => profile.id === profileId);
}

/** The lowest of the least used badge indexes. */
export function findLeastUsedBadgeIndex(profiles: Profile[]): number {
  const useCounts = Array.from(
    { length: BADGE_COUNT },
    (_, index) =>
      profiles.filter(({ badgeIndex }) => badgeIndex === index).length,
  );
  return useCounts.indexOf(Math.min(...useCounts));
}

export function getProfileEpisodes(
  records: Pick<RecordsState, 'episodeIdsByProfileId' | 'episodesById'>,
  profileId: string,
): Episode[] {
  const episodeIds = records.episodeIdsByProfileId[profileId] ?? [];
  return episodeIds.flatMap(id => records.episodesById[id] ?? []);
}

export function isActive(episode: Episode): boolean {
  return episode.status === 'active';
}

/** The times of an episode's first and last entry of either kind; `undefined` without entries. */
export function findEntryTimeRange(
  records: RecordsState,
  episodeId: string,
): { first: string; last: string } | undefined {
  const times = [records.dosesByEpisodeId, records.temperaturesByEpisodeId]
    .flatMap(groups => [groups[episodeId]?.[0], groups[episodeId]?.at(-1)])
    .flatMap(entry => (entry ? getEntryTime(entry) : []))
    .sort();
  const [first, last] = [times[0], times.at(-1)];
  return first && last ? { first, last } : undefined;
}

/** Returns the stored version of `entry`, which may have moved to another episode. */
export function findStoredEntry<E extends Entry>(
  groups: EntryGroups<E>,
  entry: E,
): E | undefined {
  const hasSameId = ({ id }: E): boolean => id === entry.id;
  return (
    groups[entry.episodeId]?.find(hasSameId) ??
    Object.values(groups).flat().find(hasSameId)
  );
}

export function getDoseGroups(
  records: Pick<RecordsState, 'episodeIdsByProfileId' | 'dosesByEpisodeId'>,
  profileId: string,
): DoseEntry[][] {
  const episodeIds = records.episodeIdsByProfileId[profileId] ?? [];
  return episodeIds
    .map(id => records.dosesByEpisodeId[id])
    .filter(group => group !== undefined);
}

/** Oldest first. Both bounds are inclusive and may be infinite. Only groups that overlap the range are read. */
export function getDosesBetween(
  doseGroups: DoseEntry[][],
  fromMs: number,
  toMs: number,
): DoseEntry[] {
  const from = fromMs === -Infinity ? undefined : toTimestamp(fromMs);
  const to = toMs === Infinity ? undefined : toTimestamp(toMs);
  const overlapsRange = (first?: DoseEntry, last?: DoseEntry): boolean =>
    first !== undefined &&
    last !== undefined &&
    (from === undefined || last.givenAt >= from) &&
    (to === undefined || first.givenAt <= to);

  return doseGroups
    .filter(group => overlapsRange(group[0], group.at(-1)))
    .flatMap(group => group.filter(dose => overlapsRange(dose, dose)))
    .sort(compareEntries);
}

export function findLastDose(
  doseGroups: DoseEntry[][],
  drug: Drug,
): DoseEntry | undefined {
  let lastDose: DoseEntry | undefined;
  // Later groups usually hold later doses, so in reverse order most groups are skipped.
  for (const group of [...doseGroups].reverse()) {
    const isLater = (dose?: DoseEntry): boolean =>
      dose !== undefined && (!lastDose || dose.givenAt > lastDose.givenAt);
    if (isLater(group.at(-1))) {
      const candidate = group.filter(dose => dose.drug === drug).at(-1);
      lastDose = isLater(candidate) ? candidate : lastDose;
    }
  }
  return lastDose;
}
