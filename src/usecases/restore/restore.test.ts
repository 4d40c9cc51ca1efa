import { prepareRestore, restoreFile } from '../../../dev/restoreFile';
import { TINY_JPEG } from '../../../test/support/everyFieldCard';
import { everythingOn } from '../../../test/support/killablePhone';
import { person } from '../../../test/support/people';
import { backupOf, pickedFile, vcardOf } from '../../../test/support/restoring';
import {
  contactNamed,
  namesOn,
  testPhone,
} from '../../../test/support/testPhone';
import { displayName } from '../../domain/contact/names';
import { backUp } from '../backups/backUp';
import { backupFile } from '../backups/catalog';
import { runBatch } from '../batches/runBatch';
import { undoBatch } from '../batches/undoBatch';
import { readBook } from '../book/readBook';
import { discardCopy } from './openRestoreFile';

const ana = { mobile: '+34 600 111 222' };
const bob = { mobile: '+34 600 333 444' };
const photo = { kind: 'inline', base64: TINY_JPEG };

const names = entries => entries.map(({ card }) => displayName(card));
const membersOf = core =>
  core.groups
    .getState()
    .map(g => [g.name, ...g.members.map(m => m.name).sort()]);

async function phoneWith(text, setup = {}, name = undefined) {
  const started = await testPhone(setup);
  return { ...started, file: await pickedFile(started.core, await text, name) };
}

describe('the preview', () => {
  const saved = [
    person('Ana Ruiz', { ...ana, company: 'Acme' }),
    person('Bob Stone', bob),
    person('Cleo Marsh', { mobile: '+34 600 555 666' }),
  ];
  const contacts = [
    person('A Ruiz', ana),
    person('Bob Stone', { mobile: '+34 699 000 000' }),
  ];

  test('has three parts, and writes nothing', async () => {
    const { core, phone, file } = await phoneWith(backupOf(saved), {
      contacts,
    });
    const { preview } = await prepareRestore(core, { file });
    expect(names(preview.missing)).toEqual(['Cleo Marsh']);
    expect(names(preview.present[0].cards)).toEqual(['Ana Ruiz']);
    expect(preview.doubtful).toMatchObject([
      { lookalikes: [{ givenName: 'Bob' }], doubts: ['differentMobiles'] },
    ]);
    expect(phone.contacts.counters.writes).toBe(0);
  });

  test('someone in doubt is added, and never overwrites', async () => {
    const { core, file } = await phoneWith(backupOf(saved), { contacts });
    await restoreFile(core, { file, replace: true });
    expect(namesOn(core)).toEqual([
      'Ana Ruiz',
      'Bob Stone',
      'Bob Stone',
      'Cleo Marsh',
    ]);
    expect(contactNamed(core, 'Bob Stone').phones).toEqual(
      contacts[1].card.phones,
    );
  });

  test.each([{ skipped: new Set([1]) }, { positions: [2] }])(
    'is limited by %o',
    async limit => {
      const { core, file } = await phoneWith(backupOf(saved), { contacts });
      await restoreFile(core, { file, ...limit });
      expect(namesOn(core)).toEqual(['A Ruiz', 'Bob Stone', 'Cleo Marsh']);
    },
  );

  test('says what was damaged, what goes into the note, and that the file is cut off', async () => {
    const text = vcardOf(
      'FN:Ana',
      'NOTE:Tea',
      'GENDER:F',
      'PHOTO;ENCODING=b:*',
    );
    const { core, file } = await phoneWith(`${text}BEGIN:VCARD\r\nFN:Bo`);
    expect(await restoreFile(core, { file })).toMatchObject({
      cutOff: true,
      cards: [
        { noteLines: ['GENDER: F'], notices: [{ kind: 'damagedPhoto' }] },
      ],
    });
    expect(contactNamed(core, 'Ana').note).toBe('Tea\nGENDER: F');
  });

  test('says so when notes cannot be written, and knows the card again', async () => {
    const { core, phone, file } = await phoneWith(
      vcardOf('FN:Mike', 'NOTE:Tea'),
    );
    await phone.contacts.setNotesAvailable(false);
    expect((await restoreFile(core, { file })).cards[0].losesNote).toBe(true);
    expect((await prepareRestore(core, { file })).plan.steps).toEqual([]);
  });

  test.each(['sim', 'readOnly'])(
    'a %s entry does not keep the whole card out',
    async account => {
      const { core, file } = await phoneWith(backupOf(saved.slice(0, 2)), {
        platform: 'android',
        contacts: [
          person('Ana Ruiz', { ...ana, account }),
          person('Bob Stone', { ...bob, account }),
        ],
      });
      const { preview } = await prepareRestore(core, { file });
      expect(names(preview.missing)).toEqual(['Ana Ruiz']);
    },
  );

  test('a messenger’s entry with another photo does not keep the card out', async () => {
    const avatar = { kind: 'inline', base64: '/9j/4AAA1000' };
    const { core, file } = await phoneWith(
      backupOf([
        person('Ana Ruiz', { ...ana, photo }),
        person('Bob Stone', { ...bob, photo }),
      ]),
      {
        platform: 'android',
        contacts: [
          person('Ana Ruiz', { ...ana, account: 'readOnly', photo: avatar }),
          person('Bob Stone', { ...bob, account: 'readOnly', photo }),
        ],
      },
    );
    const { preview } = await restoreFile(core, { file });
    expect(names(preview.missing)).toEqual(['Ana Ruiz']);
    expect((await prepareRestore(core, { file })).plan.steps).toEqual([]);
  });
});

test('stars and groups come back without rewriting who is here, and Undo takes them off', async () => {
  const { core, phone, file } = await phoneWith(
    backupOf([
      person('Ana Ruiz', { ...ana, star: 1, groups: ['Team'] }),
      person('Bob Stone', { ...bob, star: 0, groups: ['Team', 'Choir'] }),
    ]),
    {
      contacts: [
        person('Ana Ruiz', { ...ana, groups: ['Family'] }),
        person('Bob Stone', { ...bob, account: 'readOnly' }),
      ],
    },
  );
  const before = await everythingOn(phone);
  const { result } = await restoreFile(core, { file, replace: true });
  expect(result).toMatchObject({ state: 'finished', exceptions: [] });
  expect(phone.contacts.counters.writes).toBe(0);
  expect(core.favorites.getState().map(star => star.name)).toEqual([
    'bob stone',
    'ana ruiz',
  ]);
  expect(membersOf(core)).toEqual([
    ['Family', 'ana ruiz'],
    ['Team', 'ana ruiz', 'bob stone'],
    ['Choir', 'bob stone'],
  ]);
  await undoBatch(core, result.id);
  expect(await everythingOn(phone)).toEqual(before);
});

describe('a group', () => {
  const long = 'x'.repeat(60);
  test.each([
    ['Team', ['CATEGORIES:Team']],
    ['Book club', []],
    [long.slice(0, 50), [`CATEGORIES:${long},starred`]],
  ])(
    'is named %s, links who is here and adds the rest',
    async (name, lines) => {
      const text =
        vcardOf('FN:Ana Ruiz', `TEL:${ana.mobile}`, ...lines) +
        vcardOf('FN:Bob Stone', ...lines);
      const setup = { contacts: [person('Ana Ruiz', ana)] };
      const { core, file } = await phoneWith(text, setup, 'Book club.VCF');
      await restoreFile(core, { file, purpose: 'group' });
      expect(namesOn(core)).toEqual(['Ana Ruiz', 'Bob Stone']);
      expect(membersOf(core)).toEqual([[name, 'ana ruiz', 'bob stone']]);
      expect(core.favorites.getState()).toEqual([]);
      const again = await prepareRestore(core, { file, purpose: 'group' });
      expect(again.plan.steps).toEqual([]);
    },
  );
});

test('after an account has refused, its cards go to the default', async () => {
  const { core, phone, file } = await phoneWith(
    backupOf([
      person('Ana Ruiz', { account: 'work' }),
      person('Bob Stone', { account: 'readOnly' }),
    ]),
  );
  const { work, readOnly, cloud } = phone.contacts.accounts;
  const { result } = await restoreFile(core, { file });
  expect(result).toMatchObject({
    state: 'stopped',
    failedStep: { writes: [{ containerId: readOnly }] },
  });
  await restoreFile(core, { file, refused: new Set([readOnly]) });
  const { contacts } = await readBook(core);
  expect(contacts.map(contact => contact.containerId)).toEqual([work, cloud]);
});

test('a file that has lost its cards since the preview stops the restore', async () => {
  const { core, file } = await phoneWith(backupOf([person('Ana', { photo })]));
  const { plan } = await prepareRestore(core, { file });
  await pickedFile(core, '');
  expect(await runBatch(core, plan)).toMatchObject({
    state: 'stopped',
    error: { code: 'restoreFileChanged' },
  });
});

test('a picked copy is discarded, and a backup never', async () => {
  const { core, phone, file } = await phoneWith(vcardOf('FN:Ana'));
  const backup = backupFile(core, await backUp(core, { kind: 'manual' }));
  await Promise.all([discardCopy(core, file), discardCopy(core, backup)]);
  expect(await phone.files.size(file.path)).toBeUndefined();
  expect(await phone.files.size(backup.path)).toBeDefined();
});

test('the backup that comes first does not thin away the one being restored', async () => {
  const { core, phone, recordIds } = await testPhone({
    contacts: [person('Ana Ruiz', { photo }), person('Bob Stone')],
  });
  const goToDay = day => {
    phone.services.clock.now = () => new Date(2026, 0, day, 12);
  };
  goToDay(5);
  const file = backupFile(core, await backUp(core, { kind: 'auto' }));
  await phone.contacts.remove([recordIds[0]]);
  goToDay(6);
  await backUp(core, { kind: 'auto' });

  goToDay(97);
  const { result } = await restoreFile(core, { file });
  expect(result.state).toBe('finished');
  expect(namesOn(core)).toEqual(['Bob Stone', 'Ana Ruiz']);
});
