import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { finish } from '../../../test/support/matching';
import { pairsOf } from './collections';
import { matchCrowdedNames } from './crowdedNames';
import { findSimilarNames } from './similarNames';

function pairsFound(find) {
  const pairs = new Set();
  finish(
    find((name, others) => {
      for (const other of others)
        pairs.add(`${Math.min(name, other)}-${Math.max(name, other)}`);
    }),
  );
  return [...pairs].sort();
}

const allPairs = names =>
  pairsOf(names.map((_, at) => at))
    .filter(
      ([a, b]) =>
        Math.min(names[a].length, names[b].length) >= 4 &&
        distance(names[a], names[b]) <= 2,
    )
    .map(pair => pair.join('-'))
    .sort();

const namesOf = (letters, minLength, maxLength, count) =>
  fc.uniqueArray(
    fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength }),
    { minLength: count, maxLength: count },
  );

test.each([
  ['names of any length', namesOf('abc', 2, 10, 40), 100],
  ['short names that crowd the index', namesOf('김민수 석', 4, 6, 400), 5],
])('finds just the similar pairs among %s', (_, lists, numRuns) => {
  fc.assert(
    fc.property(lists, names => {
      expect(pairsFound(on => findSimilarNames(names, on))).toEqual(
        allPairs(names),
      );
    }),
    { numRuns },
  );
});

test('patterns alone find just the similar pairs', () => {
  fc.assert(
    fc.property(namesOf('abc', 4, 8, 40), names => {
      names.sort((a, b) => a.length - b.length);
      expect(
        pairsFound(on => matchCrowdedNames(names, [...names.keys()], on)),
      ).toEqual(allPairs(names));
    }),
  );
});

test('a letter beyond the basic plane counts once', () => {
  const names = ['𠮷 田', '𠮷 山', 'mama', 'mama😀🎉'];
  expect(pairsFound(on => findSimilarNames(names, on))).toEqual(['2-3']);
});

test('names that are all similar are reported in groups, not pair by pair', () => {
  const names = Array.from(
    { length: 3000 },
    (_, i) => `${String.fromCharCode(0xac00 + i)}수 김`,
  );
  let reports = 0;
  finish(findSimilarNames(names, () => reports++));
  expect(reports).toBeGreaterThanOrEqual(names.length - 1);
  expect(reports).toBeLessThan(names.length * 10);
});
