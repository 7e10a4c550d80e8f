import { z } from 'zod';

export const NAME_MAX_LENGTH = 40;
export const NOTE_MAX_LENGTH = 500;
export const WEIGHT_RANGE_KG = { min: 1.5, max: 200 } as const;
export const TEMPERATURE_RANGE_CELSIUS = { min: 34, max: 43 } as const;
export const TEMPERATURE_RANGE_FAHRENHEIT = { min: 93.2, max: 109.4 } as const;
export const FEVER_THRESHOLD_RANGE_CELSIUS = { min: 37, max: 39 } as const;
/** High enough to record a real overdose; larger values are typing errors. */
export const DOSE_RANGE_MG = { min: 1, max: 50_000 } as const;

export const DRUGS = ['paracetamol', 'ibuprofen'] as const;
export const drugSchema = z.enum(DRUGS);
export type Drug = z.infer<typeof drugSchema>;

/** Ids are used as object keys, so the pattern requires a hyphen and excludes `__proto__` and `constructor`. */
export const idSchema = z
  .string()
  .max(64)
  .regex(/^[a-zA-Z0-9]+(-[a-zA-Z0-9]+)+$/);

/** `Date.toISOString()` output. The fixed width makes string order equal time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A calendar date without a time zone, `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

export const nameSchema = z.string().min(1).max(NAME_MAX_LENGTH);
export const noteSchema = z.string().max(NOTE_MAX_LENGTH).nullable();

export function createRangeSchema(range: {
  min: number;
  max: number;
}): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}
