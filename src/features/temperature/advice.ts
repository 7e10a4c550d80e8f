import { DAY_MS } from '../../shared/datetime';
import type { DoseEntry, TemperatureEntry } from '../../shared/schemas';
import { NORMAL_BAND_MIN_CELSIUS, VERY_HIGH_BAND_MIN_CELSIUS } from './bands';

/** docs/dosing-rules.md gives the source for each value. */
export const ADVICE_RULES = {
  youngInfantBelowMonths: 3,
  infantBelowMonths: 6,
  feverMinCelsius: 38,
  youngInfantLowBelowCelsius: 36,
  infantHighMinCelsius: 39,
  feverMinDays: 5,
  dosingMaxDays: 3,
  infantIbuprofenMaxDays: 1,
} as const;

/** `urgent` asks for medical help without delay; `caution` asks to contact a doctor. */
export type AdviceSeverity = 'urgent' | 'caution';

const SEVERITY_BY_ADVICE_ID = {
  infantVeryHigh: 'urgent',
  veryHigh: 'urgent',
  youngInfantFever: 'urgent',
  youngInfantLow: 'urgent',
  low: 'urgent',
  infantHigh: 'caution',
  longFever: 'caution',
  longInfantIbuprofen: 'caution',
  longDosing: 'caution',
} as const satisfies Record<string, AdviceSeverity>;

/** The text is at `temperature:advice.<id>`. */
export type AdviceId = keyof typeof SEVERITY_BY_ADVICE_ID;

export type Advice = { id: AdviceId; severity: AdviceSeverity };

export type DurationAdviceInput = {
  /** The entries of one episode, in any order. */
  temperatures: readonly Pick<TemperatureEntry, 'takenAt' | 'celsius'>[];
  doses: readonly Pick<DoseEntry, 'drug' | 'givenAt'>[];
  ageInMonths: number;
  thresholdC: number;
};

function createAdvice(id: AdviceId): Advice {
  return { id, severity: SEVERITY_BY_ADVICE_ID[id] };
}

/** The most serious advice for one reading. It is independent of the fever threshold. */
export function getReadingAdvice({
  celsius,
  ageInMonths,
}: {
  celsius: number;
  ageInMonths: number;
}): Advice | null {
  const isYoungInfant = ageInMonths < ADVICE_RULES.youngInfantBelowMonths;
  const isInfant = ageInMonths < ADVICE_RULES.infantBelowMonths;

  if (celsius >= VERY_HIGH_BAND_MIN_CELSIUS) {
    return createAdvice(isInfant ? 'infantVeryHigh' : 'veryHigh');
  }
  if (isYoungInfant && celsius >= ADVICE_RULES.feverMinCelsius) {
    return createAdvice('youngInfantFever');
  }
  if (isYoungInfant && celsius < ADVICE_RULES.youngInfantLowBelowCelsius) {
    return createAdvice('youngInfantLow');
  }
  if (celsius < NORMAL_BAND_MIN_CELSIUS) {
    return createAdvice('low');
  }
  if (isInfant && celsius >= ADVICE_RULES.infantHighMinCelsius) {
    return createAdvice('infantHigh');
  }
  return null;
}

/** The days from the earliest to the latest of `timestamps`; 0 when it is empty. */
function getSpanDays(timestamps: readonly string[]): number {
  const epochsMs = timestamps.map(Date.parse).sort((a, b) => a - b);
  return ((epochsMs.at(-1) ?? 0) - (epochsMs[0] ?? 0)) / DAY_MS;
}

/** The first advice that applies to a long fever or long use of medication. */
export function getDurationAdvice({
  temperatures,
  doses,
  ageInMonths,
  thresholdC,
}: DurationAdviceInput): Advice | null {
  // A raised thresholdC must not suppress the advice.
  const feverMinCelsius = Math.min(thresholdC, ADVICE_RULES.feverMinCelsius);
  const feverDays = getSpanDays(
    temperatures
      .filter(entry => entry.celsius >= feverMinCelsius)
      .map(entry => entry.takenAt),
  );
  const ibuprofenDays = getSpanDays(
    doses.filter(dose => dose.drug === 'ibuprofen').map(dose => dose.givenAt),
  );
  const dosingDays = getSpanDays(doses.map(dose => dose.givenAt));

  if (feverDays >= ADVICE_RULES.feverMinDays) {
    return createAdvice('longFever');
  }
  if (
    ageInMonths < ADVICE_RULES.infantBelowMonths &&
    ibuprofenDays > ADVICE_RULES.infantIbuprofenMaxDays
  ) {
    return createAdvice('longInfantIbuprofen');
  }
  return dosingDays > ADVICE_RULES.dosingMaxDays
    ? createAdvice('longDosing')
    : null;
}
