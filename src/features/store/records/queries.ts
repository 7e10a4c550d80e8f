import {
  BADGE_COUNT,
  type DoseEntry,
  type Drug,
  type Episode,
  type Profile,
} from '../../../shared/schemas';
import type { Entry, EntryGroups, RecordsState } from '../types';
import { getEntryTime } from './entryTimes';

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
