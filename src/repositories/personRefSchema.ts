import { z } from 'zod';
import type { PersonRef } from '../domain/contact/personRef';

export const personRefSchema = z.object({
  contactId: z.string(),
  recordIds: z.array(z.string()),
  name: z.string(),
  keys: z.array(z.string()),
  print: z.string().optional(),
}) satisfies z.ZodType<PersonRef>;
