import {
  adding,
  everyone,
  merging,
  moving,
} from '../../../test/support/batchPlans';
import { everythingOn } from '../../../test/support/killablePhone';
import { card, person } from '../../../test/support/people';
import { namesOn, testPhone } from '../../../test/support/testPhone';
import { planDelete } from '../../domain/batches/planDelete';
import { moveTargets } from '../../domain/batches/planMove';
import { readMarks } from '../marks/readMarks';
import { runBatch } from './runBatch';

const mobile = '600111222';
const anaAndBo = [person('Ana Ruiz', { mobile }), person('Bo Lind')];

test('no backup, no batch', async () => {
  const { core, phone } = await testPhone({ contacts: anaAndBo });
  phone.files.setFreeBytes(10);
  await expect(
    runBatch(core, planDelete(everyone(core))),
  ).rejects.toMatchObject({ code: 'diskFull' });
  expect(phone.contacts.counters.writes).toBe(0);
});

test('the batches of one review share a backup', async () => {
  const { core } = await testPhone({ contacts: anaAndBo });
  const review = {};
  for (const contact of everyone(core)) {
    await runBatch(core, planDelete([contact]), { review });
  }
  expect(core.backups.catalog.getState()).toMatchObject([
    { kind: 'auto', contactCount: 2 },
  ]);
  expect(namesOn(core)).toEqual([]);
});

test('a contact that changed after the preview is skipped and named', async () => {
  const { core, phone, recordIds } = await testPhone({ contacts: anaAndBo });
  const plan = planDelete(everyone(core));
  await phone.contacts.edit(recordIds[1], bo => ({ ...bo, note: 'Keep' }));
  expect(await runBatch(core, plan)).toMatchObject({
    state: 'finished',
    done: 1,
    exceptions: [{ name: 'Bo Lind', reason: 'changed' }],
  });
  expect(namesOn(core)).toEqual(['Bo Lind']);
});

test('a read-only record is never deleted, and keeps the star', async () => {
  const { core, phone } = await testPhone({
    platform: 'android',
    contacts: [
      person('Ana Ruiz', { linkKey: 'ana', star: 0 }),
      person('Ana R', { linkKey: 'ana', account: 'readOnly' }),
    ],
  });
  const { exceptions } = await runBatch(core, planDelete(everyone(core)));
  expect(exceptions).toEqual([{ name: 'Ana Ruiz', reason: 'readOnly' }]);
  expect((await everythingOn(phone)).records).toMatchObject([
    { name: 'Ana R', favorite: { order: 0 } },
  ]);
});

test('the survivor inherits stars, groups and the earliest sighting', async () => {
  const marks = {
    favorite: { order: 2 },
    groups: [{ name: 'Choir' }],
    firstSeenAt: 5,
  };
  const { core, phone } = await testPhone({
    platform: 'android',
    contacts: [
      person('Ana Ruiz', { mobile, groups: ['Team'] }),
      { ...person('A Ruiz', { mobile, systemStarred: true }), marks },
    ],
  });
  await runBatch(core, merging(everyone(core)));
  expect(await everythingOn(phone)).toMatchObject({
    records: [
      {
        systemStarred: true,
        favorite: { order: 2 },
        groups: ['Team', 'Choir'],
      },
    ],
    stars: 1,
  });
  expect((await readMarks(core))(everyone(core)[0].id).firstSeenAt).toBe(5);
});

test('a merge keeps just the cards whose values the account dropped', async () => {
  const { core, phone } = await testPhone({
    contacts: [
      person('Ana Ruiz', { mobile, account: 'work' }),
      person('Ana', { mobile, nickname: 'Anita' }),
      person('Ana Ruiz', { email: 'ana@example.com' }),
    ],
  });
  phone.contacts.dropFields('work', ['nickname']);
  expect(await runBatch(core, merging(everyone(core)))).toMatchObject({
    done: 0,
    exceptions: [{ name: 'Ana', reason: 'kept', fields: ['nickname'] }],
  });
  expect(namesOn(core)).toEqual(['Ana Ruiz', 'Ana']);
});

test('without notes, deleting needs leave, and a value bound for the note keeps its card', async () => {
  const { core, phone } = await testPhone({
    contacts: [
      person('Ana Ruiz', { mobile, company: 'Acme' }),
      person('Ana Ruiz', { mobile, company: 'Globex' }),
      person('Ana Ruiz', { mobile }),
    ],
  });
  await phone.contacts.setNotesAvailable(false);
  const plan = merging(everyone(core));
  await expect(runBatch(core, plan)).rejects.toMatchObject({
    code: 'notesUnreadable',
  });
  expect(phone.contacts.counters.writes).toBe(0);

  await core.settings.change({ noteLossAccepted: true });
  await runBatch(core, plan);
  expect(everyone(core).map(each => each.company)).toEqual(['Acme', 'Globex']);
});

test('a move takes only the record in the source account', async () => {
  const { core, phone } = await testPhone({
    contacts: [
      person('Ana Ruiz', { linkKey: 'ana', account: 'local', mobile }),
      person('Ana Ruiz', { linkKey: 'ana', account: 'work', company: 'Acme' }),
    ],
  });
  const { cloud, work } = phone.contacts.accounts;
  await runBatch(core, moving(everyone(core)[0], cloud));
  expect(
    everyone(core)
      .map(each => [each.containerId, each.company])
      .sort(),
  ).toEqual(
    [
      [cloud, undefined],
      [work, 'Acme'],
    ].sort(),
  );
});

test('an iPhone account that refuses a card is no longer a target', async () => {
  const { core, phone } = await testPhone({ contacts: anaAndBo });
  const { cloud, readOnly } = phone.contacts.accounts;
  const plan = moving(everyone(core)[0], readOnly);
  expect(await runBatch(core, plan)).toMatchObject({
    state: 'stopped',
    done: 0,
    failedStep: plan.steps[0],
  });
  const targets = moveTargets(core.book.getState().containers, cloud);
  expect(targets.map(account => account.id)).not.toContain(readOnly);
  expect(namesOn(core)).toEqual(['Ana Ruiz', 'Bo Lind']);
});

test('an iPhone learns which of two linked cards refused, and deletes the other', async () => {
  const { core } = await testPhone({
    contacts: [
      person('Ana Ruiz', { linkKey: 'ana' }),
      person('Ana at work', { linkKey: 'ana', account: 'readOnly' }),
    ],
  });
  const deleteAna = () => runBatch(core, planDelete(everyone(core)));
  expect(await deleteAna()).toMatchObject({ state: 'stopped' });
  expect(await deleteAna()).toMatchObject({
    state: 'finished',
    exceptions: [{ reason: 'readOnly' }],
  });
  expect(namesOn(core)).toEqual(['Ana at work']);
});

test('streamed cards share writes, and the book is not read again', async () => {
  const { core, phone } = await testPhone();
  const { accounts, counters } = phone.contacts;
  const steps = Array.from({ length: 200 }, (_, n) =>
    adding(card(`Person ${n}`), accounts.cloud),
  );
  async function feed(run) {
    await run(steps.slice(0, 100));
    await run(steps.slice(100));
  }
  const result = await runBatch(core, {
    kind: 'restore',
    steps: { length: 200, feed },
  });
  expect([result.done, everyone(core).length]).toEqual([200, 200]);
  expect(counters).toMatchObject({ writes: 5, recordsRead: 400 });
});
