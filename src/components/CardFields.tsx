import { useTranslation } from 'react-i18next';
import type { CardField } from '../domain/contact/card';
import { personName } from '../domain/contact/names';
import type { Card } from '../domain/contact/types';
import { useFormats } from '../hooks/useLocale';
import { describeField, type FieldValue } from '../i18n/describeField';
import { Row, RowGroup, Text, type IconName, type RowProps } from './ui';

/** The fields that share a card on the screen. Name and photo are the header's. */
const GROUPS: Partial<Record<CardField, IconName>>[] = [
  { phones: 'call-outline' },
  { emails: 'mail-outline' },
  { addresses: 'location-outline' },
  {
    birthday: 'gift-outline',
    calendarBirthday: 'moon-outline',
    dates: 'calendar-outline',
  },
  {
    company: 'business-outline',
    phoneticCompany: 'volume-medium-outline',
    department: 'layers-outline',
    jobTitle: 'briefcase-outline',
  },
  {
    urls: 'globe-outline',
    messaging: 'chatbubbles-outline',
    socialProfiles: 'at-outline',
  },
  {
    nickname: 'happy-outline',
    previousFamilyName: 'person-outline',
    phoneticGivenName: 'volume-medium-outline',
    phoneticMiddleName: 'volume-medium-outline',
    phoneticFamilyName: 'volume-medium-outline',
    relations: 'heart-outline',
    extras: 'pricetag-outline',
  },
  { note: 'document-text-outline' },
];

interface CardFieldsProps {
  card: Card;
  /** Linked records' cards, whose differing values show too. */
  linked?: readonly Card[];
  /** Makes a value's row do something. */
  actionsOf?(value: FieldValue): Partial<RowProps> | undefined;
}

/** Every value on a card, as groups of rows for a parent that spaces them. */
export function CardFields({ card, linked = [], actionsOf }: CardFieldsProps) {
  const { t } = useTranslation();
  const format = useFormats();

  function rowsOf(field: CardField, icon: IconName) {
    const values = [card, ...linked].flatMap(source =>
      describeField(field, source, format),
    );
    const distinct = new Map(
      values.map(value => [`${field} ${value.label} ${value.text}`, value]),
    );
    return Array.from(distinct, ([key, value]) => {
      const actions = actionsOf?.(value);
      return (
        <Row
          key={key}
          icon={icon}
          tone={actions?.onPress ? 'accent' : 'neutral'}
          title={
            <Text
              preset={field === 'note' ? 'body' : 'item'}
              selectable={!actions?.onPress}
            >
              {value.ltr ? format.ltr(value.text) : value.text}
            </Text>
          }
          subtitle={value.label || t(`fields.${field}`)}
          trailing={null}
          style={field === 'note' && { alignItems: 'flex-start' }}
          {...actions}
        />
      );
    });
  }

  const otherNames = [...new Set(linked.map(personName))]
    .filter(name => name !== '' && name !== personName(card))
    .map(name => (
      <Row
        key={name}
        icon="person-outline"
        tone="neutral"
        title={name}
        subtitle={t('contact.otherName')}
      />
    ));
  const groups = GROUPS.map(group =>
    Object.entries(group).flatMap(([field, icon]) =>
      rowsOf(field as CardField, icon),
    ),
  );
  return [...groups, otherNames].map(
    (rows, index) => rows.length > 0 && <RowGroup key={index}>{rows}</RowGroup>,
  );
}
