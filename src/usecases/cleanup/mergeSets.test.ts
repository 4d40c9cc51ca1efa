import { mergeAll } from '../../../dev/book/commands/merge-all';
import { everythingOn, sweepFaults } from '../../../test/support/killablePhone';
import { person } from '../../../test/support/people';
import {
  contactNamed,
  namesOn,
  testPhone,
} from '../../../test/support/testPhone';
import { planMerge } from '../../domain/merging/planMerge';
import { runBatch } from '../batches/runBatch';
import { readBook } from '../book/readBook';
import { readMarks } from '../marks/readMarks';
import { mergeBatch, planClearMerges, planEveryMerge } from './mergeSets';
import { scanBook } from './scanBook';

const mobile = '+34 600 111 222';
const email = 'ana@example.com';
const line = label => ({ phones: [{ label, number: '911 555 666' }] });
const named = (familyName, givenName, fields?) =>
  person('', { familyName, givenName, ...fields });
const photo = tail => ({ kind: 'inline', base64: `/9j/4AAQ${tail}` }) as const;

const planEverySet = async core =>
  mergeBatch(core, await planEveryMerge(await scanBook(core)));
const mergeEverySet = async core => runBatch(core, await planEverySet(core));
const doubtsOn = async core =>
  (await scanBook(core)).sets.doubtful.flatMap(item => item.doubts);
const recordsOn = async phone => (await everythingOn(phone)).records;

describe('the main button', () => {
  test.each([
    [
      'Mama and Papa',
      person('Mama', { mobile }),
      person('Papa', { mobile: '600999888' }),
    ],
    [
      'two Bobs',
      person('Bob', { mobile }),
      person('Bob', { mobile: '600999888' }),
    ],
    [
      'twins on a landline',
      person('Ada Twin', line('home')),
      person('Ben Twin', line('home')),
    ],
    ['Mark and Mary', person('Mark Roman'), person('Mary Roman')],
    [
      'Mark and Mary on a mobile',
      person('Mark Roman', { mobile }),
      person('Mary Roman', { mobile }),
    ],
    [
      'Mark and Mary on an email',
      person('Mark Roman', { email }),
      person('Mary Roman', { email }),
    ],
    ['two Mikes', person('Mike', { mobile }), person('Mike', { email })],
    [
      'father and son',
      ...['Sr.', 'Jr.'].map(nameSuffix =>
        person('Robert Hale', { nameSuffix, ...line('home') }),
      ),
    ],
    [
      '山田太郎 and 山田花子',
      named('山田', '太郎', line('home')),
      named('山田', '花子', line('home')),
    ],
    [
      '김민수 and 김민석',
      named('김', '민수', { mobile }),
      named('김', '민석', { mobile }),
    ],
    [
      'a switchboard',
      person('Ana Ruiz', line('work')),
      person('Tom Berg', line('work')),
    ],
    [
      'an info@ address',
      ...['Ana Ruiz', 'Tom Berg'].map(name =>
        person(name, { email: 'info@acme.example' }),
      ),
    ],
  ])(
    'keeps apart %s, which the second button merges',
    async (_, ...contacts) => {
      const { core, phone } = await testPhone({ contacts });
      const before = await recordsOn(phone);
      await mergeAll(core);
      expect(await recordsOn(phone)).toEqual(before);
      await mergeEverySet(core);
      expect(namesOn(core)).toHaveLength(1);
    },
  );

  test('merges an initial and a typo on one mobile, and keeps the other spelling', async () => {
    const { core } = await testPhone({
      contacts: [
        person('A Ruiz', { mobile: '600111222' }),
        person('Ana Ruiz', { mobile }),
        person('Jon Smith', { mobile: '555 010 0123' }),
        person('John Smith', { mobile: '555 010 0123' }),
      ],
    });
    expect(await mergeAll(core)).toMatchObject({ done: 2, exceptions: [] });
    expect(namesOn(core)).toEqual(['Ana Ruiz', 'John Smith']);
    expect(contactNamed(core, 'Ana Ruiz').phones).toEqual([
      { label: 'mobile', number: mobile },
    ]);
    expect(contactNamed(core, 'John Smith').note).toContain('Jon Smith');
  });
});

describe.each(['ios', 'android'] as const)('on %s', platform => {
  const fuller = person('Ana Ruiz', {
    mobile,
    email,
    company: 'Acme',
    jobTitle: 'Chef',
  });
  const starred = person('A Ruiz', {
    mobile,
    photo: photo('AAAA'),
    account: 'local',
    star: 0,
    groups: ['Team'],
  });

  test('the photo, star, groups and earliest date pass to the survivor', async () => {
    const { core, phone } = await testPhone({
      platform,
      contacts: [
        fuller,
        { ...starred, marks: { ...starred.marks!, firstSeenAt: 1000 } },
      ],
    });
    await mergeAll(core);
    expect(await recordsOn(phone)).toMatchObject([
      {
        name: 'Ana Ruiz',
        card: { photo: photo('AAAA').base64 },
        favorite: { order: 0 },
        groups: ['Team'],
      },
    ]);
    const marksOf = await readMarks(core);
    expect(marksOf(contactNamed(core, 'Ana Ruiz').id).firstSeenAt).toBe(1000);
  });

  test('different photos need a look, and equal ones do not', async () => {
    const twice = (name, ...tails) =>
      tails.map(tail => person(name, { photo: photo(tail) }));
    const { core } = await testPhone({
      platform,
      contacts: [
        ...twice('Ana Ruiz', 'AAAA', 'BBBB'),
        ...twice('Tom Berg', 'CCCC', 'CCCC'),
      ],
    });
    await mergeAll(core);
    expect(namesOn(core)).toEqual(['Ana Ruiz', 'Ana Ruiz', 'Tom Berg']);
    expect(await doubtsOn(core)).toEqual(['differentPhotos']);
  });

  test('neither button carries a private detail into a work account', async () => {
    const { core, phone } = await testPhone({
      platform,
      contacts: [
        { ...fuller, account: 'work' },
        person('Ana Ruiz', { mobile, note: 'Private', account: 'local' }),
      ],
    });
    expect(await doubtsOn(core)).toEqual(['workAccount']);
    await mergeEverySet(core);
    expect(await recordsOn(phone)).toMatchObject([
      {
        containerId: phone.contacts.accounts.local,
        card: { note: 'Private', company: 'Acme' },
      },
    ]);
  });

  test('a linked work record neither gains values nor gives any', async () => {
    const { core, phone } = await testPhone({
      platform,
      contacts: [
        person('Ana Ruiz', {
          company: 'Acme',
          account: 'work',
          linkKey: 'ana',
        }),
        person('Ana Ruiz', { mobile, linkKey: 'ana' }),
        person('A Ruiz', { mobile, email }),
      ],
    });
    const inAccount = async role =>
      (await recordsOn(phone)).filter(
        ({ containerId }) => containerId === phone.contacts.accounts[role],
      );
    const atWork = await inAccount('work');
    const book = core.book.getState();
    await runBatch(
      core,
      await mergeBatch(core, [planMerge(book.contacts, book)!]),
    );
    expect(await inAccount('work')).toEqual(atWork);
    expect((await inAccount('cloud')).map(({ card }) => card)).toEqual([
      person('Ana Ruiz', { mobile, email }).card,
    ]);
  });

  test(
    'a failure or a kill at any write can be undone',
    () =>
      sweepFaults({
        platform,
        contacts: [
          fuller,
          starred,
          ...['Jon Smith', 'John Smith', 'John Smith'].map(name =>
            person(name, { mobile: '555 010 0123' }),
          ),
          ...['Tom Berg', 'Tom Berg'].map(name =>
            person(name, { mobile: '555 010 0777', account: 'sim' }),
          ),
        ],
        plan: planEverySet,
      }),
    60_000,
  );
});

test('cards that are all on the SIM need a look, and merge into the default account', async () => {
  const { core, phone } = await testPhone({
    platform: 'android',
    contacts: [
      person('Ana', { mobile, account: 'sim', star: 0 }),
      person('Ana Ruiz', { mobile, account: 'sim' }),
    ],
  });
  expect(await doubtsOn(core)).toEqual(['simOnly']);
  await mergeEverySet(core);
  expect(await recordsOn(phone)).toMatchObject([
    {
      name: 'Ana Ruiz',
      containerId: phone.contacts.accounts.cloud,
      favorite: { order: 0 },
    },
  ]);
});

const atTwoCompanies = [
  person('Ana Ruiz', { mobile, email, company: 'Acme' }),
  person('Ana Ruiz', { mobile, company: 'Initech' }),
  person('A Ruiz', { mobile }),
];

test('without notes, a card stays if only a note could keep one of its values', async () => {
  const { core, phone } = await testPhone({
    platform: 'ios',
    settings: { noteLossAccepted: true },
    contacts: atTwoCompanies,
  });
  await phone.contacts.setNotesAvailable(false);
  await readBook(core);
  await mergeAll(core);
  expect(core.book.getState().contacts.map(({ company }) => company)).toEqual([
    'Acme',
    'Initech',
  ]);
  expect(await doubtsOn(core)).toEqual(['needsNote']);
});

test('without notes, a merge that keeps a card counts truly under every fault', () =>
  sweepFaults({
    settings: { noteLossAccepted: true },
    contacts: atTwoCompanies,
    async plan(core, phone) {
      await phone.contacts.setNotesAvailable(false);
      await readBook(core);
      return planEverySet(core);
    },
  }));

test('a read-only record stays, is not copied, and is not offered again', async () => {
  const { core } = await testPhone({
    platform: 'android',
    contacts: [
      person('Ana Ruiz', { mobile, email, company: 'Acme' }),
      person('A Ruiz', { mobile, linkKey: 'a' }),
      person('A Ruiz', {
        mobile,
        nickname: 'Anita',
        account: 'readOnly',
        linkKey: 'a',
      }),
    ],
  });
  const [{ step, readOnly }] = await planClearMerges(await scanBook(core));
  expect(readOnly).toHaveLength(1);
  expect(step.deletes).toMatchObject([{ readOnly: false }]);
  await mergeAll(core);
  expect(contactNamed(core, 'Ana Ruiz').nickname).toBeUndefined();
  expect(contactNamed(core, 'A Ruiz').nickname).toBe('Anita');
  expect((await scanBook(core)).sets.phone).toEqual([]);
});
