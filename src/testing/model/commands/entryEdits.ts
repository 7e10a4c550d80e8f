import { isDeepStrictEqual } from 'node:util';

import type { AppThunk, Entry, Undo } from '../../../features/store';
import type { Phone } from '../createPhone';
import { createStampMs } from '../expected/data';
import type { Command, ModelEntry, StepContext } from '../types';
import { commitChange, deleteEntry, getStoredEntry } from './entryChanges';
import { pickEntry, pickOtherProfileId } from './inputs';

export type ModelEdit<E extends ModelEntry> = {
  /** The entry when its sheet opened. */
  entry: E;
  /** `undefined` if the entry was deleted under the sheet. */
  previous: E | undefined;
  edited: E;
};

type Options<E extends ModelEntry> = {
  kind: E['kind'];
  pickChanges(context: StepContext, entry: E): Partial<E>;
  /** `original` is the record that the sheet holds. */
  createThunk(original: Entry, edited: E): AppThunk<Undo>;
  /** The fields that the app recalculates for the edit. */
  deriveFields?(phone: Phone, edit: ModelEdit<E>): Partial<E>;
};

function createEditCommand<E extends ModelEntry>({
  kind,
  pickChanges,
  createThunk,
  deriveFields,
}: Options<E>): Command {
  return context => {
    const { phone, random } = context;
    const entry = pickEntry(context, kind) as E;
    if (!entry) {
      return false;
    }
    const original = getStoredEntry(phone, entry);
    const previous = random.pickBoolean(90) ? entry : undefined;
    if (!previous) {
      deleteEntry(phone, entry);
      phone.countEvent('entry deleted under its sheet');
    }
    const edited = { ...entry, ...pickChanges(context, entry) };
    const thunk = createThunk(original, edited);
    if (isDeepStrictEqual(edited, previous)) {
      phone.dispatch(thunk);
      return false;
    }
    const next = {
      ...edited,
      ...deriveFields?.(phone, { entry, previous, edited }),
      updatedAtMs: createStampMs(phone.getNowMs(), entry.updatedAtMs),
    };
    commitChange(phone, thunk, { previous, next });
    return true;
  };
}

/** `edit` applies `pickChanges` to an entry of `kind`, and `move` changes its person. */
export function createEditCommands<E extends ModelEntry>(options: Options<E>) {
  return {
    edit: createEditCommand(options),
    move: createEditCommand({
      ...options,
      pickChanges: (context, entry) => ({
        profileId: pickOtherProfileId(context, entry),
      }),
    }),
  };
}
