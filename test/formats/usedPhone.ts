import type { NewRecord } from '../../dev/standins/addressBook/controls';
import { createStandInPhone } from '../../dev/standins/phone';
import { planDelete } from '../../src/domain/batches/planDelete';
import type { Core } from '../../src/store/core';
import { saveIfChanged } from '../../src/sync/autoSave';
import { backUp } from '../../src/usecases/backups/backUp';
import { runBatch } from '../../src/usecases/batches/runBatch';
import { markDifferent } from '../../src/usecases/cleanup/differentPeople';
import { chooseTarget } from '../../src/usecases/favorites/stars';
import { everyone, merging } from '../support/batchPlans';
import { everyFieldCard } from '../support/everyFieldCard';
import { everythingOn } from '../support/killablePhone';
import { person } from '../support/people';
import { testPhone } from '../support/testPhone';

/** All that a release leaves on a phone, beside the phone's own contacts. */
export type SavedPhone = Awaited<ReturnType<typeof saveUsedPhone>>;

const mobile = '600111222';
const VANISHING = ['Ida Gone', 'Jo Gone', 'Kit Gone'];
const contacts = [
  person('Ana Ruiz', { mobile, groups: ['Team'] }),
  person('A Ruiz', {
    mobile,
    email: 'ana@mail.test',
    account: 'local',
    star: 0,
  }),
  person('', { ...everyFieldCard, star: 1, groups: ['Team', 'Choir'] }),
  person('Mark Roman', { mobile: '600333444', account: 'work' }),
  person('Mary Roman', { mobile: '600555666' }),
  ...VANISHING.map(name => person(name)),
];

async function signIn({ cloud, backups, services }: Core, backupId: string) {
  const uid = '7b0e4c1a-52d6-4f0b-9a43-0c5d1e2f3a4b';
  const signedInAt = services.clock.now().toISOString();
  await cloud.session.write({ token: 'made-up', uid, signedInAt });
  await cloud.account.update(() => ({
    uid,
    signedInAt,
    providers: ['apple', 'email'],
    emails: ['ana@mail.test'],
    entitlement: { active: true, expiresAt: signedInAt, productId: 'yearly' },
    expired: false,
    consideredIds: [backupId],
    refusals: { [backupId]: 'tooLarge' },
  }));
  const cloudPath = `/backups/${backupId}`;
  await backups.catalog.change(backupId, { state: 'synced', cloudPath });
}

/** Uses the app until it has written each of its formats. */
export async function saveUsedPhone() {
  const settings = { autoSave: true, language: 'he', theme: 'dark' } as const;
  const { core, phone, recordIds } = await testPhone({ contacts, settings });
  const { addressBook, clock, secrets, storage } = phone.services;
  const keychain: Record<string, string> = {};
  secrets.set = async (name, value) => {
    keychain[name] = value;
  };

  const [ana, a, zoe, mark, mary] = everyone(core);
  await chooseTarget(core, a.id, 'call', mobile);
  await markDifferent(core, [[mark], [mary]]);
  await signIn(core, (await backUp(core, { kind: 'auto' })).id);
  await phone.contacts.remove(recordIds.slice(-VANISHING.length));
  await backUp(core, { kind: 'manual' });
  const beforeBatches = await everythingOn(phone);
  const review = {};
  await runBatch(core, merging([ana, a]), { review });
  await runBatch(core, planDelete([zoe]), { review });
  await saveIfChanged(core);

  const files: Record<string, string> = {};
  const journals = await phone.files.list('/documents/journals');
  const photoFolders = journals.map(({ path }) => path.replace('.jsonl', ''));
  for (const dir of [
    '/documents/backups',
    '/documents/journals',
    ...photoFolders,
  ]) {
    for (const { path } of await phone.files.list(dir)) {
      files[path] = await phone.files.readText(path);
    }
  }
  const records = await addressBook.readRecords(recordIds);
  return {
    savedAt: clock.now().toISOString(),
    storage: await storage.getMany(await storage.getAllKeys()),
    keychain,
    files,
    contacts: records.map(({ card, containerId }): NewRecord => ({
      card,
      account: containerId,
    })),
    /** What the manual backup holds, and what undoing every batch gives back. */
    beforeBatches,
  };
}

/** The saved phone on the day that it was saved, with new ids for its contacts. */
export async function loadPhone(saved: SavedPhone) {
  const clockOffsetMs = Date.parse(saved.savedAt) - Date.now();
  const phone = await createStandInPhone({ system: { clockOffsetMs } });
  const { files, secrets, storage } = phone.services;
  await phone.contacts.add(saved.contacts);
  await storage.setMany(saved.storage as Record<string, string>);
  for (const entry of Object.entries(saved.keychain))
    await secrets.set(...entry);
  for (const entry of Object.entries(saved.files))
    await files.writeText(...entry);
  return phone;
}
