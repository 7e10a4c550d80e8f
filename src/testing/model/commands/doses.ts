import * as store from '../../../features/store';
import { DAY_MS, MINUTE_MS, truncateToMinute } from '../../../shared/datetime';
import { DRUGS } from '../../../shared/schemas';
import type { Phone } from '../createPhone';
import {
  createStampMs,
  findById,
  findTileProduct,
  getDoses,
} from '../expected/data';
import { calculateLimits } from '../expected/dosing';
import type { Command, ModelDose, StepContext } from '../types';
import { commitChange, createDeleteCommand } from './entryChanges';
import { createEditCommands, type ModelEdit } from './entryEdits';
import { pickNote, pickPastTimeMs, pickProfile, pickStrength } from './inputs';

function calculateLimitFields(
  phone: Phone,
  { profileId, drug, timeMs }: ModelDose,
  weightKg = findById(phone.data.profiles, profileId).weightKg,
) {
  const profile = { ...findById(phone.data.profiles, profileId), weightKg };
  return {
    weightKgAtDose: weightKg,
    limits: calculateLimits(profile, drug, phone.getLocalDate(timeMs)),
  };
}

/** Mostly the full dose, in mg alone or as a quantity of a strength. */
function pickAmount({ random }: StepContext, fullMg: number) {
  const mg = Math.floor(fullMg * random.pickItem([1, 1, 1, 1, 0.5, 1.01, 2.5]));
  if (random.pickBoolean()) {
    return { mg, ml: null, unitCount: null, strength: null };
  }
  const strength = pickStrength(random);
  const mgPerQuantity = strength.mgPerMl ?? strength.mgPerUnit;
  const quantity = Math.max(1, Math.floor(mg / mgPerQuantity));
  return {
    mg: quantity * mgPerQuantity,
    ml: strength.mgPerMl && quantity,
    unitCount: strength.mgPerUnit && quantity,
    strength,
  };
}

function createLoggedAtMs(
  phone: Phone,
  { profileId, timeMs }: ModelDose,
): number {
  const nearbyDoses = getDoses(phone.data, profileId).filter(
    dose => Math.abs(dose.timeMs - timeMs) <= DAY_MS,
  );
  return createStampMs(
    phone.getNowMs(),
    ...nearbyDoses.map(dose => dose.loggedAtMs),
  );
}

function toDoseInput(
  dose: ModelDose,
  givenAtMs = dose.timeMs,
): store.DoseInput {
  const { profileId, drug, mg, ml, unitCount, strength, note } = dose;
  return {
    profileId,
    drug,
    givenAtMs,
    mg,
    ml,
    unitCount,
    strength,
    note,
    productId: null,
  };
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
    const givenAtMs = pickTimeMs(context);
    const fields = {
      kind: 'dose',
      profileId: profile.id,
      drug: random.pickItem(DRUGS),
      timeMs: truncateToMinute(givenAtMs),
      note: pickNote(random),
    } as ModelDose;
    const limitFields = calculateLimitFields(phone, fields);
    const next = {
      ...fields,
      ...limitFields,
      ...pickAmount(context, limitFields.limits.singleMaxMg),
      loggedAtMs: createLoggedAtMs(phone, { ...fields, timeMs: givenAtMs }),
      updatedAtMs: phone.getNowMs(),
    };
    commitChange(phone, store.logDose(toDoseInput(next, givenAtMs)), { next });
    const hasLaterDose = phone.data.entries.some(
      entry =>
        entry.kind === 'dose' &&
        entry.profileId === profile.id &&
        entry.drug === next.drug &&
        entry.timeMs > next.timeMs,
    );
    if (next.strength && !hasLaterDose) {
      expect(findTileProduct(phone.data, profile.id, next.drug)).toMatchObject(
        next.strength,
      );
    }
    return true;
  };
}

export const logDose = createLogCommand(
  ({ phone, random }) =>
    phone.getNowMs() + random.pickItem([0, 0, 0, 5]) * MINUTE_MS,
);
export const logBackdatedDose = createLogCommand(pickPastTimeMs);

/** A dose keeps its limits. Another drug recalculates them for the same weight, another person for theirs. */
function getEditedLimitFields(
  phone: Phone,
  previous: ModelDose,
  edited: ModelDose,
) {
  if (edited.profileId !== previous.profileId) {
    return calculateLimitFields(phone, edited);
  }
  return edited.drug === previous.drug
    ? {}
    : calculateLimitFields(phone, edited, previous.weightKgAtDose);
}

function deriveEditedFields(
  phone: Phone,
  { entry, previous, edited }: ModelEdit<ModelDose>,
) {
  const affectsFlags = ['profileId', 'drug', 'timeMs', 'mg'].some(
    key => edited[key] !== previous?.[key],
  );
  return {
    ...getEditedLimitFields(phone, entry, edited),
    loggedAtMs: affectsFlags
      ? createLoggedAtMs(phone, edited)
      : entry.loggedAtMs,
  };
}

export const { edit: editDose, move: moveDose } = createEditCommands<ModelDose>(
  {
    kind: 'dose',
    pickChanges: (context, dose) =>
      context.random.pickItem([
        { timeMs: pickPastTimeMs(context) },
        { drug: context.random.pickItem(DRUGS) },
        { note: pickNote(context.random) },
        pickAmount(context, dose.limits.singleMaxMg),
      ]),
    createThunk: (original, edited) =>
      store.editDose(original, toDoseInput(edited)),
    deriveFields: deriveEditedFields,
  },
);

export const deleteDose = createDeleteCommand('dose');
