import type { CalendarDate, PartialDate } from '../../../domain/contact/types';

/** CNContainerType. */
export const CONTAINER_TYPE = { local: 1, exchange: 2, cardDav: 3 };

export interface IosContainer {
  identifier: string;
  name: string;
  type: number;
  isDefault: boolean;
}

/** A CNLabeledValue. One that is written with its identifier stays as it is. */
export interface LabeledValue<Value> {
  identifier?: string;
  label?: string;
  value: Value;
}

type Texts<Key extends string> = Partial<Record<Key, string>>;

export type IosTextKey =
  | 'namePrefix'
  | 'givenName'
  | 'middleName'
  | 'familyName'
  | 'nameSuffix'
  | 'previousFamilyName'
  | 'nickname'
  | 'phoneticGivenName'
  | 'phoneticMiddleName'
  | 'phoneticFamilyName'
  | 'organizationName'
  | 'phoneticOrganizationName'
  | 'departmentName'
  | 'jobTitle'
  | 'note';

export interface IosListValues {
  phoneNumbers: string;
  emailAddresses: string;
  postalAddresses: Texts<
    | 'street'
    | 'subLocality'
    | 'city'
    | 'subAdministrativeArea'
    | 'state'
    | 'postalCode'
    | 'country'
    | 'ISOCountryCode'
  >;
  urlAddresses: string;
  dates: Partial<PartialDate>;
  contactRelations: string;
  instantMessageAddresses: Texts<'service' | 'username'>;
  socialProfiles: Texts<
    'service' | 'username' | 'urlString' | 'userIdentifier'
  >;
}

/** A CNContact's properties under their own names. Empty ones are left out. */
export type IosValues = Texts<IosTextKey> & {
  [Key in keyof IosListValues]?: LabeledValue<IosListValues[Key]>[];
} & {
  contactType?: number;
  birthday?: Partial<PartialDate>;
  nonGregorianBirthday?: Partial<CalendarDate>;
};

export interface IosRecord {
  identifier: string;
  /** The unified contact's identifier, which linked cards share. */
  unifiedIdentifier: string;
  containerIdentifier: string;
  imageFingerprint?: string;
  values: IosValues;
}

/**
 * React Native drops nulls on their way to Objective-C, so a property or the
 * image is cleared by an empty value: '', [] or a date without parts.
 */
export type IosOperation =
  | {
      action: 'add';
      containerIdentifier: string;
      values: IosValues;
      imageData?: string;
    }
  | {
      action: 'update';
      identifier: string;
      values: IosValues;
      imageData?: string;
    }
  | { action: 'delete'; identifier: string };
