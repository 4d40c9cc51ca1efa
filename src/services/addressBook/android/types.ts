/** Both are absent for the phone's own storage on plain Android. */
export interface AccountName {
  type?: string;
  name?: string;
}

export interface AndroidAccount extends AccountName {
  /** What the account's contacts sync adapter declares. Absent when it has none. */
  supportsUploading?: boolean;
}

export interface AndroidContainer extends AndroidAccount {
  isDefault: boolean;
  /** Android tells from version 12 on. */
  isSim: boolean;
}

/** Columns under the provider's own names, as text. Null ones are left out. */
export type Columns = Record<string, string | undefined>;

/** A row of ContactsContract.Data. A blob is given as its checksum. */
export type DataRow = Columns & { _id: string; mimetype: string };

export interface AndroidRecord {
  id: string;
  /** Absent until the provider has aggregated the raw contact. */
  contactId?: string;
  account: AndroidAccount;
  starred: boolean;
  /** Grows with each change to the raw contact or its rows. */
  version: string;
  /** In the order of their ids. */
  rows: DataRow[];
}

/** A ContentProviderOperation. All but an insert or a link must meet exactly one row. */
export interface AndroidOperation {
  action: 'insert' | 'update' | 'delete' | 'assert' | 'link';
  table: 'raw_contacts' | 'data' | 'aggregation_exceptions';
  id?: string;
  values?: Record<string, string | null | undefined>;
  /** Where in this transaction the row's raw contact is inserted. */
  rawContactIndex?: number;
  photo?: { base64: string; shrinkToPixels?: number };
}

const item = (name: string) => `vnd.android.cursor.item/${name}`;

/** The CONTENT_ITEM_TYPE of each of ContactsContract.CommonDataKinds. */
export const MIME = {
  name: item('name'),
  nickname: item('nickname'),
  organization: item('organization'),
  note: item('note'),
  photo: item('photo'),
  phone: item('phone_v2'),
  email: item('email_v2'),
  address: item('postal-address_v2'),
  website: item('website'),
  event: item('contact_event'),
  relation: item('relation'),
  im: item('im'),
  membership: item('group_membership'),
  sip: item('sip_address'),
  googleCustomField: 'vnd.com.google.cursor.item/contact_user_defined_field',
};
