import { z } from 'zod';

import { drugSchema, idSchema } from './fields';

/** Overrides `remindersByDefault` for one person and drug, while `lastDoseId` is their last dose. */
export const reminderChoiceSchema = z.object({
  profileId: idSchema,
  drug: drugSchema,
  lastDoseId: idSchema,
  isEnabled: z.boolean(),
});
export type ReminderChoice = z.infer<typeof reminderChoiceSchema>;
