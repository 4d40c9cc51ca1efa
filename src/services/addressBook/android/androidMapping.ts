import { personName } from '../../../domain/contact/names';
import { noteLine, withNoteLines } from '../../../domain/contact/noteLines';
import type { Card, ContactRecord } from '../../../domain/contact/types';
import type { PhoneMapping } from '../AddressBookPort';
import { containerIdOf, isReadOnly, toContainer } from './accounts';
import { groupsIn } from './memberships';
import { readRows } from './readRows';
import { rowsOf } from './rowChanges';
import {
  MIME,
  type AndroidContainer,
  type AndroidOperation,
  type AndroidRecord,
  type DataRow,
} from './types';
import { writeRecords } from './writeRecords';

// AggregationExceptions.TYPE_KEEP_TOGETHER
const KEEP_TOGETHER = '1';

function toRecord({
  id,
  contactId,
  account,
  starred,
  rows,
}: AndroidRecord): ContactRecord {
  const { card } = readRows(rows);
  const systemGroups = groupsIn(rows);
  // The checksum of the thumbnail, which the provider makes from the photo.
  const fingerprint = rows.find(
    row => row.mimetype === MIME.photo && row.data15,
  )?.data15;
  if (fingerprint) card.photo = { kind: 'stored', recordId: id, fingerprint };
  return {
    id,
    contactId: contactId ?? `raw-${id}`,
    containerId: containerIdOf(account),
    readOnly: isReadOnly(account),
    systemStarred: starred,
    ...(systemGroups.length > 0 && { systemGroups }),
    card,
  };
}

function fit(card: Card): Card {
  const lines = [
    ...card.addresses
      .filter(address => address.district || address.countryCode)
      .map(address => noteLine('addresses', address)),
    ...card.socialProfiles.map(profile => noteLine('socialProfiles', profile)),
    ...card.extras.map(extra => noteLine('extras', extra)),
  ];
  if (card.calendarBirthday)
    lines.push(noteLine('calendarBirthday', card.calendarBirthday));
  // On Android, a card without a person's name already stands for its company.
  if (card.isCompany && personName(card))
    lines.push(noteLine('isCompany', true));
  return withNoteLines(readRows(rowsOf(card) as DataRow[]).card, lines);
}

export const androidMapping: PhoneMapping<
  AndroidContainer,
  AndroidRecord,
  AndroidOperation
> = {
  toContainer,
  toRecord,
  fit,
  linking: ([first, ...others]) =>
    others.map(id => ({
      action: 'link',
      table: 'aggregation_exceptions',
      id,
      values: {
        type: KEEP_TOGETHER,
        raw_contact_id1: first,
        raw_contact_id2: id,
      },
    })),
  write: writeRecords,
};
