import { isDeepStrictEqual } from 'node:util';

import { refreshDevice } from '../../features/store';
import { checkFlags, checkTiles } from './checks/dosing';
import { checkInvariants, checkRecords } from './checks/records';
import { checkReminders } from './checks/reminders';
import {
  checkChangesSaved,
  checkCorruptCopies,
  checkSavedData,
  checkStorageNotice,
  createStorageSnapshot,
} from './checks/storage';
import { COMMAND_WEIGHTS, COMMANDS } from './commands';
import { createPhone } from './createPhone';
import { listReminders } from './device/listReminders';
import { createRandom } from './random';
import type { Command, StepContext } from './types';

/** Two days before the clocks change in London. */
const START_MS = Date.parse('2027-03-26T09:00:00Z');
const MAX_STEP_DURATION_MS = 40_000;
const PHONE_SWITCH_PERCENT = 8;
const REPORTED_STEP_COUNT = 25;

const WEIGHTED_COMMAND_NAMES = Object.entries(COMMAND_WEIGHTS).flatMap(
  ([name, weight]) => Array(weight).fill(name),
);

/** Returns whether `command` took effect. */
async function runStep(
  command: Command,
  context: StepContext,
): Promise<boolean> {
  const { phone, random } = context;
  const previousStorage = createStorageSnapshot(phone);
  phone.referenceClock.nowMs += random.pickInteger(1, MAX_STEP_DURATION_MS);
  phone.dispatch(refreshDevice());
  await phone.waitUntilIdle();
  phone.createdIds = [];
  phone.previousReminders = await listReminders(phone.reminderScheduler);
  const previousData = { ...phone.data };

  const tookEffect = await command(context);
  const isChanged = !isDeepStrictEqual(phone.data, previousData);
  await phone.waitUntilIdle();

  checkRecords(phone);
  checkInvariants(phone);
  checkTiles(phone);
  checkFlags(phone);
  await checkReminders(phone);
  if (isChanged) {
    checkChangesSaved(phone);
  }
  checkStorageNotice(phone);
  checkCorruptCopies(phone);
  if (!isDeepStrictEqual(createStorageSnapshot(phone), previousStorage)) {
    await checkSavedData(phone);
  }
  return tookEffect;
}

type Options = {
  seed: number;
  stepCount: number;
  /** Receives the name of each command that took effect, and of each notable outcome. */
  countEvent(name: string): void;
};

/** Runs random commands on two new phones, and throws at the first step after which a check fails. */
export async function runSequence({
  seed,
  stepCount,
  countEvent,
}: Options): Promise<void> {
  const random = createRandom(seed);
  const referenceClock = { nowMs: START_MS };
  const phones = ['a', 'b'].map(name =>
    createPhone({ name, referenceClock, countEvent }),
  );
  await Promise.all(phones.map(phone => phone.launch()));
  const steps: string[] = [];

  while (steps.length < stepCount) {
    if (random.pickBoolean(PHONE_SWITCH_PERCENT)) {
      phones.reverse();
    }
    const [phone, otherPhone] = phones;
    const name = random.pickItem(WEIGHTED_COMMAND_NAMES);
    steps.push(`${phone.name}.${name}`);
    try {
      if (await runStep(COMMANDS[name], { phone, otherPhone, random })) {
        countEvent(name);
      }
    } catch (error) {
      throw new Error(
        `Reproduce with MODEL_SEED=${seed} MODEL_STEP_COUNT=${steps.length}. ` +
          `Last steps: ${steps.slice(-REPORTED_STEP_COUNT).join(', ')}.`,
        { cause: error },
      );
    }
  }
}
