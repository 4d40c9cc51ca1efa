import { createStandInAddressBook } from '../../../dev/standins/addressBook';
import { createMemoryDisk } from '../../../dev/standins/disk';
import {
  everyFieldCard,
  TINY_JPEG,
} from '../../../test/support/everyFieldCard';
import { makeCard } from '../../domain/contact/card';
import { contactsOf } from '../../domain/contact/linkRecords';

const ana = makeCard({ givenName: 'Ana' });
const people = count =>
  Array.from({ length: count }, (_, index) => ({
    card: makeCard({ givenName: `Person ${index}` }),
  }));
const writeFailed = { code: 'writeFailed' };

describe.each(['ios', 'android'])('on %s', platform => {
  let book, controls, disk;
  const start = async () => {
    ({ addressBook: book, controls } = await createStandInAddressBook({
      platform,
      disk,
    }));
  };
  beforeEach(() => {
    disk = createMemoryDisk();
    return start();
  });

  async function readAll(afterFirstPage = async () => {}) {
    const records = [];
    await book.readAll(async page => {
      if (records.push(...page) === page.length) await afterFirstPage();
    });
    return records;
  }
  const allIds = async () => (await readAll()).map(record => record.id);
  const creating = (card, role = 'cloud') => ({
    type: 'create',
    containerId: controls.accounts[role] ?? role,
    card,
  });

  test('pages give every record once, in order, and read no photo', async () => {
    const ids = await controls.add([{ card: everyFieldCard }, ...people(450)]);
    expect(await allIds()).toEqual(ids);
    expect(controls.counters).toEqual({
      pagesRead: 3,
      recordsRead: 451,
      photosRead: 0,
      writes: 0,
    });
  });

  test('a short read is refused, and the next read is whole', async () => {
    const ids = await controls.add(people(3));
    controls.cutNextRead();
    await expect(readAll()).rejects.toMatchObject({ code: 'shortRead' });
    expect(await allIds()).toEqual(ids);
  });

  test('a deletion during a read is no short read, but a resync is', async () => {
    const ids = await controls.add(people(250));
    expect(await readAll(() => controls.remove([ids[249]]))).toHaveLength(249);
    await expect(readAll(controls.changeIds)).rejects.toMatchObject({
      code: 'shortRead',
    });
  });

  test('a record comes with those linked to it, as one contact', async () => {
    const [first, , second] = await controls.add([
      { card: ana, linkKey: 'ana' },
      { card: ana },
      { card: ana, linkKey: 'ana', account: 'work' },
    ]);
    const linked = await book.readRecords([second, 'gone']);
    expect(linked.map(record => record.id)).toEqual([first, second]);
    expect(contactsOf(linked)).toHaveLength(1);

    await book.apply([{ type: 'delete', recordId: first }]);
    expect(await book.readRecords([first, second])).toMatchObject([
      { id: second },
    ]);
  });

  test('one bad operation keeps the others from being applied', async () => {
    const ids = await controls.add(people(1));
    await expect(
      book.apply([
        creating(ana),
        { type: 'delete', recordId: ids[0] },
        { type: 'delete', recordId: '999' },
      ]),
    ).rejects.toMatchObject(writeFailed);
    expect(await allIds()).toEqual(ids);
  });

  test('a read-only or unknown account takes no write', async () => {
    await controls.add([{ card: ana, account: 'readOnly' }]);
    const [record] = await readAll();
    expect(record.readOnly).toBe(platform === 'android');
    for (const operation of [
      creating(ana, 'readOnly'),
      creating(ana, 'com.example/gone'),
      { type: 'update', record, card: { ...ana, nickname: 'Annie' } },
      { type: 'delete', recordId: record.id },
    ]) {
      await expect(book.apply([operation])).rejects.toMatchObject(writeFailed);
    }
    expect(await readAll()).toEqual([{ ...record, readOnly: true }]);
  });

  test('a card whose stored photo is gone is not written without it', async () => {
    const ids = await controls.add([{ card: everyFieldCard }]);
    const [{ card }] = await readAll();
    await controls.remove(ids);
    await expect(book.apply([creating(card)])).rejects.toMatchObject(
      writeFailed,
    );
  });

  test('an account that drops a field shows it on reading back', async () => {
    controls.dropFields('work', ['relations', 'photo']);
    const [{ card }] = await book.readRecords(
      await book.apply([creating(everyFieldCard, 'work')]),
    );
    expect(card).toEqual({
      ...book.fit(everyFieldCard),
      relations: [],
      photo: undefined,
    });
  });

  test('changes from both sides are announced until the listener stops', async () => {
    const listener = jest.fn();
    const stop = book.onChange(listener);
    const [id] = await book.apply([creating(ana)]);
    await controls.edit(id, card => ({ ...card, note: 'Hello' }));
    stop();
    await controls.clear();
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a refusal is told from a question not yet asked, and blocks reading', async () => {
    await controls.setAccess('undetermined');
    await controls.setPromptAnswer('denied');
    expect(await book.getAccess()).toBe('undetermined');
    expect(await book.requestAccess()).toBe('denied');
    await expect(readAll()).rejects.toThrow('no access');
  });

  test('records and photos outlive new ids and a restart', async () => {
    const [oldId] = await controls.add([
      { card: everyFieldCard },
      ...people(300),
    ]);
    await controls.changeIds();
    const before = await readAll();
    await start();
    expect(await readAll()).toEqual(before);
    expect(await book.readRecords([oldId])).toEqual([]);
    expect(await book.readPhoto(before[0].id)).toBe(TINY_JPEG);
  });
});
