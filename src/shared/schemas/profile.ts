import { z } from 'zod';

import {
  createRangeSchema,
  drugSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  timestampSchema,
  WEIGHT_RANGE_KG,
} from './fields';

export const BADGE_COUNT = 6;

export const profileSchema = z.object({
  id: idSchema,
  name: nameSchema,
  birthDate: localDateSchema,
  weightKg: createRangeSchema(WEIGHT_RANGE_KG),
  weightUpdatedAt: timestampSchema,
  isAdultOverride: z.boolean().nullable(),
  /** Drugs that this person must not take (allergy, doctor's advice). */
  excludedDrugs: z.array(drugSchema),
  /** The product last logged on this device, per drug. Changing it leaves `updatedAt` unchanged. */
  preselectedProductIds: z.record(drugSchema, idSchema.nullable()),
  /** This person's ids on other phones, as confirmed during imports. Changing it leaves `updatedAt` unchanged. */
  aliasIds: z.array(idSchema).optional(),
  badgeIndex: createRangeSchema({ min: 0, max: BADGE_COUNT - 1 }).int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
