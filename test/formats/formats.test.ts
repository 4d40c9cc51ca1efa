import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { restoreFile } from '../../dev/restoreFile';
import { displayName } from '../../src/domain/contact/names';
import { createStoredRecord } from '../../src/repositories/storedRecord';
import { createCore } from '../../src/store/core';
import { saveIfChanged } from '../../src/sync/autoSave';
import { backupFile, listBackups } from '../../src/usecases/backups/catalog';
import { listBatches } from '../../src/usecases/batches/journals';
import { undoBatch } from '../../src/usecases/batches/undoBatch';
import { readDifferentPairs } from '../../src/usecases/cleanup/differentPeople';
import { everythingOn } from '../support/killablePhone';
import { startCore, testPhone } from '../support/testPhone';
import { loadPhone, saveUsedPhone, type SavedPhone } from './usedPhone';

jest.mock('../../src/repositories/storedRecord', () => {
  const actual = jest.requireActual('../../src/repositories/storedRecord');
  return { createStoredRecord: jest.fn(actual.createStoredRecord) };
});

const folder = path.join(__dirname, '../fixtures');
const fixtures = readdirSync(folder)
  .filter(name => name.startsWith('phone-'))
  .map((name): SavedPhone & { name: string } => ({
    name,
    ...JSON.parse(readFileSync(path.join(folder, name), 'utf8')),
  }));

/** A new core, and every stored record that it declares. */
function declaredRecords({ services }) {
  const create = jest.mocked(createStoredRecord).mockClear();
  const core = createCore(services);
  const records = create.mock.calls.map(([, { name, version }], at) => ({
    name,
    version,
    load: create.mock.results[at].value.load,
  }));
  return { core, records };
}

const storedIn = ({ storage }: SavedPhone) =>
  Object.entries(storage).map(([key, text]) => ({
    name: key.replace('#0', ''),
    ...JSON.parse(text),
  }));

describe.each(fixtures)('$name', saved => {
  it('opens each record and the session whole', async () => {
    const { core, records } = declaredRecords(await loadPhone(saved));
    for (const { name, value } of storedIn(saved)) {
      const loaded = await records.find(one => one.name === name)?.load();
      expect({ [name]: loaded }).toMatchObject({ [name]: value });
    }
    expect(await core.cloud.session.read()).toEqual(
      JSON.parse(saved.keychain.session),
    );
  });

  it('still means the same people by its hashes and references', async () => {
    const core = await startCore(await loadPhone(saved));
    const backups = await listBackups(core);
    await saveIfChanged(core);
    expect(core.backups.status.getState().changedCount).toBe(0);
    expect(await listBackups(core)).toEqual(backups);
    expect(core.backups.watch.getState().losses).toHaveLength(1);

    const nameOf = id => displayName(core.book.getState().byId.get(id));
    const [star] = core.favorites.getState();
    expect(nameOf(star.contactId)).toBe('Ana Ruiz');
    const [pair] = await readDifferentPairs(core);
    expect(pair.map(nameOf)).toEqual(['Mark Roman', 'Mary Roman']);
  });

  it('lists its backups from their file names alone', async () => {
    const listed = storedIn(saved).find(({ name }) => name === 'backups').value;
    const core = await startCore(await loadPhone({ ...saved, storage: {} }));
    expect(new Set(await listBackups(core))).toEqual(
      new Set(
        listed.map(b => ({ ...b, state: 'local', cloudPath: undefined })),
      ),
    );
  });

  it('restores its backup whole on a new phone', async () => {
    const old = await startCore(await loadPhone(saved));
    const manual = (await listBackups(old)).find(b => b.kind === 'manual');
    const file = backupFile(old, manual);
    const { core, phone } = await testPhone();
    await phone.files.writeText(file.path, saved.files[file.path]);
    await restoreFile(core, { file });
    expect(await everythingOn(phone)).toMatchObject(saved.beforeBatches);
  });

  it('undoes its batches', async () => {
    const phone = await loadPhone(saved);
    const core = await startCore(phone);
    for (const { id } of await listBatches(core)) await undoBatch(core, id);
    expect(await everythingOn(phone)).toMatchObject(saved.beforeBatches);
  });
});

it('has a fixture of every record and secret that the app stores', async () => {
  const { records } = declaredRecords((await testPhone()).phone);
  const formatOf = ({ name, version }) => `${name} ${version}`;
  const formats = [
    ...records.map(formatOf),
    ...Object.keys((await saveUsedPhone()).keychain),
  ];
  const kept = fixtures.flatMap(saved => [
    ...storedIn(saved).map(formatOf),
    ...Object.keys(saved.keychain),
  ]);
  expect(formats.filter(format => !kept.includes(format))).toEqual([]);
});
