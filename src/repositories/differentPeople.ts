import { z } from 'zod';
import type { Decision } from '../domain/matching/decisions';
import { personRefSchema } from './personRefSchema';
import { createStoredRecord, type RecordHost } from './storedRecord';

const cardSchema = personRefSchema.extend({
  mergedInto: z.array(personRefSchema),
});

/** Newest first. A decision whose people are not on the phone stays, unseen. */
export const createDifferentPeopleRepository = (host: RecordHost) =>
  createStoredRecord<Decision[]>(host, {
    name: 'differentPeople',
    version: 1,
    schema: z.array(
      z.object({
        id: z.string(),
        decidedAt: z.iso.datetime(),
        people: z.array(z.array(cardSchema)),
      }),
    ),
    empty: [],
  });
