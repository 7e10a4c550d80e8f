import * as store from '../../../features/store';
import type { Command, ModelTemperature, StepContext } from '../types';
import { commitChange, createDeleteCommand } from './entryChanges';
import { createEditCommands } from './entryEdits';
import { pickNote, pickPastTimeMs, pickProfile } from './inputs';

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

export const { edit: editTemperature, move: moveTemperature } =
  createEditCommands<ModelTemperature>({
    kind: 'temperature',
    pickChanges: context =>
      context.random.pickItem([
        { timeMs: pickPastTimeMs(context) },
        { note: pickNote(context.random) },
        context.random.pickItem(READINGS),
      ]),
    createThunk: (original, edited) =>
      store.editTemperature(original, toInput(edited)),
  });

export const deleteTemperature = createDeleteCommand('temperature');
