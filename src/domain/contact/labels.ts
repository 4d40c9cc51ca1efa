/** Labels that the phones know by a code, and that the screens translate. */
export const STANDARD_LABELS = [
  'home',
  'work',
  'school',
  'other',
  'mobile',
  'iphone',
  'appleWatch',
  'workMobile',
  'main',
  'companyMain',
  'homeFax',
  'workFax',
  'otherFax',
  'pager',
  'workPager',
  'car',
  'icloud',
  'homepage',
  'blog',
  'profile',
  'anniversary',
  'assistant',
  'manager',
  'spouse',
  'partner',
  'parent',
  'mother',
  'father',
  'child',
  'brother',
  'sister',
  'relative',
  'friend',
] as const;

export type StandardLabel = (typeof STANDARD_LABELS)[number];

/** A standard label, the user's own text ("Boat"), or '' for none. */
export type Label = StandardLabel | (string & {});

const standardLabels = new Set<string>(STANDARD_LABELS);

export const isStandardLabel = (label: Label): label is StandardLabel =>
  standardLabels.has(label);

export const isMobileLabel = (label: Label) =>
  label === 'mobile' || label === 'iphone' || label === 'workMobile';

export const isFaxLabel = (label: Label) =>
  /^(home|work|other)Fax$/.test(label) || /\bfax\b/i.test(label);
