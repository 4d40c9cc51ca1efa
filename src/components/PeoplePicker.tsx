import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../domain/contact/types';
import { useBook } from '../hooks/useCore';
import { useAttempt } from '../hooks/useFeedback';
import { useSelection } from '../hooks/useSelection';
import { useSortedContacts } from '../hooks/useSortedContacts';
import { ContactChecklist } from './ContactChecklist';
import { Button, EmptyState, Screen, Skeleton } from './ui';

interface PeoplePickerProps {
  title: string;
  /** People who are not offered, since they are in already. */
  present: readonly { contactId: string }[];
  /** The screen closes once this has succeeded. */
  onAdd(contacts: Contact[]): Promise<unknown>;
}

/** A whole screen for adding several people to Favorites or to a group. */
export function PeoplePicker({ title, present, onAdd }: PeoplePickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const selection = useSelection();
  const [busy, setBusy] = useState(false);
  const everyone = useSortedContacts();
  const isOffered = useMemo(() => {
    const presentIds = new Set(present.map(person => person.contactId));
    return (contact: Contact) => !presentIds.has(contact.id);
  }, [present]);
  const offered = useMemo(
    () => everyone.filter(isOffered),
    [everyone, isOffered],
  );
  const nobodyLeft = useBook(
    book => book.status !== 'loading' && !book.contacts.some(isOffered),
  );

  async function add() {
    setBusy(true);
    await attempt(async () => {
      await onAdd(offered.filter(contact => selection.keys.has(contact.id)));
      navigation.goBack();
    });
    setBusy(false);
  }

  const count = selection.keys.size;
  return (
    <Screen
      title={title}
      footer={
        !nobodyLeft && (
          <Button
            label={count === 0 ? t('common.add') : t('picker.add', { count })}
            disabled={count === 0}
            busy={busy}
            onPress={add}
          />
        )
      }
    >
      {nobodyLeft ? (
        <EmptyState
          icon="people-outline"
          title={t('picker.nobodyLeft')}
          message={t('picker.nobodyLeftHint')}
        />
      ) : offered.length === 0 ? (
        <Skeleton />
      ) : (
        <ContactChecklist cards={offered} selection={selection} />
      )}
    </Screen>
  );
}
