import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ACCOUNT_ICONS } from '../../../components/AccountChoices';
import { AddToGroupSheet } from '../../../components/AddToGroupSheet';
import { Chip, Row, RowGroup, Section, Stack } from '../../../components/ui';
import type { Contact } from '../../../domain/contact/types';
import { useBook, useCore } from '../../../hooks/useCore';
import { useFormats } from '../../../hooks/useLocale';
import { useRoutes } from '../../../navigation/routes';

export function ContactGroups({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const [adding, setAdding] = useState(false);
  const groups = useStore(useCore().groups).filter(({ members }) =>
    members.some(member => member.contactId === contact.id),
  );
  return (
    <Section title={t('tabs.Groups')}>
      <Stack row wrap style={{ rowGap: 0 }}>
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            icon="people-outline"
            label={name}
            onPress={() => routes.push('GroupDetail', { groupId: id })}
          />
        ))}
        <Chip
          icon="add"
          label={t('contact.addToGroup')}
          onPress={() => setAdding(true)}
        />
      </Stack>
      <AddToGroupSheet
        contact={contact}
        visible={adding}
        onClose={() => setAdding(false)}
      />
    </Section>
  );
}

export function ContactAccounts({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const format = useFormats();
  const routes = useRoutes();
  const accounts = useBook(book => book.containers).filter(({ id }) =>
    contact.records.some(record => record.containerId === id),
  );
  return (
    <Section title={t('contact.savedIn')}>
      <RowGroup>
        {accounts.map(account => (
          <Row
            key={account.id}
            icon={ACCOUNT_ICONS[account.type]}
            tone="neutral"
            title={format.account(account)}
            subtitle={t(
              `accounts.${account.readOnly ? 'readOnly' : account.type}`,
            )}
          />
        ))}
        {!contact.records[0].readOnly && (
          <Row
            icon="swap-horizontal-outline"
            title={t('contact.move')}
            onPress={() => routes.navigate('Move', { contactId: contact.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
