import fc from 'fast-check';
import {
  finish,
  lookalikeCard,
  numbered,
} from '../../../test/support/matching';
import { card } from '../../../test/support/people';
import { scanContacts } from './scanContacts';

test('an item is in just the sections that its evidence explains', () => {
  fc.assert(
    fc.property(fc.array(lookalikeCard, { maxLength: 12 }), cards => {
      for (const { rules, evidence } of finish(
        scanContacts(numbered(cards), [], []),
      ).items) {
        expect(new Set(rules)).toEqual(
          new Set(evidence.map(({ rule }) => rule)),
        );
      }
    }),
  );
});

test('a namesake is similar to a person’s other spelling', () => {
  const mobile = '600111222';
  const cards = [
    card('John Smith', { mobile }),
    card('Jon Smith', { mobile }),
    card('John Smith', { mobile: '600333444' }),
  ];
  const [, namesakes] = finish(scanContacts(numbered(cards), [], [])).items;
  expect(namesakes.rules).toEqual(['name', 'similarName']);
  expect(namesakes.evidence.map(({ rule }) => rule)).toEqual(namesakes.rules);
});
