import type { Plan } from '../../domain/batches/plan';
import type { Captions } from '../../domain/contact/noteCaptions';
import { wholeSetGroups } from '../../domain/matching/differentPeople';
import { choosePrimary } from '../../domain/merging/choosePrimary';
import {
  isPrivate,
  planMerge,
  removesACard,
  type MergePlan,
} from '../../domain/merging/planMerge';
import { runPaced } from '../../services/pacing';
import type { BookState } from '../../store/bookStore';
import type { Findings } from '../../store/cleanupState';
import type { Core } from '../../store/core';
import { passOnDecisions } from './differentPeople';
import { contactsIn } from './scanBook';

function* planUnseen(
  groups: readonly string[][],
  book: BookState,
  captions?: Captions,
) {
  // Nobody previews these merges, so a work account never gains a private card's details.
  const privateAccounts = book.containers.filter(isPrivate);
  const merges: MergePlan[] = [];
  for (const ids of groups) {
    const contacts = contactsIn(book, ids);
    const primary = choosePrimary(contacts, privateAccounts);
    const plan = planMerge(contacts, book, primary, captions);
    if (removesACard(plan)) merges.push(plan);
    yield;
  }
  return merges;
}

/** Merge all's main button: the cards that are plainly one person. */
export function planClearMerges({ sets, book }: Findings, captions?: Captions) {
  const groups = sets.clear.map(item => item.contactIds);
  return runPaced(planUnseen(groups, book, captions));
}

/** Merge all's second button: each set whole, but for those called different people. */
export function planEveryMerge(
  { sets, pairs, book }: Findings,
  captions?: Captions,
) {
  const groups = wholeSetGroups(sets.clear.concat(sets.doubtful), pairs);
  return runPaced(planUnseen(groups, book, captions));
}

/** The batch for merges that the user has confirmed. */
export async function mergeBatch(
  core: Core,
  merges: readonly MergePlan[],
): Promise<Plan> {
  await passOnDecisions(core, merges);
  return { kind: 'merge', steps: merges.map(merge => merge.step) };
}
