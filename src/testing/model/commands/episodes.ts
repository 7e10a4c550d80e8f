import * as store from '../../../features/store';
import type { Phone } from '../createPhone';
import {
  findActiveEpisode,
  findById,
  removeById,
  resolveTie,
  upsertItem,
} from '../expected/data';
import type { Command, ModelEpisode, StepContext } from '../types';
import { pickNote, pickPastTimeMs } from './inputs';

function createEpisodeCommand(
  statuses: ModelEpisode['status'][],
  runAction: (context: StepContext, episode: ModelEpisode) => boolean,
): Command {
  return context => {
    const episode = context.random.pickItem(
      context.phone.data.episodes.filter(({ status }) =>
        statuses.includes(status),
      ),
    );
    return episode !== undefined && runAction(context, episode);
  };
}

function putEpisode({ data }: Phone, episode: ModelEpisode): void {
  data.episodes = upsertItem(data.episodes, episode);
}

function removeEntries(phone: Phone, episodeId: string): void {
  phone.data.entries = phone.data.entries.filter(
    entry => entry.episodeId !== episodeId,
  );
  phone.cancelUndos();
}

/** The two episodes become one, under either id, with all their entries and both notes. */
function joinEpisodes(phone: Phone, episodes: ModelEpisode[]): void {
  const { data } = phone;
  const actualEpisodes = phone.getCollections().episodes;
  const target = resolveTie(episodes, ({ id }) =>
    Boolean(findById(actualEpisodes, id)),
  );
  const source = episodes.find(episode => episode !== target);
  const note = findById(actualEpisodes, target.id)?.note;
  expect(
    episodes.filter(episode => !(note ?? '').includes(episode.note ?? '')),
  ).toEqual([]);

  data.episodes = removeById(data.episodes, source.id);
  putEpisode(phone, { ...target, status: 'active', note });
  data.entries = data.entries.map(entry =>
    entry.episodeId === source.id ? { ...entry, episodeId: target.id } : entry,
  );
  phone.countEvent('episodes joined by an undo');
}

function revertEnd(phone: Phone, episodeId: string): boolean {
  const episode = findById(phone.data.episodes, episodeId);
  if (episode?.status !== 'completed') {
    return false;
  }
  const activeEpisode = findActiveEpisode(phone.data, episode.profileId);
  if (activeEpisode) {
    joinEpisodes(phone, [episode, activeEpisode]);
  } else {
    putEpisode(phone, { ...episode, status: 'active' });
  }
  return true;
}

export const endEpisode = createEpisodeCommand(
  ['active'],
  (context, episode) => {
    const { phone, random } = context;
    const endedAtMs = random.pickBoolean(25)
      ? pickPastTimeMs(context)
      : undefined;
    const undo = phone.dispatch(store.endEpisode(episode.id, endedAtMs));
    putEpisode(phone, { ...episode, status: 'completed' });
    phone.undos.push({ undo, revertModel: () => revertEnd(phone, episode.id) });
    return true;
  },
);

export const reopenEpisode = createEpisodeCommand(
  ['completed'],
  ({ phone }, episode) => {
    const isAllowed = !findActiveEpisode(phone.data, episode.profileId);
    expect(phone.dispatch(store.reopenEpisode(episode.id))).toBe(isAllowed);
    if (isAllowed) {
      putEpisode(phone, { ...episode, status: 'active' });
    }
    return isAllowed;
  },
);

export const editEpisodeNote = createEpisodeCommand(
  ['active', 'completed'],
  ({ phone, random }, episode) => {
    const note = pickNote(random);
    phone.dispatch(store.updateEpisodeNote(episode.id, note));
    putEpisode(phone, { ...episode, note });
    return note !== episode.note;
  },
);

export const resetEpisode = createEpisodeCommand(
  ['active'],
  ({ phone }, { id }) => {
    phone.dispatch(store.resetEpisode(id));
    removeEntries(phone, id);
    return true;
  },
);

export const deleteEpisode = createEpisodeCommand(
  ['completed'],
  ({ phone }, { id }) => {
    phone.dispatch(store.deleteEpisode(id));
    removeEntries(phone, id);
    phone.data.episodes = removeById(phone.data.episodes, id);
    return true;
  },
);
