import fc from 'fast-check';
import {
  finish,
  lookalikeCard,
  numbered,
} from '../../../test/support/matching';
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
