import { indexById } from '../../shared/collections';
import { DAY_MS, getLocalDate, toTimestamp } from '../../shared/datetime';
import type { Episode } from '../../shared/schemas';
import { findWorstSeverity } from '../dosing';
import { type CollectionsIndex, type DeviceState, getOwnerId } from '../store';
import {
  type CountName,
  createPersonChanges,
  incrementCount,
  type PersonChanges,
} from './personChanges';
import { recordEntryChanges } from './recordEntryChanges';

export type ImportSummary = {
  /** Only those for whom something changes. */
  people: PersonChanges[];
  /** Added or updated. */
  productCount: number;
};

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

function recordEpisodeChanges(
  changesById: Map<string, PersonChanges>,
  before: CollectionsIndex,
  after: CollectionsIndex,
): void {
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
}

/** A stored flag can land on this phone's own dose, which the preview does not list, so the changed doses are assessed here. */
function recordSeverities(
  people: PersonChanges[],
  after: CollectionsIndex,
  { nowMs, locale }: DeviceState,
): void {
  const contextStart = toTimestamp(nowMs - 2 * DAY_MS);
  const contextDoses = after.doses.filter(dose => dose.givenAt > contextStart);
  for (const changes of people) {
    const { profile, recentDoses } = changes;
    const doses = contextDoses.filter(
      dose => getOwnerId(after, dose) === profile.id,
    );
    changes.severity = findWorstSeverity({
      profile,
      localDate: getLocalDate(nowMs, locale.timeZone),
      doses,
      candidateDoses: doses.filter(({ id }) =>
        recentDoses.some(({ dose }) => dose.id === id),
      ),
    });
  }
}

/** Compares the two states, so the summary cannot disagree with the merge. */
export function summarizeImport(
  before: CollectionsIndex,
  after: CollectionsIndex,
  device: DeviceState,
): ImportSummary {
  const changesById = new Map(
    after.profiles.map(profile => [
      profile.id,
      createPersonChanges(before.profilesById.get(profile.id), profile),
    ]),
  );
  recordEpisodeChanges(changesById, before, after);
  recordEntryChanges(changesById, before, after, device.nowMs);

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
  recordSeverities(people, after, device);
  const productsBefore = indexById(before.products);
  const productCount = after.products.filter(
    product => productsBefore.get(product.id) !== product,
  ).length;
  return { people, productCount };
}
