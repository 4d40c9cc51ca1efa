import {
  adding,
  everyone,
  merging,
  moving,
} from '../../../test/support/batchPlans';
import { TINY_JPEG } from '../../../test/support/everyFieldCard';
import { everythingOn } from '../../../test/support/killablePhone';
import { person } from '../../../test/support/people';
import { startCore, testPhone } from '../../../test/support/testPhone';
import { planDelete } from '../../domain/batches/planDelete';
import { planMove } from '../../domain/batches/planMove';
import { planMerge } from '../../domain/merging/planMerge';
import { saveIfChanged } from '../../sync/autoSave';
import { listBackups } from '../backups/catalog';
import { readSavedCards } from '../backups/openBackup';
import { readBook } from '../book/readBook';
import { star } from '../favorites/stars';
import { createGroup, deleteGroup } from '../groups/editGroups';
import { listBatches } from './journals';
import { runBatch } from './runBatch';
import { undoBatch } from './undoBatch';

const mobile = '600111222';
const ana = person('Ana Ruiz', { mobile });
const starred = { favorite: { order: 0 } };

const recordsOn = async phone => (await everythingOn(phone)).records;

/** Resolves at the app's nth write to the address book, from which it never returns. */
const killedAtWrite = (phone, nth, job) =>
  new Promise<void>(killed => {
    phone.contacts.afterWrite(() => --nth === 0 && new Promise(() => killed()));
    job();
  });

async function startWithLimitedAccess(phone) {
  await phone.contacts.setAccess('limited');
  await listBatches(await startCore(phone));
  await phone.contacts.setAccess('granted');
}

const expectQuestion = (core, id) =>
  expect(
    undoBatch(core, id, { confirmEdited: async () => false }),
  ).rejects.toThrow('cancelled');

async function undoNewest(phone) {
  const core = await startCore(phone);
  const [{ id }] = await listBatches(core);
  await undoBatch(core, id);
}

describe('after a move that stopped between its copy and its delete', () => {
  async function halfMoved() {
    const { core, phone, recordIds } = await testPhone({ contacts: [ana] });
    phone.contacts.failWrite(2);
    const plan = moving(everyone(core)[0], phone.contacts.accounts.work);
    return { core, phone, recordIds, ...(await runBatch(core, plan)) };
  }

  test('Undo brings back a source that was deleted by hand', async () => {
    const { core, phone, recordIds, id } = await halfMoved();
    await phone.contacts.remove(recordIds);
    await undoBatch(core, id);
    expect(await recordsOn(phone)).toMatchObject([
      { name: 'Ana Ruiz', containerId: phone.contacts.accounts.cloud },
    ]);
  });

  test('Undo asks first if only the copy still has a value', async () => {
    const { core, phone, recordIds, id } = await halfMoved();
    await phone.contacts.edit(recordIds[0], card => ({ ...card, phones: [] }));
    await expectQuestion(core, id);
  });

  test('Undo passes the copy’s star to the source', async () => {
    const { core, phone, id } = await halfMoved();
    await star(core, [everyone(core)[1]]);
    await undoBatch(core, id);
    expect(await recordsOn(phone)).toMatchObject([starred]);
  });
});

test('Undo brings back a card that stayed for want of notes, and was deleted by hand', async () => {
  const { core, phone, recordIds } = await testPhone({
    contacts: [ana, person('Mum', { email: 'ana@example.com' })],
  });
  await phone.contacts.setNotesAvailable(false);
  const book = await readBook(core);
  const { step } = planMerge(book.contacts, book, book.contacts[0])!;
  const { id } = await runBatch(core, { kind: 'merge', steps: [step] });
  await phone.contacts.remove(recordIds.slice(1));
  await undoBatch(core, id);
  expect(everyone(core).flatMap(each => each.emails)).toHaveLength(1);
});

test('Undo returns a value that the card’s new account drops', async () => {
  const { core, phone } = await testPhone({
    contacts: [person('Ana Ruiz', { mobile, jobTitle: 'Chef' })],
  });
  const [contact] = everyone(core);
  const [record] = contact.records;
  const writes = [{ type: 'update' as const, record, card: ana.card }];
  const steps = [{ contacts: [contact], writes, deletes: [] }];
  const { id } = await runBatch(core, { kind: 'restore', steps });
  phone.contacts.dropFields('work', ['jobTitle']);
  await runBatch(core, moving(everyone(core)[0], phone.contacts.accounts.work));
  expect((await undoBatch(core, id)).exceptions).toEqual([]);
  expect(everyone(core).map(each => each.jobTitle)).toContain('Chef');
});

test('Undo of a restored star leaves the star of a look-alike', async () => {
  const { core, phone, recordIds } = await testPhone({ contacts: [ana] });
  const [contact] = everyone(core);
  const [record] = contact.records;
  const marks = { ...starred, groups: [] };
  const write = { type: 'update' as const, record, card: record.card, marks };
  const steps = [{ contacts: [contact], writes: [write], deletes: [] }];
  const { id } = await runBatch(core, { kind: 'restore', steps });
  await phone.contacts.remove(recordIds);
  await phone.contacts.add([person('Ana Ruiz', { mobile, jobTitle: 'Chef' })]);
  await star(core, (await readBook(core)).contacts);
  await undoBatch(core, id);
  expect(await recordsOn(phone)).toMatchObject([starred]);
});

test('Undo returns a star to the card that it puts back, not to a look-alike of its linked card', async () => {
  const { core, phone } = await testPhone({
    contacts: [
      person('Anna Ruiz', { mobile, linkKey: 'a', star: 0 }),
      person('Ana Ruiz', { mobile, linkKey: 'a', account: 'local' }),
    ],
  });
  const { local, work } = phone.contacts.accounts;
  const { id } = await runBatch(core, planMove(everyone(core), local, work));
  await runBatch(core, planDelete(everyone(core)));
  await phone.contacts.add([person('Anna Ruiz', { mobile, jobTitle: 'Chef' })]);
  await undoBatch(core, id);
  expect((await recordsOn(phone)).filter(one => one.favorite)).toMatchObject([
    { name: 'Ana Ruiz' },
  ]);
});

test('Undo keeps a card in a group that was deleted and made again', async () => {
  const { core, phone } = await testPhone({
    contacts: [person('Ana Ruiz', { mobile, groups: ['Team'] }), ana],
  });
  const { id } = await runBatch(core, merging(everyone(core)));
  await deleteGroup(core, core.groups.getState()[0]);
  await createGroup(core, 'Team', everyone(core));
  await undoBatch(core, id);
  expect((await everythingOn(phone)).groups).toEqual([['Team', 1]]);
});

test('Undo learns which of several accounts refuses, and then gets through', async () => {
  const { core, phone, recordIds } = await testPhone({
    contacts: [
      ana,
      person('A Ruiz', { mobile, account: 'readOnly' }),
      person('Ana', { jobTitle: 'Chef', account: 'local' }),
    ],
  });
  phone.contacts.failWrite(2);
  const { id } = await runBatch(core, merging(everyone(core)));
  await phone.contacts.remove(recordIds.slice(1));
  expect(await undoBatch(core, id)).toMatchObject({ state: 'undoing' });
  expect(await undoBatch(core, id)).toMatchObject({ state: 'undone' });
  expect(await recordsOn(phone)).toHaveLength(3);
});

test('Undo asks before it removes an imported card that took in the original', async () => {
  const { core, phone } = await testPhone({ contacts: [ana] });
  const fuller = { ...ana.card, jobTitle: 'Chef' };
  const steps = [adding(fuller, phone.contacts.accounts.cloud)];
  const { id } = await runBatch(core, { kind: 'restore', steps });
  await runBatch(core, merging([...everyone(core)].reverse()));
  await expectQuestion(core, id);
  expect(await recordsOn(phone)).toHaveLength(1);
});

test('Undo asks before it takes another card for one that was merged away', async () => {
  const { core, phone } = await testPhone({ contacts: [person('A Ruiz')] });
  const steps = [adding(ana.card, phone.contacts.accounts.cloud)];
  const { id } = await runBatch(core, { kind: 'restore', steps });
  await runBatch(core, merging(everyone(core)));
  await phone.contacts.add([ana]);
  await expectQuestion(core, id);
});

test('Undo returns the photo of a deleted contact that is back with another', async () => {
  const pictured = base64 =>
    person('Ana Ruiz', { mobile, photo: { kind: 'inline', base64 } });
  const { core, phone } = await testPhone({ contacts: [pictured(TINY_JPEG)] });
  const { id } = await runBatch(core, planDelete(everyone(core)));
  await phone.contacts.add([pictured('/9j/4AAA')]);
  await undoBatch(core, id);
  expect(await recordsOn(phone)).toMatchObject([
    { card: { photo: TINY_JPEG } },
  ]);
});

test('Undo leaves a star on a merged card that is already back', async () => {
  const other = person('A Ruiz', { mobile, jobTitle: 'Chef' });
  const { core, phone } = await testPhone({ contacts: [ana, other] });
  const { id } = await runBatch(core, merging(everyone(core)));
  await phone.contacts.add([other]);
  await star(core, (await readBook(core)).contacts.slice(1));
  await undoBatch(core, id);
  expect((await recordsOn(phone)).filter(one => one.favorite)).toMatchObject([
    { name: 'A Ruiz' },
  ]);
});

test('Undo leaves a star that the survivor of a stopped merge got from the user', async () => {
  const other = person('A Ruiz', { mobile, jobTitle: 'Chef', star: 0 });
  const { core, phone } = await testPhone({ contacts: [ana, other] });
  phone.contacts.failWrite(2);
  const { id } = await runBatch(core, merging(everyone(core)));
  await star(core, everyone(core));
  await undoBatch(core, id);
  expect(core.favorites.getState()).toHaveLength(2);
});

test('a hidden namesake keeps its star when a kill is followed by limited access', async () => {
  const { core, phone } = await testPhone({
    contacts: [ana, person('Ana Ruiz', { mobile: '611000000', star: 0 })],
  });
  const plan = planDelete(everyone(core).slice(0, 1));
  await killedAtWrite(phone, 1, () => runBatch(core, plan));
  await startWithLimitedAccess(phone);
  expect(await recordsOn(phone)).toMatchObject([starred]);
});

test('a hidden survivor gets its star when a killed merge is followed by limited access', async () => {
  const { core, phone } = await testPhone({
    contacts: [person('A Ruiz', { mobile, star: 0 }), ana],
  });
  const plan = merging([...everyone(core)].reverse());
  await killedAtWrite(phone, 2, () => runBatch(core, plan));
  await startWithLimitedAccess(phone);
  expect(await recordsOn(phone)).toMatchObject([starred]);
});

test('after a kill, a new namesake is not taken for the deleted contact', async () => {
  const { core, phone } = await testPhone({
    contacts: [person('Mike', { note: 'Plumber' })],
  });
  const plan = planDelete(everyone(core));
  await killedAtWrite(phone, 1, () => runBatch(core, plan));
  await phone.contacts.add([person('Mike', { note: 'Cousin' })]);
  await undoNewest(phone);
  const notes = (await recordsOn(phone)).map(({ card }) => card.note);
  expect(notes).toEqual(['Cousin', 'Plumber']);
});

test('a card that was overwritten before a kill, and then hidden, can be put back', async () => {
  const { core, phone } = await testPhone({
    contacts: [person('Bo Lind'), ana],
  });
  const before = await recordsOn(phone);
  const [, contact] = everyone(core);
  const [record] = contact.records;
  const card = { ...record.card, phones: [] };
  const writes = [{ type: 'update' as const, record, card }];
  const steps = [{ contacts: [contact], writes, deletes: [] }];
  await killedAtWrite(phone, 1, () =>
    runBatch(core, { kind: 'restore', steps }),
  );
  await startWithLimitedAccess(phone);
  await undoNewest(phone);
  expect(await recordsOn(phone)).toEqual(before);
});

test.each(['before', 'after'])(
  'a photo that is changed %s the app learns of a killed restore counts as an edit',
  async when => {
    const { core, phone } = await testPhone();
    const pictured = base64 => ({
      ...ana.card,
      photo: { kind: 'inline' as const, base64 },
    });
    const steps = [adding(pictured(TINY_JPEG), phone.contacts.accounts.cloud)];
    await killedAtWrite(phone, 1, () =>
      runBatch(core, { kind: 'restore', steps }),
    );
    const next = await startCore(phone);
    if (when === 'after') await listBatches(next);
    await phone.contacts.edit(everyone(next)[0].records[0].id, () =>
      pictured('/9j/4AAA'),
    );
    const [{ id }] = await listBatches(next);
    await expectQuestion(next, id);
  },
);

test('a background backup after a killed merge holds the survivor’s star', async () => {
  const { core, phone } = await testPhone({
    settings: { autoSave: true },
    contacts: [ana, person('A Ruiz', { mobile, jobTitle: 'Chef', star: 0 })],
  });
  await killedAtWrite(phone, 2, () => runBatch(core, merging(everyone(core))));
  const next = await startCore(phone);
  await saveIfChanged(next);
  const [newest] = await listBackups(next);
  expect(await readSavedCards(next, newest)).toMatchObject([
    { marks: starred },
  ]);
});

test.each([
  ['a number', { mobile }],
  ['only a name', {}],
])(
  'a card with %s keeps its star when it is renamed after a killed move',
  async (_, fields) => {
    const { core, phone } = await testPhone({
      contacts: [person('Ana Ruiz', { ...fields, star: 0 })],
    });
    const plan = moving(everyone(core)[0], phone.contacts.accounts.work);
    await killedAtWrite(phone, 2, () => runBatch(core, plan));
    await phone.services.addressBook.readAll(([copy]) =>
      phone.contacts.edit(copy.id, card => ({ ...card, familyName: 'Soto' })),
    );
    expect(await listBatches(await startCore(phone))).toMatchObject([
      { done: 1 },
    ]);
    expect(await recordsOn(phone)).toMatchObject([starred]);
  },
);

test('the survivor of a killed merge keeps its star under a new id, though its account dropped the number', async () => {
  const { core, phone } = await testPhone({
    contacts: [
      person('Ana Ruiz', { account: 'work', star: 0 }),
      person('Ana Ruiz', { mobile, jobTitle: 'Chef' }),
    ],
  });
  phone.contacts.dropFields('work', ['phones']);
  await killedAtWrite(phone, 1, () => runBatch(core, merging(everyone(core))));
  await phone.contacts.changeIds();
  await listBatches(await startCore(phone));
  expect((await recordsOn(phone)).filter(one => one.favorite)).toMatchObject([
    { containerId: phone.contacts.accounts.work },
  ]);
});

test('a linked card that a killed merge never reached keeps its star', async () => {
  const { core, phone, recordIds } = await testPhone({
    contacts: [
      ana,
      person('A Ruiz', { linkKey: 'a', star: 0 }),
      person('A Ruiz', { linkKey: 'a', jobTitle: 'Chef' }),
    ],
  });
  await killedAtWrite(phone, 1, () => runBatch(core, merging(everyone(core))));
  await phone.contacts.remove([recordIds[1]]);
  await listBatches(await startCore(phone));
  expect(
    (await recordsOn(phone)).find(({ name }) => name === 'A Ruiz'),
  ).toMatchObject(starred);
});

test('the survivor of a killed merge is not taken for its deleted twin under a new id', async () => {
  const { core, phone } = await testPhone({
    contacts: [person('Ana Ruiz', { mobile, star: 0 }), ana],
  });
  await killedAtWrite(phone, 2, () => runBatch(core, merging(everyone(core))));
  await phone.contacts.changeIds();
  const batches = await listBatches(await startCore(phone));
  expect(await recordsOn(phone)).toMatchObject([starred]);
  expect(batches).toMatchObject([{ done: 1 }]);
});

test('a killed merge’s star goes to a linked card if the survivor’s own is deleted', async () => {
  const linked = { ...ana, linkKey: 'a' };
  const { core, phone, recordIds } = await testPhone({
    contacts: [linked, linked, person('A Ruiz', { mobile, star: 0 })],
  });
  await killedAtWrite(phone, 2, () => runBatch(core, merging(everyone(core))));
  await phone.contacts.remove([recordIds[0]]);
  await listBatches(await startCore(phone));
  expect(await recordsOn(phone)).toMatchObject([starred]);
});
