import type { DoseChange, EntryChange } from '../actions';
import type { Entry, EntryGroups, RecordsState } from '../types';
import { compareEntries, getEntryTime } from './entryTimes';
import { addEpisode, putEpisode, removeEpisode } from './episodes';
import { refreshFlags } from './flags';
import { findEntryTimeRange, findProfile } from './queries';

function replaceEntry<E extends Entry>(
  groups: EntryGroups<E>,
  { previous, next }: EntryChange<E>,
): void {
  if (previous && previous.episodeId !== next?.episodeId) {
    groups[previous.episodeId] = groups[previous.episodeId]!.filter(
      entry => entry.id !== previous.id,
    );
  }
  if (next) {
    const group = (groups[next.episodeId] ??= []);
    const index = group.findIndex(entry => entry.id === next.id);
    group[index === -1 ? group.length : index] = next;
    group.sort(compareEntries);
  }
}

/** If `removedEntry` defined its episode's start, moves the start to the first remaining entry. */
function advanceEpisodeStart(draft: RecordsState, removedEntry: Entry): void {
  const episode = draft.episodesById[removedEntry.episodeId]!;
  const timeRange = findEntryTimeRange(draft, episode.id);
  if (timeRange && episode.startedAt === getEntryTime(removedEntry)) {
    episode.startedAt = timeRange.first;
  }
}

function discardEpisodeIfEmpty(draft: RecordsState, episodeId: string): void {
  if (
    !findEntryTimeRange(draft, episodeId) &&
    !draft.episodesById[episodeId]?.note
  ) {
    removeEpisode(draft, episodeId);
  }
}

export function applyEntryChange<E extends Entry>(
  draft: RecordsState,
  groups: EntryGroups<E>,
  change: EntryChange<E>,
): void {
  const { previous, next, startedEpisode, discardedEpisodeId, restoredBounds } =
    change;
  if (startedEpisode) {
    addEpisode(draft, startedEpisode);
  }
  replaceEntry(groups, change);
  if (previous) {
    advanceEpisodeStart(draft, previous);
  }
  if (previous && restoredBounds) {
    putEpisode(draft, {
      ...draft.episodesById[previous.episodeId]!,
      ...restoredBounds,
    });
  }
  if (next) {
    putEpisode(draft, draft.episodesById[next.episodeId]!);
  }
  if (discardedEpisodeId) {
    discardEpisodeIfEmpty(draft, discardedEpisodeId);
  }
}

export function applyDoseChange(draft: RecordsState, change: DoseChange): void {
  // Resolved first, because the change may add or remove the episode.
  const changedDoses = [change.previous, change.next]
    .filter(dose => dose !== undefined)
    .map(dose => {
      const episode =
        draft.episodesById[dose.episodeId] ?? change.startedEpisode;
      return { dose, profileId: episode!.profileId };
    });

  applyEntryChange(draft, draft.dosesByEpisodeId, change);
  for (const { dose, profileId } of changedDoses) {
    refreshFlags(draft, profileId, [dose]);
  }
  for (const { profileId, drug, productId } of change.preselections ?? []) {
    findProfile(draft, profileId)!.preselectedProductIds[drug] = productId;
  }
}
