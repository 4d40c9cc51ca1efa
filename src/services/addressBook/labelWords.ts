import { STANDARD_LABELS, type Label } from '../../domain/contact/labels';

export const inverted = <Key, Value>(map: ReadonlyMap<Key, Value>) =>
  new Map(Array.from(map, ([key, value]) => [value, key]));

const WORDS = new Map<Label, string>([
  ...STANDARD_LABELS.map(
    label => [label, label.replace(/[A-Z]/g, ' $&').toLowerCase()] as const,
  ),
  ['iphone', 'iPhone'],
  ['icloud', 'iCloud'],
  ['appleWatch', 'Apple Watch'],
]);
const LABELS = inverted(WORDS);

/** A label that a phone has no code for is stored as text, which other apps show. */
export const labelToWords = (label: Label) => WORDS.get(label) ?? label;

export const labelFromWords = (words: string): Label =>
  LABELS.get(words) ?? words;
