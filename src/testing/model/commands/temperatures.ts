import { isDeepStrictEqual } from 'node:util';

import * as store from '../../../features/store';
import { createStampMs } from '../expected/data';
import type { Command, ModelTemperature, StepContext } from '../types';
import {
  commitChange,
  createDeleteCommand,
  openEditSheet,
} from './entryChanges';
import {
  pickEntry,
  pickNote,
  pickOtherProfileId,
  pickPastTimeMs,
  pickProfile,
} from './inputs';

const READINGS = [
  { celsius: 34, enteredFahrenheit: null },
  { celsius: 38.3, enteredFahrenheit: 101 },
  { celsius: 39.5, enteredFahrenheit: null },
  { celsius: 43, enteredFahrenheit: 109.4 },
];

function toInput(entry: ModelTemperature): store.TemperatureInput {
  const { profileId, timeMs, celsius, enteredFahrenheit, note } = entry;
  return { profileId, takenAtMs: timeMs, celsius, enteredFahrenheit, note };
}

function createLogCommand(
  pickTimeMs: (context: StepContext) => number,
): Command {
  return context => {
    const { phone, random } = context;
    const profile = pickProfile(context);
    if (!profile) {
      return false;
    }
    const next = {
      ...random.pickItem(READINGS),
      kind: 'temperature',
      profileId: profile.id,
      timeMs: pickTimeMs(context),
      note: pickNote(random),
      updatedAtMs: phone.getNowMs(),
    } as ModelTemperature;
    commitChange(phone, store.logTemperature(toInput(next)), { next });
    return true;
  };
}

export const logTemperature = createLogCommand(({ phone }) =>
  phone.getMinuteMs(),
);
export const logBackdatedTemperature = createLogCommand(pickPastTimeMs);

function createEditCommand(
  pickChanges: (
    context: StepContext,
    entry: ModelTemperature,
  ) => Partial<ModelTemperature>,
): Command {
  return context => {
    const { phone } = context;
    const entry = pickEntry(context, 'temperature') as ModelTemperature;
    if (!entry) {
      return false;
    }
    const { original, previous } = openEditSheet(context, entry);
    const edited = { ...entry, ...pickChanges(context, entry) };
    const thunk = store.editTemperature(original, toInput(edited));
    if (isDeepStrictEqual(edited, previous)) {
      phone.dispatch(thunk);
      return false;
    }
    const updatedAtMs = createStampMs(phone.getNowMs(), entry.updatedAtMs);
    commitChange(phone, thunk, { previous, next: { ...edited, updatedAtMs } });
    return true;
  };
}

export const editTemperature = createEditCommand(context =>
  context.random.pickItem([
    { timeMs: pickPastTimeMs(context) },
    { note: pickNote(context.random) },
    context.random.pickItem(READINGS),
  ]),
);
export const moveTemperature = createEditCommand((context, entry) => ({
  profileId: pickOtherProfileId(context, entry),
}));

export const deleteTemperature = createDeleteCommand('temperature');
