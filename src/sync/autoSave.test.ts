import { createStandInPhone } from '../../dev/standins/phone';
import { seedPhone } from '../../dev/standins/seed';
import { everyFieldCard } from '../../test/support/everyFieldCard';
import { person } from '../../test/support/people';
import { startCore, testPhone } from '../../test/support/testPhone';
import { CARD_FIELDS } from '../domain/contact/card';
import { createCore } from '../store/core';
import { backUp } from '../usecases/backups/backUp';
import { deleteBackup, listBackups } from '../usecases/backups/catalog';
import { dismissLoss } from '../usecases/backups/losses';
import { rereadRecords } from '../usecases/book/readBook';
import { saveIfChanged, startAutoSave } from './autoSave';
import { watchBook } from './watchBook';

const settings = { autoSave: true };
const contacts = Array.from({ length: 12 }, (_, i) =>
  person(`Person ${i}`, {
    mobile: `60011122${i}`,
    photo: everyFieldCard.photo,
    ...(i === 11 && { star: 0, groups: ['Team'] }),
  }),
);

const countsIn = core =>
  core.backups.catalog.getState().map(backup => backup.contactCount);
const lossesIn = core => core.backups.watch.getState().losses;
const nickname = text => card => ({ ...card, nickname: text });

async function savedPhone(setup = {}) {
  const made = await testPhone({ contacts, settings, ...setup });
  await saveIfChanged(made.core);
  return made;
}

describe('a check', () => {
  it.each(['ios', 'android'])(
    'saves a change to each field on %s',
    async platform => {
      const { core, phone, recordIds } = await savedPhone({
        platform,
        contacts: [person('Ana Ruiz')],
      });
      for (const field of CARD_FIELDS) {
        const before = countsIn(core).length;
        await phone.contacts.edit(recordIds[0], card => ({
          ...card,
          [field]: everyFieldCard[field],
        }));
        await saveIfChanged(core);
        expect([field, countsIn(core).length]).toEqual([field, before + 1]);
      }
    },
  );

  it('writes no file and reads no photo when nothing changed, from a cold start', async () => {
    const { phone } = await savedPhone();
    const { photosRead } = phone.contacts.counters;
    const append = jest.spyOn(phone.files, 'appendText');
    phone.services.clock.now = () => new Date('2030-01-01T00:00:00Z');
    const headless = createCore(phone.services);
    await headless.settings.load();
    await saveIfChanged(headless);
    expect(append).not.toHaveBeenCalled();
    expect(phone.contacts.counters.photosRead).toBe(photosRead);
    expect(headless.backups.watch.getState().checkedAt).toMatch(/^2030/);
  });

  it.each(['ios', 'android'])(
    'sees no change in new ids on %s',
    async platform => {
      const { core, phone } = await savedPhone({ platform });
      await phone.contacts.changeIds();
      await saveIfChanged(core);
      expect(countsIn(core)).toEqual([12]);
      expect(lossesIn(core)).toEqual([]);
    },
  );

  it('saves a removed star', async () => {
    const { core } = await savedPhone();
    await core.favorites.update(() => []);
    await saveIfChanged(core);
    expect(countsIn(core)).toEqual([12, 12]);
  });

  it('takes contacts hidden by limited access for neither a change nor a loss', async () => {
    const { core, phone } = await savedPhone();
    await phone.contacts.setAccess('limited');
    await saveIfChanged(core);
    expect(countsIn(core)).toEqual([12]);
    expect(lossesIn(core)).toEqual([]);
  });

  it('saves again once the last backup has been deleted', async () => {
    const { core } = await savedPhone();
    await deleteBackup(core, core.backups.catalog.getState()[0]);
    await saveIfChanged(core);
    expect(countsIn(core)).toEqual([12]);
  });

  it('reports a failure, and saves the change the next time', async () => {
    const { core, phone } = await savedPhone();
    const error = () => core.backups.status.getState().autoSaveError;
    await phone.contacts.add([person('Dev Rao')]);
    phone.files.setFreeBytes(10);
    await saveIfChanged(core);
    expect(error()).toMatchObject({ code: 'diskFull' });
    phone.files.setFreeBytes(1e9);
    await saveIfChanged(core);
    expect(error()).toBeUndefined();
    expect(countsIn(core)).toEqual([13, 12]);
  });

  it('pins the last backup that had vanished contacts, and counts them until they are back', async () => {
    const { core, phone, recordIds } = await savedPhone();
    const [{ id }] = core.backups.catalog.getState();
    await phone.contacts.remove(recordIds.slice(0, 6));
    await saveIfChanged(core);
    await phone.contacts.add(contacts.slice(0, 4));
    await saveIfChanged(core);
    expect(countsIn(core)).toEqual([10, 6, 12]);
    expect(lossesIn(core)).toMatchObject([
      { backupId: id, people: { length: 2 } },
    ]);

    await phone.contacts.add(contacts.slice(4, 6));
    await saveIfChanged(core);
    expect(lossesIn(core)).toEqual([]);
    await phone.services.storage.removeMany(['backups#0']);
    const rebuilt = await listBackups(await startCore(phone));
    expect(rebuilt.filter(backup => backup.pinned)).toMatchObject([{ id }]);
  });
});

describe('the running app', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
  const wait = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

  async function launch(autoSave = true) {
    const phone = await createStandInPhone();
    const recordIds = await seedPhone(phone, {
      contacts,
      settings: { autoSave },
    });
    const core = createCore(phone.services);
    await Promise.all(
      [core.settings, core.favorites, core.groups].map(r => r.load()),
    );
    startAutoSave(core, () => saveIfChanged(core));
    watchBook(core);
    await wait(3);
    return { core, phone, recordIds };
  }

  const deleteInApp = (core, recordIds) =>
    core.writeLock.runExclusive(async () => {
      await core.services.addressBook.apply(
        recordIds.map(recordId => ({ type: 'delete', recordId })),
      );
      await rereadRecords(core, recordIds);
    });

  it('saves at start, and once for triggers that overlap', async () => {
    const { core, phone, recordIds } = await launch();
    expect(countsIn(core)).toHaveLength(1);
    await phone.contacts.edit(recordIds[0], nickname('Zero'));
    phone.system.returnToApp();
    phone.system.getState().backgroundTask!();
    phone.system.getState().backgroundTask!();
    await wait(30);
    expect(countsIn(core)).toHaveLength(2);
  });

  it('saves a burst of outside changes once', async () => {
    const { core, phone, recordIds } = await launch();
    for (const id of recordIds) {
      await phone.contacts.edit(id, nickname(id));
      await wait(1);
    }
    await wait(3);
    expect(countsIn(core)).toHaveLength(2);
  });

  it('saves deletions made in the app once, and calls them no loss', async () => {
    const { core, recordIds } = await launch();
    for (const id of recordIds.slice(0, 6)) {
      await deleteInApp(core, [id]);
      await wait(8);
    }
    await wait(10);
    expect(countsIn(core)).toEqual([6, 12]);
    expect(lossesIn(core)).toEqual([]);
  });

  it('follows the switch', async () => {
    const { core, phone } = await launch(false);
    await saveIfChanged(core);
    expect(countsIn(core)).toEqual([]);
    await core.settings.change({ autoSave: true });
    await wait(1);
    expect(countsIn(core)).toEqual([12]);
    expect(phone.system.getState().backgroundTask).toBeDefined();
    await core.settings.change({ autoSave: false });
    expect(phone.system.getState().backgroundTask).toBeUndefined();
  });

  it('counts changes and notices a loss with the switch off, until it is dismissed', async () => {
    const { core, phone, recordIds } = await launch(false);
    const { id } = await backUp(core, { kind: 'manual' });
    await phone.contacts.remove(recordIds.slice(0, 5));
    await phone.contacts.edit(recordIds[5], nickname('Five'));
    await phone.contacts.add([person('Dev Rao')]);
    await phone.contacts.changeIds();
    await wait(3);
    expect(core.backups.status.getState().changedCount).toBe(7);
    expect(lossesIn(core)[0].people).toHaveLength(5);

    await dismissLoss(core, id);
    phone.system.returnToApp();
    await wait(3);
    expect(lossesIn(core)).toEqual([]);
    expect(countsIn(core)).toEqual([12]);
  });
});
