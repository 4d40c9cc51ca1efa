import { mergeAll } from '../../../dev/book/commands/merge-all';
import { person } from '../../../test/support/people';
import {
  contactNamed,
  startCore,
  testPhone,
} from '../../../test/support/testPhone';
import { displayName } from '../../domain/contact/names';
import { planMerge } from '../../domain/merging/planMerge';
import { runBatch } from '../batches/runBatch';
import { undoBatch } from '../batches/undoBatch';
import {
  forgetDecision,
  markDifferent,
  readDifferentPairs,
} from './differentPeople';
import { mergeBatch, planEveryMerge } from './mergeSets';
import { reviewSets } from './reviewSets';
import { scanBook } from './scanBook';

const mobile = '600111222';
const onOneMobile = (...names) =>
  testPhone({ contacts: names.map(name => person(name, { mobile })) });
const part = (core, ...names) =>
  markDifferent(
    core,
    names.map(name => [contactNamed(core, name)]),
  );
const everyMerge = async core => planEveryMerge(await scanBook(core));
const namesKeptApart = async core =>
  (await readDifferentPairs(core)).map(pair =>
    pair.map(id => displayName(core.book.getState().byId.get(id))),
  );

async function mergeInto(core, ...names) {
  const contacts = names.map(name => contactNamed(core, name));
  const plan = planMerge(contacts, core.book.getState(), contacts[0])!;
  return { plan, batch: await runBatch(core, await mergeBatch(core, [plan])) };
}

test('identical cards stay apart through new ids and edits, until that is reversed', async () => {
  const { core, phone } = await onOneMobile('Ana Ruiz', 'Ana Ruiz');
  const { id } = await markDifferent(
    core,
    core.book.getState().contacts.map(contact => [contact]),
  );

  await phone.contacts.changeIds();
  const renumbered = await startCore(phone);
  expect(await everyMerge(renumbered)).toEqual([]);

  const [{ records }] = renumbered.book.getState().contacts;
  await phone.contacts.edit(records[0].id, card => ({
    ...card,
    givenName: 'A',
  }));
  expect(await everyMerge(await startCore(phone))).toEqual([]);

  await phone.contacts.changeIds();
  const latest = await startCore(phone);
  expect(await everyMerge(latest)).toEqual([]);

  await forgetDecision(latest, id);
  expect(await mergeAll(latest)).toMatchObject({ done: 1 });
});

test('an answer follows a card into its merge, and back out on undo', async () => {
  const { core } = await onOneMobile('Mum', 'Mary Roman', 'Mark Roman');
  await part(core, 'Mum', 'Mark Roman');
  const { batch } = await mergeInto(core, 'Mary Roman', 'Mum');
  expect(await everyMerge(core)).toEqual([]);
  expect(await namesKeptApart(core)).toEqual([['Mary Roman', 'Mark Roman']]);
  await undoBatch(core, batch.id);
  expect(await namesKeptApart(core)).toEqual([['Mum', 'Mark Roman']]);
});

test('limited access does not make it forget', async () => {
  const { core, phone } = await onOneMobile('Ana Ruiz', 'A Ruiz');
  await part(core, 'Ana Ruiz', 'A Ruiz');
  await phone.contacts.setAccess('limited');
  await scanBook(await startCore(phone));
  await phone.contacts.setAccess('granted');
  expect(await everyMerge(await startCore(phone))).toEqual([]);
});

describe('a review', () => {
  async function startReview() {
    const { core } = await testPhone({
      contacts: [
        person('Mark Roman', { mobile }),
        person('Mark Romann', { mobile }),
        person('Mary Roman'),
      ],
    });
    const review = reviewSets(core, (await scanBook(core)).sets.similarName);
    const sidesAt = async position =>
      (await review.turnFrom(position))?.item.sides.map(side =>
        side.map(displayName),
      );
    return { core, review, sidesAt };
  }

  test('shows the merged contact in place of its cards', async () => {
    const { core, review, sidesAt } = await startReview();
    expect(await sidesAt(0)).toEqual([['Mark Roman'], ['Mark Romann']]);
    review.noteMerged(
      (await mergeInto(core, 'Mark Romann', 'Mark Roman')).plan,
    );
    expect(await sidesAt(0)).toEqual([['Mark Romann'], ['Mary Roman']]);
  });

  test('parts people, and not the cards of one person', async () => {
    const { core, review, sidesAt } = await startReview();
    await markDifferent(core, (await review.turnFrom(1))!.item.sides);
    expect(await sidesAt(1)).toBeUndefined();
    expect(await mergeAll(core)).toMatchObject({ done: 1 });
    expect(await everyMerge(core)).toEqual([]);
  });
});
