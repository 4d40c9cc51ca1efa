import { useTranslation } from 'react-i18next';
import { displayName } from '../domain/contact/names';
import type { Card } from '../domain/contact/types';
import type { RowMatch } from '../hooks/useContactSearch';
import { Avatar } from './Avatar';
import {
  ChoiceRow,
  MarkedText,
  Row,
  Text,
  type MarkedTextProps,
  type RowProps,
} from './ui';

interface ContactRowProps extends Omit<RowProps, 'title' | 'icon' | 'leading'> {
  card: Card;
  match?: RowMatch;
  /** Makes the row a checkbox. */
  checked?: boolean;
}

/** The first thing besides its name that tells a card from others. */
function hint(card: Card, name: string): MarkedTextProps | undefined {
  return [
    { text: card.company ?? '' },
    { text: card.phones[0]?.number ?? '', ltr: true },
    { text: card.emails[0]?.address ?? '', ltr: true },
  ].find(({ text }) => text !== '' && text !== name);
}

function NoName() {
  const { t } = useTranslation();
  return (
    <Text preset="item" color="muted" numberOfLines={1}>
      {t('common.noName')}
    </Text>
  );
}

/** A person in any list. */
export function ContactRow({
  card,
  match,
  checked,
  subtitle,
  ...props
}: ContactRowProps) {
  const name = displayName(card);
  const detail =
    match?.detail ?? (subtitle === undefined ? hint(card, name) : undefined);
  const row: RowProps = {
    ...props,
    leading: <Avatar card={card} />,
    title: name ? (
      <MarkedText
        preset="item"
        numberOfLines={1}
        text={name}
        ranges={match?.name}
        ltr={name === card.phones[0]?.number}
      />
    ) : (
      <NoName />
    ),
    subtitle: detail ? (
      <MarkedText preset="detail" color="muted" numberOfLines={1} {...detail} />
    ) : (
      subtitle
    ),
  };
  return checked === undefined ? (
    <Row {...row} />
  ) : (
    <ChoiceRow {...row} checked={checked} />
  );
}
