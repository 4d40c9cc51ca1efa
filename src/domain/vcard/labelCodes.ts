import type { Label, StandardLabel } from '../contact/labels';

// The phones use the same codes in their address books and in the files they export.

/** The labels that Apple writes as `_$!<Code>!$_`, and that importers translate. */
export const APPLE_CODES: Partial<Record<StandardLabel, string>> = {
  home: 'Home',
  work: 'Work',
  school: 'School',
  other: 'Other',
  mobile: 'Mobile',
  main: 'Main',
  companyMain: 'CompanyMain',
  homeFax: 'HomeFAX',
  workFax: 'WorkFAX',
  otherFax: 'OtherFAX',
  pager: 'Pager',
  car: 'Car',
  homepage: 'HomePage',
  anniversary: 'Anniversary',
  assistant: 'Assistant',
  manager: 'Manager',
  spouse: 'Spouse',
  partner: 'Partner',
  parent: 'Parent',
  mother: 'Mother',
  father: 'Father',
  child: 'Child',
  brother: 'Brother',
  sister: 'Sister',
  friend: 'Friend',
};

/** By the TYPE numbers of ContactsContract.CommonDataKinds.Relation, from 1. */
export const ANDROID_RELATIONS: Label[] = [
  'assistant',
  'brother',
  'child',
  'Domestic partner',
  'father',
  'friend',
  'manager',
  'mother',
  'parent',
  'partner',
  'Referred by',
  'relative',
  'sister',
  'spouse',
];
