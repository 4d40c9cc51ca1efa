import type { Label } from './labels';

/** A day of the year. Many people leave the year out of a birthday. */
export interface PartialDate {
  month: number;
  day: number;
  year?: number;
}

/** A birthday in the Chinese, Hebrew or Islamic calendar, as iOS keeps it. */
export interface CalendarDate extends PartialDate {
  calendar: string;
  era?: number;
  isLeapMonth?: boolean;
}

export interface Phone {
  label: Label;
  number: string;
}

interface Email {
  label: Label;
  address: string;
}

export interface PostalAddress {
  label: Label;
  poBox?: string;
  street?: string;
  neighborhood?: string;
  city?: string;
  district?: string;
  region?: string;
  postalCode?: string;
  country?: string;
  countryCode?: string;
}

interface WebAddress {
  label: Label;
  url: string;
}

interface LabeledDate {
  label: Label;
  date: PartialDate;
}

interface Relation {
  label: Label;
  name: string;
}

export interface MessagingHandle {
  label: Label;
  service: string;
  username: string;
}

export interface SocialProfile extends MessagingHandle {
  url?: string;
  userId?: string;
}

/** A vCard property that has no field here, kept so that it is not lost. */
export interface ExtraProperty {
  /** Upper case, such as GENDER or X-SIP. */
  name: string;
  value: string;
}

/** Reading the address book leaves photos on the phone; files carry their bytes. */
export type Photo =
  | { kind: 'stored'; recordId: string; fingerprint: string }
  | { kind: 'inline'; base64: string };

/** All that is known about a person. Text that is absent is undefined, never ''. */
export interface Card {
  namePrefix?: string;
  givenName?: string;
  middleName?: string;
  familyName?: string;
  nameSuffix?: string;
  previousFamilyName?: string;
  nickname?: string;
  phoneticGivenName?: string;
  phoneticMiddleName?: string;
  phoneticFamilyName?: string;
  company?: string;
  phoneticCompany?: string;
  department?: string;
  jobTitle?: string;
  /** The card stands for the company, not for a person in it. */
  isCompany?: true;
  phones: readonly Phone[];
  emails: readonly Email[];
  addresses: readonly PostalAddress[];
  urls: readonly WebAddress[];
  dates: readonly LabeledDate[];
  relations: readonly Relation[];
  messaging: readonly MessagingHandle[];
  socialProfiles: readonly SocialProfile[];
  extras: readonly ExtraProperty[];
  birthday?: PartialDate;
  calendarBirthday?: CalendarDate;
  note?: string;
  photo?: Photo;
}

export type ContainerType = 'local' | 'exchange' | 'cloud';

/** An account that holds records: iCloud, Google, Exchange, the phone or its SIM. */
export interface Container {
  id: string;
  /** Empty for the phone's own storage, which the screens name. */
  name: string;
  type: ContainerType;
  readOnly: boolean;
  /** Where the system puts new contacts. */
  isDefault: boolean;
  isSim: boolean;
}

/** One account's card for a person: a raw contact on Android, a CNContact on iOS. */
export interface ContactRecord {
  id: string;
  /** Shared by the records that the system has linked. It is their contact's id. */
  contactId: string;
  containerId: string;
  readOnly: boolean;
  /** Android's own star. iOS does not tell. */
  systemStarred: boolean;
  /** The ids of its account's own groups, such as Google's labels. iOS does not tell. */
  systemGroups?: string[];
  card: Card;
}

/** A person as the screens show them: their linked records, united. */
export interface Contact extends Card {
  id: string;
  /** The container of the first record. */
  containerId: string;
  /** Never empty. Writable records come first. */
  records: readonly ContactRecord[];
}
