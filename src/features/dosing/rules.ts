import { DAY_MS, MINUTE_MS } from '../../shared/datetime';
import type { Drug } from '../../shared/schemas';

export type DrugRules = {
  singleMgPerKg: number;
  dailyMgPerKg: number;
  /** The adult dose, which also caps the weight-based dose. */
  adultSingleMg: number;
  /** The adult 24 h limit, which also caps the weight-based limit. */
  adultDailyMg: number;
  dailyMaxCount: number;
  intervalHours: number;
  minAgeMonths: number;
  minWeightKg: number;
};

/** docs/dosing-rules.md gives the reason and source for each value. */
export const DRUG_RULES = {
  paracetamol: {
    singleMgPerKg: 15,
    dailyMgPerKg: 60,
    adultSingleMg: 1000,
    adultDailyMg: 4000,
    dailyMaxCount: 4,
    intervalHours: 4,
    minAgeMonths: 2,
    minWeightKg: 4,
  },
  ibuprofen: {
    singleMgPerKg: 10,
    dailyMgPerKg: 30,
    adultSingleMg: 400,
    adultDailyMg: 1200,
    dailyMaxCount: 3,
    intervalHours: 6,
    minAgeMonths: 3,
    minWeightKg: 5,
  },
} as const satisfies Record<Drug, DrugRules>;

export const ADULT_RULES = {
  minAgeYears: 12,
  minWeightKg: 40,
  /** Below this weight the user chooses between adult and weight-based limits. */
  choiceBelowWeightKg: 50,
} as const;

/** The length of the rolling window of the count and mg limits. */
export const DOSE_WINDOW_MS = DAY_MS;

/** How far after the current time an entry may be. */
export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
