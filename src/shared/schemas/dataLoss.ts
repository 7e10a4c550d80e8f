import { z } from 'zod';

import { timestampSchema } from './fields';

/** The latest time that corrupt documents were moved to backup keys. */
export const dataLossSchema = z.object({
  detectedAt: timestampSchema,
  isNoticeDismissed: z.boolean(),
});
export type DataLoss = z.infer<typeof dataLossSchema>;
