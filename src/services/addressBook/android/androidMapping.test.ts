import fc from 'fast-check';
import { createStandInAddressBook } from '../../../../dev/standins/addressBook';
import { createMemoryDisk } from '../../../../dev/standins/disk';
import { cardArbitrary } from '../../../../test/support/cardArbitrary';
import { CARD_FIELDS, makeCard } from '../../../domain/contact/card';
import { accountOf, toContainer } from './accounts';
import { MIME } from './types';

const primary = { is_primary: '1', is_super_primary: '1' };
const FOREIGN_ROWS = [
  { mimetype: 'vnd.android.cursor.item/group_membership', data1: '7' },
  { mimetype: 'vnd.example/ringtone', data1: 'bells' },
];
const ROWS = [
  ...FOREIGN_ROWS,
  { mimetype: MIME.name, data1: 'Ana Ruiz', data7: 'アナ' },
  { mimetype: MIME.phone, data1: '600111222', data2: '2', ...primary },
  { mimetype: MIME.phone, data1: '910000000', data2: '8' },
  { mimetype: MIME.address, data1: 'Calle Mayor 1, Madrid', data2: '1' },
  { mimetype: MIME.nickname },
  { mimetype: MIME.nickname, data1: 'Anita' },
  { mimetype: MIME.nickname, data1: 'Nita' },
  { mimetype: MIME.note, data1: 'Likes tea' },
  { mimetype: MIME.note, data1: 'Has a cat' },
  { mimetype: MIME.organization, data1: 'Acme', data9: 'Room 4' },
  { mimetype: MIME.organization, data1: 'Choir', data4: 'Alto' },
  { mimetype: MIME.event, data1: '03/04/1990', data2: '3' },
  { mimetype: MIME.event, data1: '1990-04-03T00:00:00.000Z', data2: '3' },
  { mimetype: MIME.event, data1: 'Easter 2010', data2: '1' },
  { mimetype: MIME.sip, data1: 'ana@sip.example' },
  { mimetype: MIME.googleCustomField, data1: 'Shoe size', data2: '38' },
];

let book, controls, port;
beforeEach(async () => {
  const disk = createMemoryDisk();
  ({
    addressBook: book,
    controls,
    port,
  } = await createStandInAddressBook({ disk, platform: 'android' }));
});

/** A raw contact as sync adapters and other apps leave it. */
async function untidyRecord() {
  const [id] = await port.apply([
    { action: 'insert', table: 'raw_contacts' },
    ...ROWS.map(values => ({
      action: 'insert',
      table: 'data',
      rawContactIndex: 0,
      values,
    })),
  ]);
  const [record] = await book.readRecords([id]);
  async function change(fields) {
    const apply = jest.spyOn(port, 'apply');
    await book.apply([
      { type: 'update', record, card: { ...record.card, ...fields } },
    ]);
    const [{ card }] = await book.readRecords([id]);
    const [{ rows }] = await port.readRecords([id]);
    const sent = apply.mock.lastCall[0]
      .slice(1)
      .map(({ action, values }) => [action, values]);
    return { card, rows, sent };
  }
  return { card: record.card, change };
}

test('what no field can hold reads as part of the note', async () => {
  expect((await untidyRecord()).card).toEqual(
    makeCard({
      givenName: 'Ana Ruiz',
      phoneticGivenName: 'アナ',
      nickname: 'Anita',
      company: 'Acme',
      birthday: { year: 1990, month: 4, day: 3 },
      phones: [
        { label: 'mobile', number: '600111222' },
        { label: 'Callback', number: '910000000' },
      ],
      addresses: [{ label: 'home', street: 'Calle Mayor 1, Madrid' }],
      note: [
        'Likes tea',
        'Nickname: Nita',
        'Has a cat',
        'Office: Room 4',
        'Company: Choir',
        'Job title: Alto',
        'Birthday: 03/04/1990',
        'Date (anniversary): Easter 2010',
        'SIP: ana@sip.example',
        'Shoe size: 38',
      ].join('\n'),
    }),
  );
});

test.each([
  ['nothing', () => ({}), []],
  [
    'the job title',
    () => ({ jobTitle: 'Chef' }),
    [['update', { data4: 'Chef' }]],
  ],
  [
    'a number',
    ({ phones }) => ({
      phones: [{ ...phones[0], number: '600999888' }, phones[1]],
    }),
    [['update', { data1: '600999888' }]],
  ],
  [
    'the list of numbers',
    ({ phones }) => ({ phones: [phones[1]] }),
    [['delete', undefined]],
  ],
  [
    'the note’s own text',
    ({ note }) => ({ note: note.replace('tea', 'coffee') }),
    [['update', { data1: 'Likes coffee' }]],
  ],
  [
    'a line that stands for a column',
    ({ note }) => ({ note: note.replace('\nOffice: Room 4', '') }),
    [['update', { data9: null }]],
  ],
])('changing %s touches no more than that', async (_, edit, sent) => {
  const { card, change } = await untidyRecord();
  expect((await change(edit(card))).sent).toEqual(sent);
});

test('a number that moves down the list stays the primary one', async () => {
  const { card, change } = await untidyRecord();
  const { rows } = await change({ phones: [...card.phones].reverse() });
  expect(rows.filter(row => row.is_primary)).toMatchObject([
    { data1: '600111222', ...primary },
  ]);
});

test('any update of an untidy record reads back as its fit and spares foreign rows', () =>
  fc.assert(
    fc.asyncProperty(
      cardArbitrary,
      fc.subarray(CARD_FIELDS.filter(field => field !== 'photo')),
      fc.gen(),
      async (other, taken, pick) => {
        const before = await untidyRecord();
        const fields = {
          note:
            pick(fc.subarray, before.card.note.split('\n')).join('\n') ||
            undefined,
          ...Object.fromEntries(taken.map(field => [field, other[field]])),
        };
        const { card, rows } = await before.change(fields);
        expect(card).toEqual(book.fit({ ...before.card, ...fields }));
        expect(rows.slice(0, 2)).toMatchObject(FOREIGN_ROWS);
      },
    ),
  ));

describe('a write too large for one transaction', () => {
  const creating = (count, photoLength = 0) =>
    Array.from({ length: count }, (_, index) => ({
      type: 'create',
      containerId: controls.accounts.cloud,
      card: makeCard({
        givenName: String(index),
        photo: photoLength
          ? { kind: 'inline', base64: 'A'.repeat(photoLength) }
          : undefined,
      }),
    }));

  test.each([
    ['many rows', 600, 0],
    ['many photos', 30, 68_000],
    ['huge photos', 2, 4_000_000],
  ])('is divided: %s', async (_, count, photoLength) => {
    const operations = creating(count, photoLength);
    const records = await book.readRecords(await book.apply(operations));
    const summary = ({ card }) => [card.givenName, Boolean(card.photo)];
    expect(records.map(summary)).toEqual(operations.map(summary));
    expect(controls.counters.writes).toBeGreaterThan(1);
  });

  test.each([1, 2, 3])(
    'leaves nothing behind when part %i fails',
    async part => {
      const [recordId] = await controls.add([
        { card: makeCard({ givenName: 'Ana' }) },
      ]);
      controls.failWrite(part);
      await expect(
        book.apply([{ type: 'delete', recordId }, ...creating(600)]),
      ).rejects.toMatchObject({ code: 'writeFailed' });
      expect(await port.listRecordIds()).toEqual([recordId]);
    },
  );
});

test.each([
  [undefined, undefined, { type: 'local', name: '', readOnly: false }],
  [
    'vnd.sec.contact.phone',
    undefined,
    { type: 'local', name: '', isSim: false },
  ],
  ['vnd.sec.contact.sim2', undefined, { type: 'local', isSim: true }],
  ['com.google', true, { type: 'cloud', name: 'a/b', readOnly: false }],
  ['com.google.android.gm.exchange', true, { type: 'exchange' }],
  ['org.telegram.messenger', true, { readOnly: true }],
  ['org.example.directory', false, { readOnly: true }],
])('the account type %s', (type, supportsUploading, expected) => {
  const name = type && 'a/b';
  const container = toContainer({
    type,
    name,
    supportsUploading,
    isSim: false,
  });
  expect(container).toMatchObject(expected);
  expect(accountOf(container.id)).toEqual({ type, name });
});

test('where the phone names no default account, it is the first that syncs', async () => {
  const accounts = (await port.listContainers()).map(each => ({
    ...each,
    isDefault: false,
  }));
  jest.spyOn(port, 'listContainers').mockResolvedValue(accounts);
  expect(
    (await book.listContainers()).filter(each => each.isDefault),
  ).toMatchObject([{ id: controls.accounts.cloud }]);
});

// The provider deletes that row with the star, and a delete that meets no row fails the batch.
test('a star is taken off only after the row of the Starred group', async () => {
  const card = makeCard({ givenName: 'Ana' });
  const containerId = controls.accounts.cloud;
  const starred = { systemStarred: true, systemGroups: ['2'] };
  const [record] = await book.readRecords(
    await book.apply([{ type: 'create', containerId, card, ...starred }]),
  );
  const apply = jest.spyOn(port, 'apply');
  await book.apply([
    { type: 'update', record, card, systemStarred: false, systemGroups: [] },
  ]);
  expect(apply.mock.lastCall[0].slice(1)).toMatchObject([
    { action: 'delete', table: 'data' },
    { values: { starred: '0' } },
  ]);
});
