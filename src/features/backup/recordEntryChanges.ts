import { groupBy } from '../../shared/collections';
import { DAY_MS, MINUTE_MS, toTimestamp } from '../../shared/datetime';
import type { DoseEntry } from '../../shared/schemas';
import {
  type CollectionsIndex,
  type Entry,
  getOwnerId,
  isDose,
  serializeEntryContent,
} from '../store';
import { incrementCount, type PersonChanges } from './personChanges';

/** Two carers who log one dose rarely give it times further apart. */
const DUPLICATE_DISTANCE_MS = 30 * MINUTE_MS;

function isLikelySameDose(left: DoseEntry, right: DoseEntry): boolean {
  const distanceMs = Date.parse(left.givenAt) - Date.parse(right.givenAt);
  return (
    left.drug === right.drug && Math.abs(distanceMs) <= DUPLICATE_DISTANCE_MS
  );
}

/** Adds each new, edited or moved entry to the changes of the people whom it concerns. */
export function recordEntryChanges(
  changesById: Map<string, PersonChanges>,
  before: CollectionsIndex,
  after: CollectionsIndex,
  nowMs: number,
): void {
  const windowStart = toTimestamp(nowMs - DAY_MS);
  const knownDosesByOwnerId = groupBy(
    after.doses.filter(({ id }) => before.entriesById.has(id)),
    dose => getOwnerId(after, dose),
  );
  const getOwnerChanges = (
    index: CollectionsIndex,
    entry: Entry,
  ): PersonChanges => changesById.get(getOwnerId(index, entry))!;

  function recordAddedEntry(entry: Entry): void {
    const owner = getOwnerChanges(after, entry);
    incrementCount(owner, isDose(entry) ? 'addedDoses' : 'addedTemperatures');
    if (isDose(entry) && entry.givenAt > windowStart) {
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
      isDose(entry) &&
      isDose(previous) &&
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

  for (const entry of [...after.doses, ...after.temperatures]) {
    const previous = before.entriesById.get(entry.id);
    if (previous) {
      recordKnownEntry(previous, entry);
    } else {
      recordAddedEntry(entry);
    }
  }
}
