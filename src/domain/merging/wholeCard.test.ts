import { numbered } from '../../../test/support/matching';
import { card } from '../../../test/support/people';
import { linkRecords } from '../contact/linkRecords';
import { wholeCard } from './wholeCard';

const ana = card('Ana Ruiz', { mobile: '600111222', company: 'Acme' });

test('a lone record gives its own card', () => {
  expect(wholeCard(numbered([ana])[0])).toBe(ana);
});

test('linked records give one card with what the contact does not show', () => {
  const other = card('Anita', { mobile: '+34600111222', company: 'Initech' });
  const contact = linkRecords(
    numbered([ana, other]).flatMap(one => one.records),
  );
  expect(wholeCard(contact)).toEqual({
    ...ana,
    phones: other.phones,
    note: 'Other name: Anita\nCompany: Initech',
  });
});
