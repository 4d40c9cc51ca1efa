import { noteLine, withNoteLines } from '../../../domain/contact/noteLines';
import type { Card, ContainerType } from '../../../domain/contact/types';
import type { PhoneMapping, PreparedWrite } from '../AddressBookPort';
import {
  CONTAINER_TYPE,
  type IosContainer,
  type IosOperation,
  type IosRecord,
} from './types';
import { changedValues, readValues, writeValues } from './values';

// The calendars that Contacts offers for a second birthday, by NSCalendar identifier.
const BIRTHDAY_CALENDARS =
  /^(chinese|hebrew|islamic(-civil|-tbla|-umalqura)?)$/;

// iOS gives the name of the account's folder on the server, not of the account.
const ICLOUD_FOLDER = 'Card';
const EXCHANGE_FOLDER = 'Contacts';

function describe({ type, name }: IosContainer): {
  type: ContainerType;
  name: string;
} {
  switch (type) {
    case CONTAINER_TYPE.cardDav:
      return {
        type: 'cloud',
        name: name === ICLOUD_FOLDER ? 'iCloud' : name || 'CardDAV',
      };
    case CONTAINER_TYPE.exchange:
      return {
        type: 'exchange',
        name: name && name !== EXCHANGE_FOLDER ? name : 'Exchange',
      };
    default:
      return { type: 'local', name: type === CONTAINER_TYPE.local ? '' : name };
  }
}

function fit(card: Card): Card {
  const lines = [
    ...card.addresses
      .filter(address => address.poBox)
      .map(address => noteLine('addresses', address)),
    ...card.extras.map(extra => noteLine('extras', extra)),
  ];
  const values = writeValues(card);
  if (
    card.calendarBirthday &&
    !BIRTHDAY_CALENDARS.test(card.calendarBirthday.calendar)
  ) {
    lines.push(noteLine('calendarBirthday', card.calendarBirthday));
    delete values.nonGregorianBirthday;
  }
  return withNoteLines(readValues(values), lines);
}

function toOperation(
  write: PreparedWrite<IosRecord>,
  withNotes: boolean,
): IosOperation {
  if (write.type === 'delete')
    return { action: 'delete', identifier: write.recordId };
  // Without the entitlement, iOS refuses the whole of a save that sets a note.
  const card = withNotes ? write.card : { ...write.card, note: undefined };
  return write.type === 'create'
    ? {
        action: 'add',
        containerIdentifier: write.containerId,
        values: writeValues(card),
        imageData: write.photo,
      }
    : {
        action: 'update',
        identifier: write.current.identifier,
        values: changedValues(write.current.values, card),
        imageData: write.photo,
      };
}

export const iosMapping: PhoneMapping<IosContainer, IosRecord, IosOperation> = {
  toContainer: container => ({
    id: container.identifier,
    ...describe(container),
    // iOS has no such flag: a read-only account shows only by refusing a save.
    readOnly: false,
    isDefault: container.isDefault,
    isSim: false,
  }),
  toRecord(record) {
    const { identifier: id, imageFingerprint: fingerprint } = record;
    const card = readValues(record.values);
    if (fingerprint) card.photo = { kind: 'stored', recordId: id, fingerprint };
    return {
      id,
      contactId: record.unifiedIdentifier,
      containerId: record.containerIdentifier,
      readOnly: false,
      systemStarred: false,
      card,
    };
  },
  fit,
  linking: () => [],
  async write(port, writes) {
    const withNotes = await port.canAccessNotes();
    return port.apply(writes.map(write => toOperation(write, withNotes)));
  },
};
