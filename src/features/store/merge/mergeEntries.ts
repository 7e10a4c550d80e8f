import { compareKeys, indexById } from '../../../shared/collections';
import { getEntryTime, isDose } from '../records/entryTimes';
import type { Entry } from '../types';

/** Serializes the fields that a user edits. A merge changes the others without changing `updatedAt`. */
export function serializeEntryContent(entry: Entry): string {
  return JSON.stringify({
    ...entry,
    episodeId: undefined,
    flagged: undefined,
    flagReason: undefined,
  });
}

type Owner = { id: string; personKey: string };

/** On a tie in `updatedAt`, the later time wins, then the larger dose, so the wait is the longer one. */
function getVersionKeys(entry: Entry, owner: Owner): (string | number)[] {
  return [
    entry.updatedAt,
    getEntryTime(entry),
    isDose(entry) ? entry.mg : 0,
    owner.personKey,
    serializeEntryContent(entry),
  ];
}

/** Both phones choose the same version of an entry. It changes its episode only with its person. */
export function mergeEntries<E extends Entry>(
  localEntries: E[],
  incomingEntries: E[],
  getOwner: (entry: Entry) => Owner,
): E[] {
  const entriesById = indexById(localEntries);
  for (const incoming of incomingEntries) {
    const local = entriesById.get(incoming.id);
    if (!local) {
      entriesById.set(incoming.id, incoming);
      continue;
    }
    const localOwner = getOwner(local);
    const incomingOwner = getOwner(incoming);
    const order = compareKeys(
      getVersionKeys(incoming, incomingOwner),
      getVersionKeys(local, localOwner),
    );
    if (order > 0) {
      const { episodeId } =
        localOwner.id === incomingOwner.id ? local : incoming;
      entriesById.set(incoming.id, { ...incoming, episodeId });
    }
  }
  return [...entriesById.values()];
}
