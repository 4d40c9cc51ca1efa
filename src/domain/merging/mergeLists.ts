import type { ListField } from '../contact/card';
import { isStandardLabel } from '../contact/labels';
import type { Card } from '../contact/types';
import { fullness, holds, isSameText, lineKey, type ListValue } from './values';

interface Entry {
  value: ListValue;
  /** The position of its card. */
  source: number;
}

const [NO_LABEL, VAGUE_LABEL, STANDARD_LABEL, OWN_LABEL] = [0, 1, 2, 3];

const labelOf = ({ value }: Entry) => ('label' in value ? value.label : '');

function labelRank(entry: Entry) {
  const label = labelOf(entry);
  if (label === '') return NO_LABEL;
  if (label === 'other') return VAGUE_LABEL;
  return isStandardLabel(label) ? STANDARD_LABEL : OWN_LABEL;
}

const labelsClash = (a: Entry, b: Entry, fromRank: number) =>
  Math.min(labelRank(a), labelRank(b)) >= fromRank &&
  !isSameText(labelOf(a), labelOf(b));

/** Spellings of one value, the fullest first, in the order that the values first appear. */
function groupSpellings(field: ListField, entries: readonly Entry[]) {
  // A number is one line whatever it is called; a sister who is also the manager is two facts.
  const labelMatters = field !== 'phones' && field !== 'emails';
  const groupsByKey = new Map<string, Entry[][]>();
  const groupOf = new Map<Entry, Entry[]>();
  const fullestFirst = [...entries].sort(
    (a, b) => fullness(b.value) - fullness(a.value),
  );
  for (const entry of fullestFirst) {
    const clashes = (other: Entry) =>
      labelMatters && labelsClash(entry, other, STANDARD_LABEL);
    const key = lineKey(entry.value);
    const groups = groupsByKey.get(key) ?? [];
    groupsByKey.set(key, groups);
    const group =
      groups.find(
        all => holds(all[0].value, entry.value) && !all.some(clashes),
      ) ?? [];
    if (group.push(entry) === 1) groups.push(group);
    groupOf.set(entry, group);
  }
  return new Set(entries.map(entry => groupOf.get(entry) ?? []));
}

/** Each value once, in its fullest spelling and under its best label. */
export function mergeList(field: ListField, cards: readonly Card[]) {
  const entries = cards.flatMap((card, source) =>
    card[field].map((value): Entry => ({ value, source })),
  );
  const kept: Entry[] = [];
  /** Entries whose label the user typed, and which lost it to another such label. */
  const outlabelled: Entry[] = [];
  if (entries.length < 2) return { kept: entries, outlabelled };

  for (const spellings of groupSpellings(field, entries)) {
    const [{ value, source }] = spellings;
    const [best, ...rest] = spellings.sort(
      (a, b) => labelRank(b) - labelRank(a) || a.source - b.source,
    );
    kept.push({
      value: 'label' in value ? { ...value, label: labelOf(best) } : value,
      source,
    });
    outlabelled.push(...rest.filter(one => labelsClash(best, one, OWN_LABEL)));
  }
  return { kept, outlabelled };
}
