import { z } from 'zod';
import { createStoredRecord, type RecordHost } from './storedRecord';

const firstSeenSchema = z.object({
  /** When the whole address book was first read, in milliseconds since 1970. */
  baselineAt: z.number().optional(),
  /** By contact id: when, and a hash that recognises the person under a new id. */
  sightings: z.record(z.string(), z.tuple([z.number(), z.string()])),
});

export type FirstSeen = z.infer<typeof firstSeenSchema>;

/** Undefined for a contact that was already there when Tidykin was installed. */
export function createdAt(
  { baselineAt = Infinity, sightings }: FirstSeen,
  contactId: string,
): number | undefined {
  const seenAt = sightings[contactId]?.[0];
  return seenAt > baselineAt ? seenAt : undefined;
}

export const createFirstSeenRepository = (host: RecordHost) =>
  createStoredRecord<FirstSeen>(host, {
    name: 'firstSeen',
    version: 1,
    schema: firstSeenSchema,
    empty: { sightings: {} },
  });
