import { z } from 'zod';

import {
  createRangeSchema,
  DOSE_RANGE_MG,
  drugSchema,
  idSchema,
  noteSchema,
  TEMPERATURE_RANGE_CELSIUS,
  TEMPERATURE_RANGE_FAHRENHEIT,
  timestampSchema,
  WEIGHT_RANGE_KG,
} from './fields';
import { strengthSchema } from './product';

/** In order of precedence. */
export const FLAG_REASONS = [
  'contraindicated',
  'dailyMax',
  'singleMax',
  'early',
] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

/** The limits of one drug for one person at one time. */
const doseLimitsSchema = z.object({
  isContraindicated: z.boolean(),
  singleMaxMg: z.number().positive(),
  dailyMaxMg: z.number().positive(),
  dailyMaxCount: z.int().positive(),
  intervalHours: z.number().positive().max(24),
});
export type DoseLimits = z.infer<typeof doseLimitsSchema>;

export const doseEntrySchema = z.object({
  id: idSchema,
  episodeId: idSchema,
  drug: drugSchema,
  givenAt: timestampSchema,
  /** The amount delivered: volume or unit count × strength, rounded down. */
  mg: createRangeSchema(DOSE_RANGE_MG),
  productId: idSchema.nullable(),
  /** A copy of the product's strength, so that a product change leaves the entry unchanged. */
  strength: strengthSchema.nullable(),
  ml: z.number().positive().nullable(),
  unitCount: z.number().positive().nullable(),
  weightKgAtDose: createRangeSchema(WEIGHT_RANGE_KG),
  /** The limits that applied when the entry was logged. */
  limits: doseLimitsSchema,
  flagged: z.boolean(),
  flagReason: z.enum(FLAG_REASONS).nullable(),
  note: noteSchema,
  /** When the entry was logged, or when its time, amount or person last changed. Orders the flags. */
  loggedAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type DoseEntry = z.infer<typeof doseEntrySchema>;

export const temperatureEntrySchema = z.object({
  id: idSchema,
  episodeId: idSchema,
  takenAt: timestampSchema,
  celsius: createRangeSchema(TEMPERATURE_RANGE_CELSIUS),
  /** The typed °F value. Converting `celsius` back would turn 101.0 into 100.9. */
  enteredFahrenheit: createRangeSchema(TEMPERATURE_RANGE_FAHRENHEIT).nullable(),
  note: noteSchema,
  updatedAt: timestampSchema,
});
export type TemperatureEntry = z.infer<typeof temperatureEntrySchema>;
