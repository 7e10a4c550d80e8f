import { selectCollections } from '../../../features/store';
import { toTimestamp } from '../../../shared/datetime';
import type { Episode } from '../../../shared/schemas';
import type { Phone } from '../createPhone';
import type { ModelEntry, ModelEpisode } from '../types';
import {
  findActiveEpisode,
  findById,
  removeById,
  resolveTie,
  upsertItem,
} from './data';

/** A log has only `next`, a deletion only `previous`, and an edit both. */
export type ModelChange = { previous?: ModelEntry; next?: ModelEntry };

function findActualEpisodeId({ app }: Phone, entryId: string) {
  const { doses, temperatures } = selectCollections(app.store.getState());
  return findById([...doses, ...temperatures], entryId)?.episodeId;
}

/** A new entry joins the person's active episode, else starts one with the id that the app chose. */
function joinActiveEpisode(
  phone: Phone,
  { id, profileId }: ModelEntry,
): string {
  const { data } = phone;
  if (!findActiveEpisode(data, profileId)) {
    const episodeId = findActualEpisodeId(phone, id);
    expect(phone.createdIds).toContain(episodeId);
    data.episodes = [
      ...data.episodes,
      { id: episodeId, profileId, status: 'active', note: null },
    ];
  }
  return findActiveEpisode(data, profileId).id;
}

/** An existing entry stays in its episode if that is its person's, else it joins one that covers its time. */
function assignEpisode(
  phone: Phone,
  entry: ModelEntry,
  episodesBefore: Episode[],
): string {
  if (
    findById(phone.data.episodes, entry.episodeId)?.profileId ===
    entry.profileId
  ) {
    return entry.episodeId;
  }
  const time = toTimestamp(entry.timeMs);
  const coveringEpisodes = episodesBefore.filter(
    ({ profileId, startedAt, endedAt }) =>
      profileId === entry.profileId &&
      startedAt <= time &&
      time <= (endedAt ?? time),
  );
  const isNew = entry.episodeId === undefined;
  return isNew || coveringEpisodes.length === 0
    ? joinActiveEpisode(phone, entry)
    : resolveTie(
        coveringEpisodes,
        ({ id }) => id === findActualEpisodeId(phone, entry.id),
      ).id;
}

/** Call it after the app has made the change. `episodesBefore` supplies the starts and ends. */
export function applyChange(
  phone: Phone,
  { previous, next }: ModelChange,
  episodesBefore: Episode[],
): void {
  const { data } = phone;
  data.entries = next
    ? upsertItem(data.entries, {
        ...next,
        episodeId: assignEpisode(phone, next, episodesBefore),
      })
    : removeById(data.entries, previous.id);
}

export function discardEpisodeIfEmpty(
  { data }: Phone,
  episodeId: string,
): void {
  const hasEntries = data.entries.some(entry => entry.episodeId === episodeId);
  if (!hasEntries && !findById(data.episodes, episodeId)?.note) {
    data.episodes = removeById(data.episodes, episodeId);
  }
}

/** Adds `episode` again if it was discarded, unless it would be a second active one. */
export function restoreEpisode(phone: Phone, episode: ModelEpisode): void {
  const { data } = phone;
  const isSecondActive =
    episode.status === 'active' && findActiveEpisode(data, episode.profileId);
  if (!findById(data.episodes, episode.id) && !isSecondActive) {
    data.episodes = [...data.episodes, episode];
    phone.countEvent('episode restored by an undo');
  }
}
