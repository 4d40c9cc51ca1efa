import {
  STANDARD_LABELS,
  type Label,
  type StandardLabel,
} from '../contact/labels';
import { APPLE_CODES } from './labelCodes';

const SPELLED_OUT: Partial<Record<StandardLabel, string>> = {
  iphone: 'iPhone',
  appleWatch: 'Apple Watch',
  icloud: 'iCloud',
  workMobile: 'work mobile',
  workPager: 'work pager',
};

const BY_SPELLING = new Map<string, StandardLabel>([
  ...STANDARD_LABELS.map(label => [label.toLowerCase(), label] as const),
  ['cell', 'mobile'],
  ['assistantphone', 'assistant'],
]);

/** The first row whose types are all present gives the label. */
const BY_TYPES: [types: string[], label: StandardLabel][] = [
  [['iphone'], 'iphone'],
  [['applewatch'], 'appleWatch'],
  [['fax', 'home'], 'homeFax'],
  [['fax', 'work'], 'workFax'],
  [['fax'], 'otherFax'],
  [['pager', 'work'], 'workPager'],
  [['pager'], 'pager'],
  [['cell', 'work'], 'workMobile'],
  [['cell'], 'mobile'],
  [['home'], 'home'],
  [['work'], 'work'],
  [['personal'], 'home'],
  [['business'], 'work'],
];

/** Types that say how a value is delivered, not whose it is. */
const NO_LABEL =
  /^(pref|voice|msg|text|internet|x400|dom|intl|postal|parcel)$/i;

const standardLabel = (text: string) =>
  BY_SPELLING.get(text.toLowerCase()) ??
  BY_SPELLING.get(text.toLowerCase().replace(/[\s_-]/g, ''));

export function labelText(label: StandardLabel): string {
  const code = APPLE_CODES[label];
  return code ? `_$!<${code}>!$_` : (SPELLED_OUT[label] ?? label);
}

/** The label that the text of an X-ABLabel stands for. */
export function labelFromText(text: string): Label {
  const isCode = text.startsWith('_$!<') && text.endsWith('>!$_');
  const name = isCode ? text.slice(4, -4) : text;
  return standardLabel(name) ?? name;
}

export function labelFromTypes(types: readonly string[]): Label {
  const present = types.map(type => type.toLowerCase());
  const row = BY_TYPES.find(([all]) => all.every(t => present.includes(t)));
  if (row) return row[1];
  const own = types.find(type => !NO_LABEL.test(type)) ?? '';
  return labelFromText(own.replace(/^x-/i, ''));
}
