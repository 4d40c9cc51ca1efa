import { distance } from 'fastest-levenshtein';
import { areWithinTwoEdits } from './edits';

const wordsUpTo = length =>
  length === 0
    ? ['']
    : ['', ...wordsUpTo(length - 1).flatMap(w => [w + 'a', w + 'b', w + 'c'])];

test('agrees with the edit distance on every two short words', () => {
  const words = wordsUpTo(6);
  const wrong = words.flatMap(a =>
    words
      .filter(b => areWithinTwoEdits(a, b) !== distance(a, b) <= 2)
      .map(b => [a, b]),
  );
  expect(wrong).toEqual([]);
});
