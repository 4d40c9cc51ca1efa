import { Problem, type ProblemCode } from '../domain/problem';
import type { Core } from '../store/core';

/** Hands a link to the system, or rejects with `missing` when no app takes it. */
export async function openLink(
  { services: { links } }: Core,
  url: string,
  missing: ProblemCode,
) {
  if (!(await links.canOpen(url))) throw new Problem(missing);
  // With an app to take it, iOS rejects only when the user declines its "Call?" prompt.
  await links.open(url).catch(cause => {
    throw new Problem('cancelled', {}, { cause });
  });
}
