import type { ListField, TextField } from '../../contact/card';
import type { Label } from '../../contact/labels';
import type { Marks } from '../../contact/marks';
import type { Card } from '../../contact/types';
import { labelFromText } from '../labels';
import type { CardAccount, Notice } from '../types';
import { textOf, type Property } from './property';

/** A card while its properties are being read. */
export interface Draft {
  card: Card;
  position: number;
  notices: Notice[];
  marks: Marks | undefined;
  accounts: CardAccount[] | undefined;
  /** Properties that describe another of their group, by `GROUP.NAME`. */
  companions: Map<string, Property> | undefined;
  /** An N has been read. */
  hasName: boolean;
  /** An FN or LABEL may say more than the fields do. */
  hasFormatted: boolean;
}

export type PropertyReader = (draft: Draft, property: Property) => void;
export type PropertyReaders = Record<string, PropertyReader>;

export function add<Field extends ListField>(
  { card }: Draft,
  field: Field,
  item: Card[Field][number],
) {
  const lists = card as unknown as Record<Field, unknown[]>;
  const list = lists[field];
  // An empty list is shared between cards.
  if (list.length === 0) lists[field] = [item];
  else list.push(item);
}

export const notify = (draft: Draft, kind: Notice['kind'], about: Property) =>
  void draft.notices.push({ kind, property: about.head.name });

export const companionOf = (draft: Draft, { head }: Property, name: string) =>
  head.group ? draft.companions?.get(`${head.group}.${name}`) : undefined;

/** The label in the X-ABLabel of the property's group, if there is one. */
export function groupLabel(draft: Draft, property: Property) {
  const label = companionOf(draft, property, 'X-ABLABEL');
  if (!label) return undefined;
  const text = textOf(label);
  return label.head.exactValue === undefined ? labelFromText(text) : text;
}

export const labelOf = (draft: Draft, property: Property): Label =>
  (property.head.group && groupLabel(draft, property)) || property.head.label;

export function keepAsExtra(
  draft: Draft,
  property: Property,
  text = textOf(property),
) {
  const label = groupLabel(draft, property);
  const value = label ? `${label}: ${text}` : text;
  add(draft, 'extras', { name: property.head.name, value });
}

const joined = (parts: string[]) => parts.filter(Boolean).join(', ');

/** Parts beyond the last field go into that field. */
export function withSurplusInLast(parts: string[], fieldCount: number) {
  if (parts.length > fieldCount)
    parts.push(joined(parts.splice(fieldCount - 1)));
  return parts;
}

/** Fills fields that belong together. If they hold other text, this becomes an extra. */
export function fill(
  draft: Draft,
  property: Property,
  fields: readonly TextField[],
  parts: string[],
) {
  const { card } = draft;
  const count = withSurplusInLast(parts, fields.length).length;
  for (let i = 0; i < count; i++) {
    const part = parts[i];
    if (part && (card[fields[i]] ?? part) !== part) {
      return keepAsExtra(draft, property, joined(parts));
    }
  }
  for (let i = 0; i < count; i++) {
    if (parts[i]) card[fields[i]] = parts[i];
  }
}
