import { z } from 'zod';
import type { PersonRef } from '../domain/contact/personRef';

export const personRefSchema = z.object({
  contactId: z.string(),
  recordIds: z.array(z.string()),
  name: z.string(),
  keys: z.array(z.string()),
  prints: z.array(z.string()).optional(),
}) satisfies z.ZodType<PersonRef>;
