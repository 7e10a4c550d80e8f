// Values that a user could enter, concentrated at the boundaries of the rules.
import { createLiquidStrength } from '../../../features/dosing';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../shared/datetime';
import type { Strength } from '../../../shared/schemas';
import type { Random } from '../random';
import type { ModelEntry, StepContext } from '../types';

export const NAMES = ['Mia', 'Leo', 'Ava'];
export const WEIGHTS_KG = [
  3.9, 4, 4.9, 5, 6, 12, 16, 16.4, 22.68, 39.9, 40, 41.5, 44, 49.9, 50, 80,
];
export const ADULT_OVERRIDES = [null, null, null, true, false];
export const EXCLUSIONS = [[], [], [], ['paracetamol'], ['ibuprofen']];

/** Just under 2 months, 3 months and 12 years, and three ages far from a boundary. */
const AGES_DAYS = [58, 89, 1500, 4381, 5000, 12_000];

const STRENGTHS: Strength[] = [
  ...[100, 120, 250, 500].map(mg => createLiquidStrength(mg, 5)),
  { form: 'tablet', mgPerMl: null, mgPerUnit: 200, referenceMl: null },
  { form: 'suppository', mgPerMl: null, mgPerUnit: 125, referenceMl: null },
];

export function pickBirthDate({ phone, random }: StepContext): string {
  return phone.getLocalDate(
    phone.getNowMs() - random.pickItem(AGES_DAYS) * DAY_MS,
  );
}

export function pickStrength(random: Random): Strength {
  return random.pickItem(STRENGTHS);
}

export function pickNote(random: Random): string | null {
  return random.pickBoolean() ? `Note ${random.pickInteger(100, 999)}` : null;
}

/** Up to 2 days ago, often an interval or a window away from an entry. */
export function pickPastTimeMs({ phone, random }: StepContext): number {
  const entry = random.pickItem(phone.data.entries.slice(-4));
  const offsetMs =
    random.pickItem([-24, -6, -4, 0, 4, 6, 24]) * HOUR_MS +
    random.pickInteger(-1, 1) * MINUTE_MS;
  return entry &&
    entry.timeMs + offsetMs <= phone.getNowMs() &&
    random.pickBoolean()
    ? entry.timeMs + offsetMs
    : phone.getMinuteMs() - random.pickInteger(1, 48 * 60) * MINUTE_MS;
}

/** Mostly the first person, so that their doses reach the daily limits. */
export function pickProfile({ phone, random }: StepContext) {
  const { profiles } = phone.data;
  return random.pickBoolean() ? profiles[0] : random.pickItem(profiles);
}

/** The entry's own person if there is nobody else. */
export function pickOtherProfileId(
  { phone, random }: StepContext,
  { profileId }: ModelEntry,
): string {
  const others = phone.data.profiles.filter(({ id }) => id !== profileId);
  return random.pickItem(others)?.id ?? profileId;
}

/** Mostly a recent one. */
export function pickEntry(
  { phone, random }: StepContext,
  kind: 'dose' | 'temperature',
) {
  const entries = phone.data.entries.filter(entry => entry.kind === kind);
  return random.pickItem(random.pickBoolean(70) ? entries.slice(-3) : entries);
}
