import fc from 'fast-check';
import { card } from '../../../test/support/people';
import { planGroupMessage } from './groupMessage';
import { targetFor } from './targets';

const plan = (members, channel) =>
  planGroupMessage(
    members,
    channel,
    member => targetFor(member, channel)?.value,
  );

test('a shared line is used once, by its fullest spelling, and other countries stay apart', () => {
  const members = [
    card('Ada', { mobile: '600 111 222' }),
    card('Ben', { mobile: '+34 600 111 222' }),
    card('Cy', { mobile: '+33 600 111 222' }),
    card('Di', { phones: [{ label: 'workFax', number: '910555010' }] }),
  ];
  const { parts, skipped } = plan(members, 'text');
  expect(parts.flat().map(({ address }) => address)).toEqual([
    '+34600111222',
    '+33600111222',
  ]);
  expect(skipped).toEqual([
    { member: members[0], sharesWith: members[1] },
    { member: members[3] },
  ]);
});

test('everyone is reached once or skipped, in full parts of at most 100', () => {
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.nat(400)), { maxLength: 350, size: 'max' }),
      numbers => {
        const members = numbers.map((n, at) =>
          card(
            'A',
            n === null
              ? {}
              : { email: `${at % 2 ? 'U' : 'u'}${n}@mail.example` },
          ),
        );
        const { parts, skipped } = plan(members, 'email');
        const distinct = new Set(numbers.filter(n => n !== null)).size;
        expect(parts.flat()).toHaveLength(distinct);
        expect(skipped).toHaveLength(members.length - distinct);
        expect(parts).toHaveLength(Math.ceil(distinct / 100));
        expect(parts.every(part => part.length <= 100)).toBe(true);
      },
    ),
    { numRuns: 30 },
  );
});
