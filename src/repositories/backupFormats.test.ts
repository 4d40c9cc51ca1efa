import { person } from '../../test/support/people';
import { startCore, testPhone } from '../../test/support/testPhone';
import { saveIfChanged } from '../sync/autoSave';
import { listBackups } from '../usecases/backups/catalog';
import { readSavedCards } from '../usecases/backups/openBackup';

// What version 1.0 leaves on a phone. Later releases must open it as it is.
const ID = '14b332d5-e939-4a6c-b926-9293ee1f8c95';
const AT = '2027-01-07T22:44:20.904Z';
const PATH = `backups/1799361860904_auto_1_129_${ID}.vcf`;
const FILE =
  'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Ruiz;Ana;;;\r\nFN:Ana Ruiz\r\nTEL;TYPE=CELL:600111222\r\nX-TIDYKIN-ACCOUNT;X-NAME=iCloud:cloud\r\nEND:VCARD\r\n';
const RECORDS = {
  'backups#0': `{"version":1,"value":[{"id":"${ID}","createdAt":"${AT}","kind":"auto","contactCount":1,"sizeBytes":129,"partial":false,"withoutNotes":false,"localPath":"${PATH}","state":"synced","cloudPath":"/backups/${ID}","pinned":true,"damaged":false}]}`,
  'changeSnapshot#0': `{"version":1,"value":{"backupId":"${ID}","takenAt":"${AT}","hashById":{"1":"1rqu2gikzqx@11402ycgu1a 1a59ibv2wzk"}}}`,
  'backupWatch#0': `{"version":1,"value":{"expected":[],"losses":[{"backupId":"${ID}","people":["2b61kcx3yam"]}],"checkedAt":"${AT}"}}`,
};

it('opens the backups and records of version 1.0', async () => {
  const { phone } = await testPhone({
    settings: { autoSave: true },
    contacts: [person('Ana Ruiz', { mobile: '600111222' })],
  });
  await phone.services.storage.setMany(RECORDS);
  await phone.files.writeText(`/documents/${PATH}`, FILE);
  await phone.files.writeText(`/documents/backups/${ID}.pin`, '');

  const core = await startCore(phone);
  await saveIfChanged(core);
  const backups = await listBackups(core);
  expect(backups).toMatchObject([
    { id: ID, createdAt: AT, state: 'synced', pinned: true, damaged: false },
  ]);
  expect(await readSavedCards(core, backups[0])).toMatchObject([
    { card: { givenName: 'Ana' }, accounts: [{ name: 'iCloud' }] },
  ]);
  expect(core.backups.watch.getState().losses).toHaveLength(1);
  expect(core.damagedRecords.getState()).toEqual([]);
});
