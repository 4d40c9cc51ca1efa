import { v4 as uuid } from 'uuid';
import { refTo } from '../../domain/contact/personRef';
import type { Contact } from '../../domain/contact/types';
import {
  changeCards,
  differentPairs,
  locateDecided,
  refreshed,
  type DecidedCard,
  type Decision,
} from '../../domain/matching/decisions';
import type { MergePlan } from '../../domain/merging/planMerge';
import { runPaced } from '../../services/pacing';
import type { Core } from '../../store/core';

export const addDecision = ({ cleanup }: Core, decision: Decision) =>
  cleanup.differentPeople.update(all => [decision, ...all]);

export const forgetDecision = ({ cleanup }: Core, id: string) =>
  cleanup.differentPeople.update(all => all.filter(one => one.id !== id));

/** Remembers that no card of one side is the same person as a card of another. */
export async function markDifferent(core: Core, sides: readonly Contact[][]) {
  const decision: Decision = {
    id: uuid(),
    decidedAt: core.services.clock.now().toISOString(),
    people: sides.map(side =>
      side.map(contact => ({ ...refTo(contact), mergedInto: [] })),
    ),
  };
  await addDecision(core, decision);
  return decision;
}

/** The decisions, and whom they mean in the address book as it was last read. */
export async function readDecisions(core: Core) {
  const decisions = await core.cleanup.differentPeople.load();
  const { byId } = core.book.getState();
  const whereabouts = await runPaced(locateDecided(decisions, byId));
  return { decisions, whereabouts };
}

export async function readDifferentPairs(core: Core) {
  const { decisions, whereabouts } = await readDecisions(core);
  return differentPairs(decisions, whereabouts);
}

async function updateCards(
  core: Core,
  change: (card: DecidedCard, contact?: Contact) => DecidedCard,
) {
  const { whereabouts } = await readDecisions(core);
  return core.cleanup.differentPeople.update(all =>
    changeCards(all, card => change(card, whereabouts.get(card))),
  );
}

/**
 * Brings the decisions up to date with edits and new ids. They stay as they are on
 * a full phone, and after a partial read, where a look-alike could pass for a hidden card.
 */
export function followDecisions(core: Core) {
  const { load } = core.cleanup.differentPeople;
  const { status, access } = core.book.getState();
  const isWholeBook = status === 'ready' && access === 'granted';
  return isWholeBook ? updateCards(core, refreshed).catch(load) : load();
}

/** Whoever differs from a card also differs from the contact that it is merged into. */
export function passOnDecisions(core: Core, merges: readonly MergePlan[]) {
  const mergeOf = new Map<Contact['id'] | undefined, MergePlan>();
  for (const merge of merges) {
    for (const { id } of merge.step.contacts) mergeOf.set(id, merge);
  }
  return updateCards(core, (card, contact) => {
    const survivor = mergeOf.get(contact?.id)?.survivor;
    const survives = survivor?.recordIds.some(id =>
      card.recordIds.includes(id),
    );
    return survivor && !survives
      ? { ...card, mergedInto: [...card.mergedInto, survivor] }
      : card;
  });
}
