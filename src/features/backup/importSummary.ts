import { DAY_MS, MINUTE_MS, toTimestamp } from '../../shared/datetime';
import type { DoseEntry, Episode, Profile } from '../../shared/schemas';
import {
  type CollectionsIndex,
  type Entry,
  getOwnerId,
  groupByKey,
  indexById,
  serializeEntryContent,
} from '../store';

/** Two carers who log one dose rarely give it times further apart. */
const DUPLICATE_DISTANCE_MS = 30 * MINUTE_MS;

const PROFILE_FIELDS = [
  'name',
  'birthDate',
  'weightKg',
  'weightUpdatedAt',
  'isAdultOverride',
  'excludedDrugs',
] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];

export const COUNT_NAMES = [
  'addedDoses',
  'addedTemperatures',
  'addedEpisodes',
  'editedEntries',
  'endedEpisodes',
  'reopenedEpisodes',
  'editedEpisodes',
] as const;
type CountName = (typeof COUNT_NAMES)[number];

export type RecentDoseChange = { dose: DoseEntry } & (
  | { kind: 'added'; isLikelyDuplicate: boolean }
  | { kind: 'edited'; previous: DoseEntry }
  | { kind: 'movedFrom' | 'movedTo'; otherName: string }
);

export type PersonChanges = {
  profile: Profile;
  /** `undefined` for a new person. */
  previous: Profile | undefined;
  changedFields: ProfileField[];
  counts: Partial<Record<CountName, number>>;
  /** The changes to doses that are or were in the last 24 h, newest first. */
  recentDoses: RecentDoseChange[];
};

export type ImportSummary = {
  /** Only those for whom something changes. */
  people: PersonChanges[];
  /** Added or updated. */
  productCount: number;
};

export function findChangedFields(
  previous: Profile,
  profile: Profile,
): ProfileField[] {
  return PROFILE_FIELDS.filter(field =>
    field === 'excludedDrugs'
      ? profile[field].some(drug => !previous[field].includes(drug))
      : profile[field] !== previous[field],
  );
}

export function isEmptySummary(summary: ImportSummary): boolean {
  return summary.people.length === 0 && summary.productCount === 0;
}

function classifyEpisode(
  previous: Episode | undefined,
  episode: Episode,
): CountName | null {
  if (!previous) {
    return 'addedEpisodes';
  }
  if (previous.status !== episode.status) {
    return episode.status === 'active' ? 'reopenedEpisodes' : 'endedEpisodes';
  }
  return previous.note === episode.note ? null : 'editedEpisodes';
}

function isLikelySameDose(left: DoseEntry, right: DoseEntry): boolean {
  const distanceMs = Date.parse(left.givenAt) - Date.parse(right.givenAt);
  return (
    left.drug === right.drug && Math.abs(distanceMs) <= DUPLICATE_DISTANCE_MS
  );
}

/** Compares the two states, so the summary cannot disagree with the merge. */
export function summarizeImport(
  before: CollectionsIndex,
  after: CollectionsIndex,
  nowMs: number,
): ImportSummary {
  const windowStart = toTimestamp(nowMs - DAY_MS);
  const knownDosesByOwnerId = groupByKey(
    after.doses.filter(({ id }) => before.entriesById.has(id)),
    dose => getOwnerId(after, dose),
  );
  const changesById = new Map<string, PersonChanges>(
    after.profiles.map(profile => {
      const previous = before.profilesById.get(profile.id);
      const changedFields = previous
        ? findChangedFields(previous, profile)
        : [];
      return [
        profile.id,
        { profile, previous, changedFields, counts: {}, recentDoses: [] },
      ];
    }),
  );
  const getOwnerChanges = (
    index: CollectionsIndex,
    entry: Entry,
  ): PersonChanges => changesById.get(getOwnerId(index, entry))!;

  function incrementCount({ counts }: PersonChanges, name: CountName): void {
    counts[name] = (counts[name] ?? 0) + 1;
  }

  function recordAddedEntry(entry: Entry): void {
    const owner = getOwnerChanges(after, entry);
    incrementCount(owner, 'mg' in entry ? 'addedDoses' : 'addedTemperatures');
    if ('mg' in entry && entry.givenAt > windowStart) {
      const isLikelyDuplicate = (
        knownDosesByOwnerId.get(owner.profile.id) ?? []
      ).some(known => isLikelySameDose(known, entry));
      owner.recentDoses.push({ kind: 'added', dose: entry, isLikelyDuplicate });
    }
  }

  function recordKnownEntry(previous: Entry, entry: Entry): void {
    const owner = getOwnerChanges(after, entry);
    const previousOwner = getOwnerChanges(before, previous);
    const isUnchanged =
      owner === previousOwner &&
      (previous === entry ||
        serializeEntryContent(previous) === serializeEntryContent(entry));
    if (isUnchanged) {
      return;
    }
    new Set([owner, previousOwner]).forEach(changes =>
      incrementCount(changes, 'editedEntries'),
    );
    const isRecentDose =
      'mg' in entry &&
      'mg' in previous &&
      (entry.givenAt > windowStart || previous.givenAt > windowStart);
    if (isRecentDose && owner === previousOwner) {
      owner.recentDoses.push({ kind: 'edited', dose: entry, previous });
    } else if (isRecentDose) {
      owner.recentDoses.push({
        kind: 'movedFrom',
        dose: entry,
        otherName: previousOwner.profile.name,
      });
      previousOwner.recentDoses.push({
        kind: 'movedTo',
        dose: previous,
        otherName: owner.profile.name,
      });
    }
  }

  // When two active episodes become one, the local one may lose its id.
  const joinedEpisodesByProfileId = new Map(
    before.episodes
      .filter(({ id }) => !after.episodesById.has(id))
      .map(episode => [episode.profileId, episode]),
  );
  for (const episode of after.episodes) {
    const joined =
      episode.status === 'active'
        ? joinedEpisodesByProfileId.get(episode.profileId)
        : undefined;
    const name = classifyEpisode(
      before.episodesById.get(episode.id) ?? joined,
      episode,
    );
    if (name) {
      incrementCount(changesById.get(episode.profileId)!, name);
    }
  }
  for (const entry of [...after.doses, ...after.temperatures]) {
    const previous = before.entriesById.get(entry.id);
    if (previous) {
      recordKnownEntry(previous, entry);
    } else {
      recordAddedEntry(entry);
    }
  }

  const people = [...changesById.values()].filter(
    ({ previous, changedFields, counts }) =>
      !previous || changedFields.length > 0 || Object.keys(counts).length > 0,
  );
  for (const { recentDoses } of people) {
    recentDoses.sort(
      (left, right) =>
        Date.parse(right.dose.givenAt) - Date.parse(left.dose.givenAt),
    );
  }
  const productsBefore = indexById(before.products);
  const productCount = after.products.filter(
    product => productsBefore.get(product.id) !== product,
  ).length;
  return { people, productCount };
}
