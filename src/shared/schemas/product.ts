import { z } from 'zod';

import {
  drugSchema,
  idSchema,
  NAME_MAX_LENGTH,
  timestampSchema,
} from './fields';

export const PRODUCT_FORMS = ['liquid', 'tablet', 'suppository'] as const;
export type ProductForm = (typeof PRODUCT_FORMS)[number];

export const STRENGTH_MAX_MG = 5000;
export const STRENGTH_MAX_ML = 1000;

const strengthMgSchema = z.number().positive().max(STRENGTH_MAX_MG);

const liquidStrengthSchema = z.object({
  form: z.literal('liquid'),
  mgPerMl: strengthMgSchema,
  mgPerUnit: z.null(),
  /** The volume printed on the pack: 5 for "120 mg in 5 ml". */
  referenceMl: z.number().positive().max(STRENGTH_MAX_ML),
});

const solidStrengthSchema = z.object({
  form: z.enum(['tablet', 'suppository']),
  mgPerMl: z.null(),
  mgPerUnit: strengthMgSchema,
  referenceMl: z.null(),
});

export const strengthSchema = z.discriminatedUnion('form', [
  liquidStrengthSchema,
  solidStrengthSchema,
]);
export type Strength = z.infer<typeof strengthSchema>;

const productFields = {
  id: idSchema,
  drug: drugSchema,
  /** The user's name for the product. Empty when the form and strength name it. */
  label: z.string().max(NAME_MAX_LENGTH),
  /** True until an imported product is used or edited on this device. It is never preselected. */
  isImported: z.boolean(),
  updatedAt: timestampSchema,
};

export const productSchema = z.discriminatedUnion('form', [
  liquidStrengthSchema.extend(productFields),
  solidStrengthSchema.extend(productFields),
]);
export type Product = z.infer<typeof productSchema>;
