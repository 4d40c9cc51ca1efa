import { phoneDigits } from '../../src/domain/contact/normalize';
import { generateBook } from './generateBook';

test('a seed gives one book, of exactly the size asked for', () => {
  const book = generateBook({ count: 301, seed: 1 });
  expect(book).toHaveLength(301);
  expect(generateBook({ count: 301, seed: 1 })).toEqual(book);
  expect(generateBook({ count: 301, seed: 2 })).not.toEqual(book);
});

test('the cards of one person share a number', () => {
  const book = generateBook({ count: 500, seed: 3 });
  const ending = ({ card }) => phoneDigits(card.phones[0].number).slice(-9);
  const pairs = book
    .map(each => [each, book.find(other => other.person === each.person)])
    .filter(([each, first]) => each !== first);
  expect(pairs.length).toBeGreaterThan(20);
  for (const [each, first] of pairs) expect(ending(each)).toBe(ending(first));
});

test('photos are distinct and of the size asked for', () => {
  const photos = generateBook({
    count: 50,
    seed: 4,
    photos: { count: 5, bytes: 1000 },
  }).flatMap(({ card }) => card.photo?.base64 ?? []);
  expect(new Set(photos).size).toBe(5);
  expect(Buffer.from(photos[0], 'base64')).toHaveLength(1000);
});
