import type { Contact } from '../contact/types';
import type { Range } from '../search/ranges';
import type { Keyed } from './ruleKeys';

export const RULES = ['name', 'similarName', 'phone', 'email'] as const;

export type Rule = (typeof RULES)[number];

/** Contacts that the rules join, directly or in a chain. They may be several people. */
export interface DuplicateSet {
  /** At least two, in the address book's order. */
  members: Keyed<Contact>[];
  /** What holds it together: the holders of each shared value, and pairs of similar names. */
  links: Keyed<Contact>[][];
}

/** Why cards that match may not be one person, or should not be merged unseen. */
export type Doubt =
  | 'differentNames'
  | 'differentSuffixes'
  | 'differentBirthdays'
  | 'differentMobiles'
  /** No phone or email in common, and another company, email or landline. */
  | 'differentDetails'
  /** Other people use the phone or email that they share. */
  | 'sharedLine'
  | 'similarNameOnly'
  /** Only a part of a name in common, such as "Mike". */
  | 'partialNameOnly'
  | 'fitsSeveralPeople'
  | 'workAccount'
  /** A contact has room for one photo. */
  | 'differentPhotos'
  /** A SIM cannot hold the merged card, so it would move to an account. */
  | 'simOnly'
  /** The cards differ in values that only a note could keep, and none can be written. */
  | 'needsNote';

export interface MarkedName {
  contactId: string;
  /** The name as it is shown. */
  text: string;
  /** The letters that differ from the other name. */
  ranges: Range[];
}

export type Evidence =
  | {
      rule: 'name' | 'phone' | 'email';
      /** As the first of the contacts spells it. */
      value: string;
      contactIds: string[];
    }
  | { rule: 'similarName'; names: [MarkedName, MarkedName] };

/** One decision for the user: a few cards that could be merged. */
export interface ReviewItem {
  /** The same from scan to scan while its contacts are. */
  id: string;
  contactIds: string[];
  /** `contactIds`, with the cards that are plainly one person together. */
  people: string[][];
  rules: Rule[];
  evidence: Evidence[];
  /** Empty when the item is clear. */
  doubts: Doubt[];
}

/** The ids of two contacts that the user called "Different people". */
export type DifferentPair = readonly [string, string];
