import {
  type AppThunk,
  deleteDose,
  deleteTemperature,
  type Undo,
} from '../../../features/store';
import { indexById } from '../../../shared/collections';
import type { Phone } from '../createPhone';
import { adoptProducts } from '../expected/adoption';
import { createStampMs, findById } from '../expected/data';
import {
  applyChange,
  discardEpisodeIfEmpty,
  type ModelChange,
  restoreEpisode,
} from '../expected/entries';
import type { Command, ModelEntry } from '../types';
import { pickEntry } from './inputs';

const MAX_UNDO_COUNT = 4;

/** The entry as a screen would pass it to a thunk. */
export function getStoredEntry(phone: Phone, { id, kind }: ModelEntry) {
  const { doses, temperatures } = phone.getCollections();
  return findById(kind === 'dose' ? doses : temperatures, id);
}

/** The model takes only the id of a new entry from the app. */
function findCreatedEntryId(phone: Phone): string {
  const { doses, temperatures } = phone.getCollections();
  const createdEntries = [...doses, ...temperatures].filter(({ id }) =>
    phone.createdIds.includes(id),
  );
  expect(createdEntries).toHaveLength(1);
  return createdEntries[0].id;
}

/** Dispatches `thunk`, applies `change` to the model, and offers the undo. A new entry has no ids yet. */
export function commitChange(
  phone: Phone,
  thunk: AppThunk<Undo>,
  change: ModelChange,
): void {
  const before = phone.getCollections();
  const undo = phone.dispatch(thunk);
  const after = phone.getCollections();
  const { previous } = change;
  const next = change.next && {
    ...change.next,
    id: change.next.id ?? findCreatedEntryId(phone),
  };
  const createdIds = [...phone.createdIds];
  applyChange(phone, { previous, next }, before.episodes);
  const isMove = previous && next && previous.profileId !== next.profileId;
  const sourceEpisode =
    isMove && findById(phone.data.episodes, previous.episodeId);
  if (sourceEpisode) {
    discardEpisodeIfEmpty(phone, sourceEpisode.id);
  }
  if ((next ?? previous).kind === 'dose') {
    adoptProducts(phone);
  }
  const startedEpisode = phone.data.episodes.find(({ id }) =>
    createdIds.includes(id),
  );

  function revertModel(beforeUndo: typeof before): boolean {
    const current = findById(phone.data.entries, (next ?? previous).id);
    if (Boolean(current) !== Boolean(next)) {
      return false;
    }
    const updatedAtMs = createStampMs(
      phone.getNowMs(),
      (current ?? previous).updatedAtMs,
    );
    if (sourceEpisode) {
      restoreEpisode(phone, sourceEpisode);
    }
    applyChange(
      phone,
      { previous: current, next: previous && { ...previous, updatedAtMs } },
      beforeUndo.episodes,
    );
    if (startedEpisode) {
      discardEpisodeIfEmpty(phone, startedEpisode.id);
    }
    adoptProducts(phone, createdIds);
    if (beforeUndo === after) {
      // Nothing has changed since, so the starts, ends and preselections are restored too.
      const { profiles, episodes, products } = phone.getCollections();
      expect(profiles).toEqual(before.profiles);
      expect(indexById(episodes)).toEqual(indexById(before.episodes));
      expect(products).toEqual(before.products);
    }
    return true;
  }
  phone.undos.push({ undo, revertModel });
}

export function deleteEntry(phone: Phone, previous: ModelEntry): void {
  const createThunk = previous.kind === 'dose' ? deleteDose : deleteTemperature;
  commitChange(phone, createThunk(getStoredEntry(phone, previous)), {
    previous,
  });
}

export function createDeleteCommand(kind: ModelEntry['kind']): Command {
  return context => {
    const entry = pickEntry(context, kind);
    if (entry) {
      deleteEntry(context.phone, entry);
    }
    return Boolean(entry);
  };
}

/** Runs a recent undo, in any order. One that has run or is cancelled must change nothing. */
export const undoChange: Command = ({ phone, random }) => {
  const offer = random.pickItem(
    phone.undos.slice(-random.pickInteger(1, MAX_UNDO_COUNT)),
  );
  if (!offer) {
    return false;
  }
  const beforeUndo = phone.getCollections();
  phone.dispatch(offer.undo);
  const { revertModel } = offer;
  offer.revertModel = null;
  return revertModel?.(beforeUndo) ?? false;
};
