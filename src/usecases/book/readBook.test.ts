import { card, person } from '../../../test/support/people';
import { contactNamed, testPhone } from '../../../test/support/testPhone';
import { readBook } from './readBook';

test('a read makes new objects only for what has changed', async () => {
  const { core, phone, recordIds } = await testPhone({
    contacts: [person('Ada Lee'), person('Ben Moss')],
  });
  const before = core.book.getState();
  const ada = contactNamed(core, 'Ada Lee');

  const unchanged = await readBook(core);
  expect(unchanged.contacts).toBe(before.contacts);
  expect(unchanged.containers).toBe(before.containers);
  expect(unchanged.reads).toBe(before.reads + 1);

  await phone.contacts.edit(recordIds[1], () => card('Ben Park'));
  await readBook(core);
  expect(contactNamed(core, 'Ada Lee')).toBe(ada);
  expect(contactNamed(core, 'Ben Park')).toBeDefined();

  await phone.contacts.remove([recordIds[1]]);
  expect((await readBook(core)).contacts).toEqual([ada]);
});
