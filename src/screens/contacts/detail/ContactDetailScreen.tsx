import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Avatar } from '../../../components/Avatar';
import { BirthdayBadge } from '../../../components/BirthdayBadge';
import { CardFields } from '../../../components/CardFields';
import {
  Button,
  EmptyState,
  IconButton,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import { displayName, personName } from '../../../domain/contact/names';
import type { Contact } from '../../../domain/contact/types';
import { useContact } from '../../../hooks/useContact';
import { useCore } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { useStar } from '../../../hooks/useStar';
import { useRoutes, type ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import { shareCards } from '../../../usecases/vcardFiles/shareCards';
import { ContactAccounts, ContactGroups } from './ContactPlaces';
import { DeleteContactRow } from './DeleteContactRow';
import { useFieldActions } from './useFieldActions';

function Portrait({ contact }: { contact: Contact }) {
  const format = useFormats();
  const byline = [personName(contact), contact.jobTitle, contact.company]
    .flatMap(part =>
      part && part !== displayName(contact) ? format.inline(part) : [],
    )
    .join(' · ');
  return (
    <Stack gap={space.xs} style={styles.portrait}>
      <Avatar card={contact} size={104} />
      <Text
        role="heading"
        selectable
        preset="title"
        align="center"
        style={styles.name}
      >
        {format.name(contact)}
      </Text>
      {byline !== '' && (
        <Text color="muted" align="center">
          {byline}
        </Text>
      )}
      <Stack>
        <BirthdayBadge card={contact} />
      </Stack>
    </Stack>
  );
}

function ContactDetail({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const format = useFormats();
  const core = useCore();
  const routes = useRoutes();
  const attempt = useAttempt();
  const star = useStar(contact);
  const writable = !contact.records[0].readOnly;
  const share = () =>
    shareCards(core, {
      title: displayName(contact) || t('common.noName'),
      contacts: [contact],
    });
  return (
    <Screen
      scroll
      scrolledTitle={format.name(contact)}
      actions={
        <>
          <IconButton
            icon={star.starred ? 'star' : 'star-outline'}
            label={star.label}
            onPress={star.toggle}
          />
          {writable && (
            <Button
              compact
              variant="plain"
              label={t('common.edit')}
              onPress={() =>
                routes.navigate('ContactEdit', { contactId: contact.id })
              }
            />
          )}
        </>
      }
    >
      <Portrait contact={contact} />
      <ActionBar showLabels card={contact} choices={star.choices} />
      <CardFields
        card={contact}
        linked={contact.records.map(record => record.card)}
        actionsOf={useFieldActions(contact)}
      />
      <ContactGroups contact={contact} />
      <ContactAccounts contact={contact} />
      <RowGroup>
        <Row
          icon="share-outline"
          title={t('contact.share')}
          subtitle={t('contact.shareHint')}
          trailing={null}
          onPress={() => attempt(share)}
        />
        {writable && <DeleteContactRow contact={contact} />}
      </RowGroup>
    </Screen>
  );
}

export function ContactDetailScreen({
  route,
  navigation,
}: ScreenProps<'ContactDetail'>) {
  const { t } = useTranslation();
  const contact = useContact(route.params.contactId);
  return contact ? (
    <ContactDetail contact={contact} />
  ) : (
    <Screen scroll>
      <EmptyState
        icon="person-remove-outline"
        tone="neutral"
        title={t('contact.gone')}
        message={t('contact.goneHint')}
      >
        <Button
          label={t('damaged.openBackups')}
          variant="soft"
          onPress={() => navigation.replace('Backups')}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center' },
  name: { marginTop: space.sm },
});
