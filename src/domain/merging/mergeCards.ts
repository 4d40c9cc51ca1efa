import {
  LIST_FIELDS,
  makeCard,
  NAME_FIELDS,
  TEXT_FIELDS,
  type CardField,
} from '../contact/card';
import { photoKey } from '../contact/fingerprint';
import { personName } from '../contact/names';
import type { Captions } from '../contact/noteCaptions';
import { noteLine, withNoteLines, type NoteValues } from '../contact/noteLines';
import type { Card } from '../contact/types';
import { mergeList } from './mergeLists';
import { holdsName, nameSources } from './mergeNames';
import { holds, isSameText } from './values';

/** A value that lost its field to another card's, or another card's own note. */
interface NotedValue {
  source: number;
  field: keyof NoteValues;
  line: string;
}

/** Cards go by position: the primary is 0, and the others follow from 1. */
export interface Merge {
  card: Card;
  /** The card that each value came from: one a field, or one for each entry of a list. */
  sources: Partial<Record<CardField, number[]>>;
  /** What the primary's note gained. */
  noted: NotedValue[];
  /** Cards with something that only the note keeps. Where it cannot be written, they stay. */
  keptOnlyInNote: number[];
  /** Cards with a photo other than the one kept: a contact has room for one. */
  otherPhotos: number[];
}

const OTHER_TEXT_FIELDS = TEXT_FIELDS.filter(
  field => field !== 'note' && !NAME_FIELDS.some(name => name === field),
);

function createDraft(cards: readonly Card[], captions?: Captions) {
  const card = makeCard();
  const sources: Merge['sources'] = {};
  const losers: NotedValue[] = [];
  return {
    cards,
    card,
    sources,
    losers,
    /** Takes a field from a card, by default from the first that has it. */
    take(field: CardField, source = cards.findIndex(one => one[field])) {
      if (source < 0) return;
      Object.assign(card, { [field]: cards[source][field] });
      sources[field] = [source];
    },
    lose<Field extends keyof NoteValues>(
      source: number,
      field: Field,
      value: NoteValues[Field],
    ) {
      losers.push({ source, field, line: noteLine(field, value, captions) });
    },
  };
}

type Draft = ReturnType<typeof createDraft>;

function mergeName({ cards, card, take, lose }: Draft) {
  nameSources(cards).forEach((source, field) => take(field, source));
  // A company's card shows under the company, which would hide a person's name.
  if (cards[0].isCompany || !personName(card)) take('isCompany');
  cards.forEach((other, source) => {
    if (!holdsName(card, other)) lose(source, 'name', personName(other));
    if (other.isCompany && !card.isCompany) lose(source, 'isCompany', true);
  });
}

function mergeTexts({ cards, card, take, lose }: Draft) {
  for (const field of OTHER_TEXT_FIELDS) {
    cards.forEach(({ [field]: text }, source) => {
      if (!text) return;
      const kept = card[field];
      if (!kept) take(field, source);
      else if (!isSameText(kept, text)) lose(source, field, text);
    });
  }
}

function mergeBirthdays({ cards, card, take, lose }: Draft) {
  for (const field of ['birthday', 'calendarBirthday'] as const) {
    cards.forEach(({ [field]: date }, source) => {
      const kept = card[field];
      if (!date || (kept && holds(kept, date))) return;
      if (!kept || holds(date, kept)) take(field, source);
      else lose(source, field, date);
    });
  }
}

function mergeLists({ cards, card, sources, lose }: Draft) {
  for (const field of LIST_FIELDS) {
    const { kept, outlabelled } = mergeList(field, cards);
    if (kept.length === 0) continue;
    Object.assign(card, { [field]: kept.map(entry => entry.value) });
    sources[field] = kept.map(entry => entry.source);
    outlabelled.forEach(({ source, value }) => lose(source, field, value));
  }
}

/** One card with every value of these. What has no field left goes into the note. */
export function mergeCards(
  primary: Card,
  others: readonly Card[],
  captions?: Captions,
): Merge {
  const draft = createDraft([primary, ...others], captions);
  const { cards, card, sources, losers, take, lose } = draft;
  cards.forEach(({ note }, source) => note && lose(source, 'note', note));
  take('note');
  take('photo');
  mergeName(draft);
  mergeTexts(draft);
  mergeBirthdays(draft);
  mergeLists(draft);

  const noted = losers.filter(
    ({ line }) => withNoteLines(primary, [line]) !== primary,
  );
  const lines = noted.map(({ line }) => line);
  return {
    card: withNoteLines(card, lines),
    sources,
    noted,
    keptOnlyInNote: [...new Set(noted.map(({ source }) => source))].sort(
      (a, b) => a - b,
    ),
    otherPhotos: cards.flatMap(({ photo }, source) =>
      photo && photoKey(photo) !== photoKey(card.photo) ? source : [],
    ),
  };
}
