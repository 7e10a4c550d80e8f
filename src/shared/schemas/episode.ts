import { z } from 'zod';

import { idSchema, noteSchema, timestampSchema } from './fields';

export const episodeSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  note: noteSchema,
  status: z.enum(['active', 'completed']),
  updatedAt: timestampSchema,
});
export type Episode = z.infer<typeof episodeSchema>;
