import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { personRefSchema } from './personRefSchema';
import { createStoredRecord, type RecordHost } from './storedRecord';

export const MAX_GROUP_NAME_LENGTH = 50;

/** Text from a file, cut to what a group's name may be. */
export const asGroupName = (text: string) =>
  [...text.trim()].slice(0, MAX_GROUP_NAME_LENGTH).join('').trim();

const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  members: z.array(personRefSchema),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Group = z.infer<typeof groupSchema>;

export const newGroup = (name: string, now: Date): Group => ({
  id: uuid(),
  name,
  members: [],
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
});

/** A member who is not on the phone stays in the group, unseen. */
export const createGroupsRepository = (host: RecordHost) =>
  createStoredRecord<Group[]>(host, {
    name: 'groups',
    version: 1,
    schema: z.array(groupSchema),
    empty: [],
  });
