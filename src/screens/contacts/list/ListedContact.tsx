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
import { useRoutes } from '../../../navigation/routes';
import { space } from '../../../theme';
import { INDEX_WIDTH } from './LetterIndex';
import { SwipeToStar } from './SwipeToStar';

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
}

/** A row of the Contacts tab: a tap opens the contact, and a swipe flips its star. */
export const ListedContact = memo(function ListedContact({
  contact,
  match,
  showsBirthday,
  besideIndex,
  starring,
}: ListedContactProps) {
  const routes = useRoutes();
  const starred = useFavorite(contact) !== undefined;
  const label = starring.label(starred);
  const toggle = () => starring.toggle(contact);
  const birthday = showsBirthday ? contact.birthday : undefined;
  return (
    <SwipeToStar starred={starred} onSwipe={toggle}>
      {isSwiping => (
        <ContactRow
          testID="contact"
          card={contact}
          match={birthday ? { name: match?.name } : match}
          subtitle={birthday && <Countdown birthday={birthday} />}
          trailing={starred && <FavoriteMark />}
          style={besideIndex && styles.besideIndex}
          accessibilityActions={[{ name: 'star', label }]}
          onAccessibilityAction={toggle}
          onPress={() => {
            if (!isSwiping)
              routes.navigate('ContactDetail', { contactId: contact.id });
          }}
        />
      )}
    </SwipeToStar>
  );
});

const styles = StyleSheet.create({
  besideIndex: { paddingEnd: INDEX_WIDTH + space.xs },
  countdown: { columnGap: space.sm },
});
