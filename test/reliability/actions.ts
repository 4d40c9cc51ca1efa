import fc from 'fast-check';
import { prepareRestore } from '../../dev/restoreFile';
import { canDelete, planDelete } from '../../src/domain/batches/planDelete';
import { moveTargets, planMove } from '../../src/domain/batches/planMove';
import { contactsOf } from '../../src/domain/contact/linkRecords';
import type { Contact } from '../../src/domain/contact/types';
import { formOf } from '../../src/domain/editing/contactForm';
import {
  planMerge,
  possiblePrimaries,
  removesACard,
  type MergePlan,
} from '../../src/domain/merging/planMerge';
import type { Core } from '../../src/store/core';
import { backUpNow } from '../../src/usecases/backups/backUpNow';
import { backupFile } from '../../src/usecases/backups/catalog';
import { runBatch } from '../../src/usecases/batches/runBatch';
import { undoBatch } from '../../src/usecases/batches/undoBatch';
import * as merges from '../../src/usecases/cleanup/mergeSets';
import { scanBook } from '../../src/usecases/cleanup/scanBook';
import * as stars from '../../src/usecases/favorites/stars';
import * as groups from '../../src/usecases/groups/editGroups';
import { editContact } from '../../src/usecases/saveContact';
import { everyone } from '../support/batchPlans';
import { card } from '../support/people';
import { anyPick, choice, pick, pickSome, somePicks } from './choices';
import type { Oracle, Terms } from './oracle';
import { isAbout, STAR } from './sight';
import { anyName, GROUPS, isPhoto, tokensIn, type Mint } from './tokens';

interface Screen {
  core: Core;
  sight: ReturnType<Oracle['sight']>;
  mint: Mint;
}

/** What the user is about to confirm. */
type Intent = Terms & { confirm(): Promise<unknown> };

/** Gives undefined when the screen would not offer it. */
const action = choice<Screen, Intent | undefined>();

const seen = ({ sight }: Screen, { id }: Contact) =>
  sight.people.find(person => person.id === id)!;

export const edit = action(
  'edit',
  {
    who: anyPick,
    part: fc.constantFrom('name', 'newPhone', 'phone', 'jobTitle'),
    name: anyName,
  },
  ({ core, mint }, { who, part, name }) => {
    const contact = pick(everyone(core).filter(canDelete), who);
    if (!contact) return undefined;
    const before = formOf(contact);
    const typed = mint.withNew(
      card(name),
      part === 'jobTitle' ? part : 'phone',
    );
    const field = part === 'jobTitle' ? part : 'phones';
    const { givenName, familyName, jobTitle, phones } = formOf(typed);
    const [first, ...rest] = before.phones;
    const [changes, replaced] = {
      name: [{ givenName, familyName }] as const,
      newPhone: [
        { phones: before.phones.concat({ ...phones[0], was: undefined }) },
      ] as const,
      phone: [
        { phones: rest.concat({ ...phones[0], was: first?.was }) },
        first?.value,
      ] as const,
      jobTitle: [{ jobTitle }, before.jobTitle] as const,
    }[part];
    const overwritten = [replaced];
    const adds = part === 'name' ? [] : tokensIn(typed).map(what => ({ what }));
    return {
      async confirm() {
        // A typed title also replaces one that has come to show while the form was open.
        const ids = contact.records.map(({ id }) => id);
        const [shown] = contactsOf(
          await core.services.addressBook.readRecords(ids),
        );
        if (part === 'jobTitle') overwritten.push(shown?.jobTitle);
        const after = { ...before, ...changes };
        const { dropped } = await editContact(core, contact, before, after);
        if (field === mint.unstored && dropped.includes(field)) adds.length = 0;
      },
      removes: ({ what }) => overwritten.includes(what),
      adds,
    };
  },
);

function marking(screen: Screen, contact: Contact, what: string, on: boolean) {
  const person = seen(screen, contact);
  const of = person.records.map(record => record.place);
  const removes: Terms['removes'] = f => f.what === what && isAbout(f, person);
  return on ? { adds: [{ what, of }] } : { removes };
}

export const star = action(
  'star',
  { who: anyPick, on: fc.constantFrom(true, true, false) },
  (screen, { who, on }) => {
    const { core } = screen;
    const contact = pick(everyone(core), who);
    if (!contact) return undefined;
    return {
      ...marking(screen, contact, STAR, on),
      confirm: () =>
        on ? stars.star(core, [contact]) : stars.unstar(core, contact.id),
    };
  },
);

export const group = action(
  'group',
  {
    who: anyPick,
    name: fc.constantFrom(...GROUPS),
    change: fc.constantFrom('add', 'add', 'add', 'remove', 'deleteGroup'),
  },
  (screen, { who, name, change }) => {
    const { core } = screen;
    const contact = pick(everyone(core), who);
    const found = core.groups.getState().find(each => each.name === name);
    if (found && change === 'deleteGroup') {
      const confirm = () => groups.deleteGroup(core, found);
      return { confirm, removes: ({ what }) => what === name };
    }
    if (!contact) return undefined;
    return {
      ...marking(screen, contact, name, !found || change === 'add'),
      confirm() {
        if (!found) return groups.createGroup(core, name, [contact]);
        return change === 'add'
          ? groups.addMembers(core, found.id, [contact])
          : groups.removeMember(core, found.id, contact.id);
      },
    };
  },
);

function merging(core: Core, plans: MergePlan[]): Intent | undefined {
  if (plans.length === 0) return undefined;
  return {
    confirm: async () => runBatch(core, await merges.mergeBatch(core, plans)),
    // A contact has room for one photo.
    displaces: ({ what }) => isPhoto(what),
  };
}

export const mergeAll = action(
  'mergeAll',
  { everySet: fc.boolean() },
  async ({ core }, { everySet }) => {
    const plan = everySet ? merges.planEveryMerge : merges.planClearMerges;
    return merging(core, await plan(await scanBook(core)));
  },
);

export const mergeSet = action(
  'mergeSet',
  { set: anyPick, primary: anyPick },
  async ({ core }, { set, primary }) => {
    const { sets, book } = await scanBook(core);
    const item = pick([...sets.clear, ...sets.doubtful], set);
    if (!item) return undefined;
    const contacts = item.contactIds.map(id => book.byId.get(id)!);
    const chosen = pick(possiblePrimaries(contacts, book.containers), primary);
    return merging(
      core,
      [planMerge(contacts, book, chosen)].filter(removesACard),
    );
  },
);

export const remove = action(
  'delete',
  { who: somePicks },
  ({ core }, { who }) => {
    const contacts = pickSome(everyone(core).filter(canDelete), who);
    if (contacts.length === 0) return undefined;
    const confirm = () => runBatch(core, planDelete(contacts));
    return { confirm, displaces: () => true };
  },
);

export const move = action(
  'move',
  { who: somePicks, from: anyPick, to: anyPick },
  ({ core }, { who, from, to }) => {
    const contacts = pickSome(everyone(core), who);
    const source = pick(
      contacts.flatMap(each => each.records),
      from,
    )?.containerId;
    if (!source) return undefined;
    const targets = moveTargets(core.book.getState().containers, source);
    const plan = planMove(contacts, source, pick(targets, to)!.id);
    return { confirm: () => runBatch(core, plan) };
  },
);

export const backUp = action('backUp', {}, ({ core }) => ({
  confirm: () => backUpNow(core),
}));

export const restore = action(
  'restore',
  { which: anyPick, replace: fc.boolean() },
  async ({ core, sight }, { which, replace }) => {
    const backup = pick(sight.backups, which);
    if (!backup) return undefined;
    const file = backupFile(core, backup);
    const { plan } = await prepareRestore(core, { file, replace });
    return {
      confirm: () => runBatch(core, plan),
      displaces: ({ of }) => replace && !of,
    };
  },
);

export const undo = action(
  'undo',
  { which: anyPick },
  ({ core, sight }, { which }) => {
    const batch = pick(
      sight.batches.filter(({ state }) => state !== 'undone'),
      which,
    );
    if (!batch) return undefined;
    const undoes = { id: batch.id, warned: false };
    const confirmEdited = async () => (undoes.warned = true);
    return {
      undoes,
      confirm: () => undoBatch(core, batch.id, { confirmEdited }),
    };
  },
);
