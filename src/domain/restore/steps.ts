import type { Step } from '../batches/plan';
import { Problem } from '../problem';
import { createAccountFinder } from './accounts';
import type { FileCard, Present, Preview, RestoreChoices } from './types';

/** A step, with the position of the card that holds its photo. */
export interface PlacedStep extends Step {
  position: number;
}

/** Who is added, who is overwritten, and who only gets a star or groups back. */
export function chooseWork(
  { missing, doubtful, present }: Preview,
  { replace, skipped }: RestoreChoices,
) {
  const isTaken = ({ position }: { position: number }) =>
    !skipped?.has(position);
  const isReplaced = ({ replacement }: Present) =>
    replace && replacement && isTaken(replacement);
  return {
    added: missing.concat(doubtful).filter(isTaken),
    replaced: present.filter(isReplaced),
    marked: present.filter(person => person.marks && !isReplaced(person)),
  };
}

/** A restore's steps, in the file's order. */
export function restoreSteps(
  preview: Preview,
  choices: RestoreChoices,
): PlacedStep[] {
  const accountFor = createAccountFinder(preview.containers, choices);

  function adding({ card, marks, accounts, position }: FileCard): PlacedStep {
    const containerId = accountFor(accounts)?.id;
    if (containerId === undefined) throw new Problem('restoreNoAccount');
    return {
      position,
      contacts: [],
      writes: [{ type: 'create', containerId, card, marks }],
      deletes: [],
    };
  }

  function changing(person: Present): PlacedStep {
    const { contact, cards, marks } = person;
    const [record] = contact.records;
    const { position, updates } = person.replacement ?? {
      position: cards[0].position,
      updates: [{ record, card: record.card }],
    };
    return {
      position,
      contacts: [contact],
      writes: updates.map(update => ({ type: 'update', ...update, marks })),
      deletes: [],
    };
  }

  const { added, replaced, marked } = chooseWork(preview, choices);
  return [
    ...added.map(adding),
    ...replaced.map(changing),
    ...marked.map(person => changing({ ...person, replacement: undefined })),
  ].sort((a, b) => a.position - b.position);
}
