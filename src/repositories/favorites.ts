import { z } from 'zod';
import { CONTACT_ACTIONS } from '../domain/contact/marks';
import { personRefSchema } from './personRefSchema';
import { createStoredRecord, type RecordHost } from './storedRecord';

export const starSchema = z.object({
  order: z.number(),
  choices: z.partialRecord(z.enum(CONTACT_ACTIONS), z.string()).optional(),
});

const favoriteSchema = personRefSchema.extend(starSchema.shape);

export type Favorite = z.infer<typeof favoriteSchema>;

/** Sorted by `order`. A star whose person is not on the phone stays, unseen. */
export const createFavoritesRepository = (host: RecordHost) =>
  createStoredRecord<Favorite[]>(host, {
    name: 'favorites',
    version: 1,
    schema: z.array(favoriteSchema),
    empty: [],
  });
