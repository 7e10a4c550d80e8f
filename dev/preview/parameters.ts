import { z } from 'zod';

import { SCENARIO_NAMES } from '../scenarios';

export const FAULT_NAMES = [
  'read',
  'write',
  'corrupt',
  'newerVersion',
  'pdf',
  'slowPdf',
  'share',
  'permission',
  'exactAlarms',
  'pickerCrash',
] as const;
export type FaultName = (typeof FAULT_NAMES)[number];

const parametersSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  now: z.iso.datetime({ offset: true }).optional(),
  region: z.string().length(2).toUpperCase().optional(),
  fontScale: z.coerce.number().min(0.8).max(3.2).default(1),
  fault: z.array(z.enum(FAULT_NAMES)),
});

export type PreviewParameters = z.infer<typeof parametersSchema>;

/** Throws with the name of an invalid parameter. */
export function parsePreviewParameters(search: string): PreviewParameters {
  const searchParameters = new URLSearchParams(search);
  const result = parametersSchema.safeParse({
    ...Object.fromEntries(searchParameters),
    fault: searchParameters.getAll('fault'),
  });
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}
