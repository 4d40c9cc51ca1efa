import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactRow } from '../../../components/ContactRow';
import { FavoriteMark } from '../../../components/FavoriteMark';
import { Badge, Stack, Text } from '../../../components/ui';
import { daysUntilBirthday } from '../../../domain/contact/birthday';
import type { Contact, PartialDate } from '../../../domain/contact/types';
import type { RowMatch } from '../../../hooks/useContactSearch';
import { useFormats } from '../../../hooks/useLocale';
import { useFavorite, type Starring } from '../../../hooks/useStar';
import { useToday } from '../../../hooks/useToday';
import { space } from '../../../theme';
import { INDEX_WIDTH } from './LetterIndex';

function Countdown({ birthday }: { birthday: PartialDate }) {
  const { t } = useTranslation();
  const format = useFormats();
  const count = daysUntilBirthday(birthday, useToday());
  const label =
    [t('contacts.birthday.today'), t('contacts.birthday.tomorrow')][count] ??
    t('contacts.birthday.inDays', { count });
  return (
    <Stack row wrap gap={0} style={styles.countdown}>
      <Badge
        icon="gift"
        tone={count === 0 ? 'warning' : 'accent'}
        label={label}
      />
      <Text preset="detail" color="muted">
        {format.partialDate(birthday)}
      </Text>
    </Stack>
  );
}

interface ListedContactProps {
  contact: Contact;
  match?: RowMatch;
  showsBirthday?: boolean;
  besideIndex: boolean;
  starring: Starring;
  onOpen(contact: Contact): void;
}

/** A row of the Contacts tab. */
export const ListedContact = memo(function ListedContact({
  contact,
  match,
  showsBirthday,
  besideIndex,
  starring,
  onOpen,
}: ListedContactProps) {
  const starred = useFavorite(contact) !== undefined;
  const birthday = showsBirthday ? contact.birthday : undefined;
  return (
    <ContactRow
      testID="contact"
      card={contact}
      match={birthday ? { name: match?.name } : match}
      subtitle={birthday && <Countdown birthday={birthday} />}
      trailing={starred && <FavoriteMark />}
      style={besideIndex && styles.besideIndex}
      accessibilityActions={[{ name: 'star', label: starring.label(starred) }]}
      onAccessibilityAction={() => starring.toggle(contact)}
      onPress={() => onOpen(contact)}
    />
  );
});

const styles = StyleSheet.create({
  besideIndex: { paddingEnd: INDEX_WIDTH + space.xs },
  countdown: { columnGap: space.sm },
});
