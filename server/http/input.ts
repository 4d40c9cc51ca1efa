import express from 'express';
import type { z } from 'zod';
import { Refusal } from '../refusal';

export const jsonBody = express.json({ limit: '16kb', inflate: false });

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Refusal('invalidRequest', [...path, message].join(': '));
}
