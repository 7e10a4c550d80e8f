import { z } from 'zod';

import { createRangeSchema, FEVER_THRESHOLD_RANGE_CELSIUS } from './fields';

export const settingsSchema = z.object({
  tempUnit: z.enum(['C', 'F']),
  weightUnit: z.enum(['kg', 'lb']),
  feverThresholdC: createRangeSchema(FEVER_THRESHOLD_RANGE_CELSIUS),
  theme: z.enum(['system', 'light', 'dark']),
  /** Whether a waiting tile has a reminder unless its bell is switched off. */
  remindersByDefault: z.boolean(),
  disclaimerAccepted: z.boolean(),
  firstLaunchDone: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type TemperatureUnit = Settings['tempUnit'];
export type WeightUnit = Settings['weightUnit'];
