import fc from 'fast-check';
import { backupText } from '../../../dev/book/commands/backup';
import { prepareRestore, restoreFile } from '../../../dev/restoreFile';
import { cardArbitrary } from '../../../test/support/cardArbitrary';
import { everyFieldCard } from '../../../test/support/everyFieldCard';
import { person } from '../../../test/support/people';
import { readVCards } from '../../../test/support/readVCards';
import { backupOf, pickedFile } from '../../../test/support/restoring';
import { testPhone } from '../../../test/support/testPhone';
import { CARD_FIELDS } from '../../domain/contact/card';
import { valueKey } from '../../domain/contact/fingerprint';
import { personName } from '../../domain/contact/names';
import { noteLine } from '../../domain/contact/noteLines';

const entriesIn = text => readVCards(new TextEncoder().encode(text)).entries;

/** The values that are neither in their field, label and all, nor in the note. */
function lostValues(before, after) {
  const valuesOf = (card, field) => [card[field] ?? []].flat();
  const isKept = (field, value) =>
    valuesOf(after, field).map(valueKey).includes(valueKey(value)) ||
    (field !== 'photo' && after.note?.includes(noteLine(field, value))) ||
    // On Android a card without a name stands for its company.
    (field === 'isCompany' && !personName(after));
  return CARD_FIELDS.flatMap(field =>
    valuesOf(before, field)
      .filter(value => !isKept(field, value))
      .map(value => ({ field, value })),
  );
}

const marksArbitrary = fc.record({
  favorite: fc.option(fc.record({ order: fc.nat(50) }), { nil: undefined }),
  groups: fc.subarray([{ name: 'Team' }, { name: 'Tea, then; 家族' }]),
});
const sortedMarks = ({ marks }) => [
  marks?.favorite,
  marks?.groups.map(group => group.name).sort(),
];

test.each([
  ['ios', 'android'],
  ['android', 'ios'],
])('a backup from %s loses nothing on an empty %s phone', (from, platform) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ card: cardArbitrary, marks: marksArbitrary }), {
        maxLength: 5,
      }),
      async contacts => {
        const text = await backupOf(contacts, from);
        const { core } = await testPhone({ platform });
        const file = await pickedFile(core, text);
        const { result } = await restoreFile(core, { file });
        expect(result).toMatchObject({ state: 'finished', exceptions: [] });

        const before = entriesIn(text);
        const after = entriesIn(await backupText(core));
        expect(after).toHaveLength(contacts.length);
        expect(after.map(sortedMarks)).toEqual(before.map(sortedMarks));
        expect(
          before.flatMap(({ card }, at) => lostValues(card, after[at].card)),
        ).toEqual([]);
        const again = await prepareRestore(core, { file, replace: true });
        expect(again.plan.steps).toEqual([]);
      },
    ),
    {
      numRuns: 40,
      examples: [[[{ card: everyFieldCard, marks: { groups: [] } }]]],
    },
  ),
);

const lookalikes = fc.array(
  fc
    .tuple(
      fc.constantFrom(
        'Mark Roman',
        'Mary Roman',
        'M Roman',
        'Mark',
        'Marc Roman',
        '',
      ),
      fc.record(
        {
          mobile: fc.constantFrom('600111222', '+34 600 111 222', '600333444'),
          email: fc.constantFrom('m@example.org', 'home@example.org'),
          nameSuffix: fc.constantFrom('Jr.', 'Sr.'),
          account: fc.constantFrom('work', 'sim'),
        },
        { requiredKeys: [] },
      ),
    )
    .map(([name, fields]) => person(name, fields)),
  { maxLength: 5 },
);

test('restoring a file twice adds nothing the second time', () =>
  fc.assert(
    fc.asyncProperty(lookalikes, lookalikes, async (saved, contacts) => {
      const { core } = await testPhone({ platform: 'android', contacts });
      const file = await pickedFile(core, await backupOf(saved));
      await restoreFile(core, { file });
      const { preview } = await prepareRestore(core, { file });
      expect([...preview.missing, ...preview.doubtful]).toEqual([]);
    }),
    { numRuns: 200 },
  ));
