import { z } from 'zod';

import { doseEntrySchema, temperatureEntrySchema } from './entries';
import { episodeSchema } from './episode';
import { productSchema } from './product';
import { profileSchema } from './profile';

/** Every record, in flat arrays. References between records are not checked here. */
export const collectionsSchema = z.object({
  profiles: z.array(profileSchema),
  episodes: z.array(episodeSchema),
  doses: z.array(doseEntrySchema),
  temperatures: z.array(temperatureEntrySchema),
  products: z.array(productSchema),
});
export type Collections = z.infer<typeof collectionsSchema>;
