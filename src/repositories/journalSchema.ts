import { z } from 'zod';
import type { JournalEntry } from '../domain/batches/journal';
import { BATCH_KINDS, BATCH_STATES } from '../domain/batches/plan';
import { LIST_FIELDS } from '../domain/contact/card';
import type { Card } from '../domain/contact/types';
import { starSchema } from './favorites';

const texts = z.array(z.string());

const marks = z.object({
  favorite: starSchema.optional(),
  groups: z.array(z.object({ id: z.string().optional(), name: z.string() })),
  firstSeenAt: z.number().optional(),
});

// Passed through whole: a schema that lagged behind the model would strip fields.
const card = z.custom<Card>(value =>
  LIST_FIELDS.every(field => Array.isArray((value as Card | null)?.[field])),
);

const record = z.object({
  id: z.string(),
  contactId: z.string(),
  containerId: z.string(),
  readOnly: z.boolean(),
  systemStarred: z.boolean(),
  systemGroups: texts.optional(),
  card,
});

const trace = z.object({
  id: z.string(),
  containerId: z.string(),
  name: z.string(),
  keys: texts,
  print: z.string(),
  photoPrint: z.string().optional(),
});

const batch = z.object({
  id: z.string(),
  kind: z.enum(BATCH_KINDS),
  startedAt: z.iso.datetime(),
  total: z.int(),
});

const entry = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('start'),
    version: z.literal(1),
    batch,
    groupIds: texts,
  }),
  z.object({
    type: z.literal('intent'),
    people: z.array(
      z.object({ contactId: z.string(), marks, traces: z.array(trace) }),
    ),
    steps: z.array(
      z.object({
        name: z.string(),
        writes: z.array(
          z.object({
            before: record.optional(),
            after: trace,
            marks: marks.optional(),
            onlyMarks: z.boolean().optional(),
          }),
        ),
        deletes: z.array(record),
        kept: z.array(record).optional(),
      }),
    ),
  }),
  z.object({
    type: z.literal('outcome'),
    steps: z.array(
      z.object({
        written: z.array(trace.nullable()),
        deletedIds: texts,
        done: z.boolean(),
      }),
    ),
  }),
  z.object({
    type: z.literal('summary'),
    summary: batch.extend({
      state: z.enum(BATCH_STATES),
      done: z.int(),
      names: texts,
    }),
  }),
]) satisfies z.ZodType<JournalEntry>;

/** One append. `at` counts the entries before it, so that a lost line shows. */
export const journalLineSchema = z.object({
  at: z.int().nonnegative(),
  entries: z.array(entry),
});
