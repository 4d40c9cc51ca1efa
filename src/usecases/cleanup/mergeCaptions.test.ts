import { backupText } from '../../../dev/book/commands/backup';
import { prepareRestore, restoreFile } from '../../../dev/restoreFile';
import { seedPhone } from '../../../dev/standins/seed';
import { person } from '../../../test/support/people';
import { backupOf, pickedFile } from '../../../test/support/restoring';
import { testPhone } from '../../../test/support/testPhone';
import { createLanguage } from '../../sync/language';
import { runBatch } from '../batches/runBatch';
import { readBook } from '../book/readBook';
import { mergeBatch, planClearMerges, planEveryMerge } from './mergeSets';
import { scanBook } from './scanBook';

const mobile = '+34 600 111 222';
const ana = fields =>
  person('Ana Ruiz', {
    mobile,
    email: 'ana@example.com',
    company: 'Acme',
    ...fields,
  });
const anna = fields =>
  person('Anna Ruiz', { mobile, company: 'Initech', ...fields });

const ENGLISH = 'Other name: Anna Ruiz\nCompany: Initech';
const SPANISH = 'Otro nombre: Anna Ruiz\nEmpresa: Initech';

const notesOn = core => core.book.getState().contacts.map(({ note }) => note);

async function mergeIn(language, core, plan = planClearMerges) {
  await core.settings.change({ language });
  const { start, active } = createLanguage(core);
  await start();
  await readBook(core);
  const merges = await plan(
    await scanBook(core),
    active.getState().formats.caption,
  );
  await runBatch(core, await mergeBatch(core, merges));
}

describe.each(['ios', 'android'])('on %s', platform => {
  const phoneWith = (...contacts) => testPhone({ platform, contacts });

  test.each([planClearMerges, planEveryMerge])(
    '%p writes the app’s language, and no line twice after it changes',
    async plan => {
      const { core, phone } = await phoneWith(ana(), anna());
      await mergeIn('es', core, plan);
      expect(notesOn(core)).toEqual([SPANISH]);

      await seedPhone(phone, {
        contacts: [anna(), anna({ company: 'Globex' })],
      });
      await mergeIn('de', core, plan);
      expect(notesOn(core)).toEqual([`${SPANISH}\nFirma: Globex`]);
    },
  );

  test('English lines of an earlier merge are not added again', async () => {
    const { core } = await phoneWith(ana({ note: ENGLISH }), anna());
    await mergeIn('ja', core);
    expect(notesOn(core)).toEqual([ENGLISH]);
  });

  test('Replace with the cards from before the merge adds no line', async () => {
    const { core } = await phoneWith(ana({ note: SPANISH }));
    const file = await pickedFile(
      core,
      await backupOf([ana(), anna()], platform),
    );
    await restoreFile(core, { file, replace: true });
    expect(notesOn(core)).toEqual([SPANISH]);
  });

  test('a backup of linked cards repeats no line, and restores as nothing new', async () => {
    const { core } = await phoneWith(
      ana({ note: SPANISH, linkKey: 'ana' }),
      anna({ linkKey: 'ana' }),
    );
    const text = await backupText(core);
    const request = { file: await pickedFile(core, text), replace: true };
    expect((await prepareRestore(core, request)).plan.steps).toEqual([]);

    const { core: empty } = await phoneWith();
    await restoreFile(empty, { file: await pickedFile(empty, text) });
    expect(notesOn(empty)).toEqual([SPANISH]);
  });
});
