import { prepareRestore, restoreFile } from '../../../dev/restoreFile';
import { TINY_JPEG } from '../../../test/support/everyFieldCard';
import { everythingOn, sweepFaults } from '../../../test/support/killablePhone';
import { person } from '../../../test/support/people';
import { backupOf, pickedFile, vcardOf } from '../../../test/support/restoring';
import { testPhone } from '../../../test/support/testPhone';

const mobile = '+34 600 111 222';
const photo = { kind: 'inline', base64: TINY_JPEG };
const newPhoto = { kind: 'inline', base64: '/9j/AAAA' };
const ana = fields => person('Ana Ruiz', { mobile, ...fields });

describe.each(['ios', 'android'])('Replace on %s', platform => {
  const holding = async contacts =>
    everythingOn((await testPhone({ platform, contacts })).phone);

  /** What the phone holds after Replace. Replacing again must find nothing to do. */
  async function replaced(contacts, text) {
    const { core, phone } = await testPhone({ platform, contacts });
    const request = { file: await pickedFile(core, await text), replace: true };
    const { result } = await restoreFile(core, request);
    expect(result).toMatchObject({ state: 'finished', exceptions: [] });
    expect((await prepareRestore(core, request)).plan.steps).toEqual([]);
    return everythingOn(phone);
  }

  async function expectBack(saved, today) {
    expect(await replaced(today, backupOf(saved, platform))).toEqual(
      await holding(saved),
    );
  }

  test('puts back the details and takes out what was added', () =>
    expectBack(
      [ana({ company: 'Acme', note: 'Tea', photo })],
      [ana({ email: 'a@example.org', note: 'Coffee' })],
    ));

  test('puts back a photo that alone has changed', () =>
    expectBack([ana({ photo })], [ana({ photo: newPhoto })]));

  test('keeps the name, photo and note that the file lacks', async () => {
    const text = vcardOf(`TEL;TYPE=CELL:${mobile}`, 'GENDER:F');
    expect(await replaced([ana({ photo, note: 'Tea' })], text)).toEqual(
      await holding([ana({ photo, note: 'Tea\nGENDER: F' })]),
    );
  });

  test('unites the cards that match one contact', async () => {
    const saved = [ana({ company: 'Acme' }), ana({ jobTitle: 'Chef', photo })];
    expect(await replaced([ana({})], backupOf(saved, platform))).toEqual(
      await holding([ana({ company: 'Acme', jobTitle: 'Chef', photo })]),
    );
  });

  const linked = (home, work) => [
    person('Ana R', { linkKey: 'a', account: 'work', ...work }),
    ana({ linkKey: 'a', ...home }),
  ];
  const atWork = { company: 'Acme', email: 'ana@acme.example', note: 'Desk 4' };

  test('leaves linked records their own values, and private ones out of work', () =>
    expectBack(
      linked({ note: 'Tea', nickname: 'Anita' }, atWork).reverse(),
      linked(
        { note: 'Tea' },
        { ...atWork, company: 'Zenith', mobile: '+34 911 000 000' },
      ).reverse(),
    ));

  test('leaves each linked record its own name', () =>
    expectBack(linked({ nickname: 'Anita' }, atWork), linked({}, atWork)));

  test('does not touch a linked record that the file never held', async () => {
    const saved = backupOf([ana({ nickname: 'Anita' })], platform);
    expect(await replaced(linked({}, atWork), saved)).toEqual(
      await holding(linked({ nickname: 'Anita' }, atWork)),
    );
  });

  test('survives a failure or a kill at every write, as does its Undo', async () => {
    const text = await backupOf(
      [
        ana({ company: 'Acme', photo, star: 1 }),
        person('Bob Stone', { photo, star: 0, groups: ['Team'] }),
        person('Cleo Marsh', { account: 'work', groups: ['Team'] }),
      ],
      platform,
    );
    await sweepFaults({
      platform,
      contacts: [
        ana({ jobTitle: 'Chef', photo: newPhoto, groups: ['Family'] }),
      ],
      async plan(core) {
        const file = await pickedFile(core, text);
        return (await prepareRestore(core, { file, replace: true })).plan;
      },
    });
  });
});
