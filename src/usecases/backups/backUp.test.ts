import { everyFieldCard } from '../../../test/support/everyFieldCard';
import { person } from '../../../test/support/people';
import { readVCards } from '../../../test/support/readVCards';
import { startCore, testPhone } from '../../../test/support/testPhone';
import { backUp } from './backUp';
import { backupFile, deleteBackup, listBackups } from './catalog';

const DAY = 24 * 60 * 60 * 1000;
const manual = { kind: 'manual' } as const;
const auto = { kind: 'auto' } as const;
const contacts = [
  person('Ana Ruiz', { mobile: '600111222', star: 0, groups: ['Team'] }),
  person('Bob Stone', { email: 'bob@example.com', account: 'work' }),
  person('Cleo Marsh', { note: 'END:VCARD' }),
];

const folderOf = phone => phone.files.list('/documents/backups');

async function entriesIn(core, backup) {
  const { path } = backupFile(core, backup);
  const bytes = await core.services.files.readBytes(path, 0, Infinity);
  return readVCards(bytes).entries;
}

async function expectNoBackup(phone) {
  expect(await listBackups(await startCore(phone))).toEqual([]);
  expect(await folderOf(phone)).toEqual([]);
}

/** Resolves when the app has reached the call, which then never returns. */
const killAt = (owner, method) =>
  new Promise<void>(reached =>
    jest.spyOn(owner, method).mockImplementationOnce(() => {
      reached();
      return new Promise(() => {});
    }),
  );

describe('a backup', () => {
  it('holds stars whose new ids could not be saved at first', async () => {
    const { core, phone } = await testPhone({ contacts });
    await listBackups(core);
    await phone.contacts.changeIds();
    jest
      .spyOn(phone.services.storage, 'setMany')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const [{ marks }] = await entriesIn(core, await backUp(core, manual));
    expect(marks).toMatchObject({
      favorite: { order: 0 },
      groups: [{ name: 'Team' }],
    });
  });

  it.each(['ios', 'android'] as const)(
    'holds every field and the full photo on %s',
    async platform => {
      const { core } = await testPhone({
        platform,
        contacts: [{ card: everyFieldCard }],
      });
      const [{ card }] = await entriesIn(core, await backUp(core, manual));
      expect(card).toEqual(core.services.addressBook.fit(everyFieldCard));
    },
  );

  it('holds stars, groups and accounts, and linked records as one card', async () => {
    const { core } = await testPhone({
      contacts: [
        { ...contacts[0], linkKey: 'ana' },
        person('Ana Ruiz', {
          email: 'a@x.es',
          account: 'work',
          linkKey: 'ana',
        }),
      ],
    });
    const backup = await backUp(core, manual);
    expect(backup).toMatchObject({ contactCount: 1, state: 'local' });
    expect(await entriesIn(core, backup)).toMatchObject([
      {
        card: { phones: [{ number: '600111222' }], emails: [{}] },
        marks: { favorite: { order: 0 }, groups: [{ name: 'Team' }] },
        accounts: [{ type: 'cloud' }, { type: 'exchange' }],
      },
    ]);
  });

  it('reads the phone afresh, even under the write lock', async () => {
    const { core, phone } = await testPhone({ contacts });
    await phone.contacts.add([person('Dev Rao')]);
    const backup = await core.writeLock.runExclusive(() => backUp(core, auto));
    expect(backup.contactCount).toBe(4);
  });

  it('survives beside another from the same minute, under the same name', async () => {
    const { core, phone } = await testPhone({ contacts });
    phone.services.clock.now = () => new Date(2027, 2, 4, 5, 6);
    const both = await Promise.all([backUp(core, manual), backUp(core, auto)]);
    expect(await listBackups(core)).toEqual([both[1], both[0]]);
    for (const backup of both) {
      expect(backupFile(core, backup).name).toBe('contacts-20270304-0506.vcf');
      expect(await entriesIn(core, backup)).toHaveLength(3);
    }
  });
});

describe('no backup is left by', () => {
  it('a short read', async () => {
    const { core, phone } = await testPhone({ contacts });
    phone.contacts.cutNextRead();
    await expect(backUp(core, manual)).rejects.toThrow('shortRead');
    await expectNoBackup(phone);
  });

  it('a disk that fills up at any point', async () => {
    const { core, phone } = await testPhone({ contacts });
    const whole = await backUp(core, manual);
    await deleteBackup(core, whole);
    for (const free of [0, 100, whole.sizeBytes - 1, whole.sizeBytes]) {
      phone.files.setFreeBytes(free);
      await expect(backUp(core, manual)).rejects.toThrow(/diskFull|saveFailed/);
      await expectNoBackup(phone);
    }
  });

  it('a file that reads back differently', async () => {
    const { core, phone } = await testPhone({ contacts });
    const { appendText } = phone.files;
    phone.files.appendText = (path, text) =>
      appendText(path, text.replace('Ana', 'Anz'));
    await expect(backUp(core, manual)).rejects.toThrow('vcardNotAsWritten');
    await expectNoBackup(phone);
  });

  it.each(['reading', 'writing', 'verifying'])(
    'cancelling while %s',
    async when => {
      const { core, phone } = await testPhone({ contacts });
      const abort = new AbortController();
      const job = backUp(core, {
        ...manual,
        signal: abort.signal,
        onProgress: ({ stage }) => stage === when && abort.abort(),
      });
      await expect(job).rejects.toThrow('cancelled');
      expect(await folderOf(phone)).toEqual([]);
    },
  );

  it.each(['appendText', 'readBytes', 'move'])('a kill at %s', async step => {
    const { core, phone } = await testPhone({ contacts });
    const killed = killAt(phone.files, step);
    backUp(core, manual);
    await killed;
    await expectNoBackup(phone);
  });
});

describe('the catalog', () => {
  it('finds a verified backup that a kill kept from being listed', async () => {
    const { core, phone } = await testPhone({ contacts });
    const killed = killAt(phone.services.storage, 'setMany');
    backUp(core, manual);
    await killed;
    const restarted = await startCore(phone);
    const [backup] = await listBackups(restarted);
    expect(await entriesIn(restarted, backup)).toHaveLength(3);
  });

  it.each([
    ['lost', storage => storage.removeMany(['backups#0'])],
    ['damaged', storage => storage.setMany({ 'backups#0': '{"vers' })],
  ])('is rebuilt from the files when it is %s', async (_, ruin) => {
    const { core, phone } = await testPhone({ contacts });
    const whole = await backUp(core, manual);
    await phone.contacts.setAccess('limited');
    await phone.contacts.setNotesAvailable(false);
    phone.system.setState({ clockOffsetMs: DAY });
    const flagged = await backUp(core, auto);
    expect(whole).toMatchObject({ partial: false, withoutNotes: false });
    expect(flagged).toMatchObject({ partial: true, withoutNotes: true });

    await ruin(phone.services.storage);
    expect(await listBackups(await startCore(phone))).toEqual([flagged, whole]);
  });

  it('keeps the cloud state, drops a missing file and flags a shortened one', async () => {
    const { core, phone } = await testPhone({ contacts });
    const gone = await backUp(core, manual);
    const cut = await backUp(core, manual);
    const uploaded = { state: 'synced', cloudPath: '/backups/1' } as const;
    await core.backups.catalog.change(cut.id, uploaded);
    await phone.files.remove(backupFile(core, gone).path);
    await phone.files.writeText(backupFile(core, cut).path, 'BEGIN:VCARD');

    expect(await listBackups(await startCore(phone))).toMatchObject([
      { id: cut.id, damaged: true, ...uploaded },
    ]);
  });

  it('thins old auto backups, files and all, after a new backup', async () => {
    const { core, phone } = await testPhone({ contacts });
    const on = (day, options) => {
      phone.services.clock.now = () => new Date(2026, 0, day, 12);
      return backUp(core, options);
    };
    const monday = await on(5, manual);
    await on(6, auto);
    const wednesday = await on(7, auto);
    const later = await on(200, auto);
    expect(await listBackups(core)).toEqual([later, wednesday, monday]);
    expect(await folderOf(phone)).toHaveLength(3);
  });
});
