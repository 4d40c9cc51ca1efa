import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AvatarStack } from '../../components/AvatarStack';
import { BookNotice } from '../../components/BookNotice';
import { ContactRow } from '../../components/ContactRow';
import { TintedPanel } from '../../components/TintedPanel';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../components/ui';
import type { Contact } from '../../domain/contact/types';
import { useBook, useCore } from '../../hooks/useCore';
import { useAttempt, useToast } from '../../hooks/useFeedback';
import { useFormats } from '../../hooks/useLocale';
import { useSortedContacts } from '../../hooks/useSortedContacts';
import { useRoutes, type ScreenProps } from '../../navigation/routes';
import type { Group } from '../../repositories/groups';
import { GUTTER, space } from '../../theme';
import { addMembers, removeMember } from '../../usecases/groups/editGroups';
import { GroupActions } from './GroupActions';
import { GroupMenu } from './GroupMenu';

function Member({ groupId, contact }: { groupId: string; contact: Contact }) {
  const { t } = useTranslation();
  const core = useCore();
  const routes = useRoutes();
  const attempt = useAttempt();
  const toast = useToast();
  const name = useFormats().name(contact);

  async function remove() {
    await removeMember(core, groupId, contact.id);
    toast({
      message: t('groups.memberRemoved', { name }),
      action: {
        label: t('common.undo'),
        onPress: () => attempt(() => addMembers(core, groupId, [contact])),
      },
    });
  }

  return (
    <ContactRow
      card={contact}
      trailing={null}
      onPress={() => routes.push('ContactDetail', { contactId: contact.id })}
      beside={
        <IconButton
          icon="remove-circle-outline"
          color="muted"
          label={t('groups.removeMember', { name })}
          onPress={() => attempt(remove)}
        />
      }
    />
  );
}

function GroupDetail({ group }: { group: Group }) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const everyone = useSortedContacts();
  const people = useMemo(() => {
    const ids = new Set(group.members.map(member => member.contactId));
    return everyone.filter(contact => ids.has(contact.id));
  }, [everyone, group]);
  // A message sent while the book is still loading would miss members.
  const loading = useBook(book => book.status === 'loading');
  const isEmpty = useBook(
    book =>
      !loading &&
      !group.members.some(member => book.byId.has(member.contactId)),
  );
  const add = {
    icon: 'person-add-outline',
    label: t('groups.addMembers'),
    onPress: () => routes.navigate('AddMembers', { groupId: group.id }),
  } as const;

  return (
    <Screen
      scroll={isEmpty}
      title={group.name}
      actions={
        <>
          <IconButton {...add} />
          <GroupMenu group={group} />
        </>
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="person-add"
          title={t('groups.noMembers')}
          message={t('groups.noMembersHint')}
        >
          <Button {...add} />
        </EmptyState>
      ) : loading || people.length === 0 ? (
        <Skeleton />
      ) : (
        <List
          data={people}
          keyExtractor={contact => contact.id}
          renderItem={({ item }) => (
            <Member groupId={group.id} contact={item} />
          )}
          ListHeaderComponent={
            <Stack gap={GUTTER} style={styles.header}>
              <BookNotice />
              <TintedPanel name={group.name} style={styles.summary}>
                <Stack row wrap>
                  <AvatarStack cards={people} size={40} most={4} />
                  <Text preset="strong">
                    {t('groups.memberCount', { count: people.length })}
                  </Text>
                </Stack>
                <GroupActions name={group.name} people={people} />
              </TintedPanel>
            </Stack>
          }
        />
      )}
    </Screen>
  );
}

export function GroupDetailScreen({
  route,
  navigation,
}: ScreenProps<'GroupDetail'>) {
  const group = useStore(useCore().groups, groups =>
    groups.find(({ id }) => id === route.params.groupId),
  );
  const isDeleted = group === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );
  return group ? <GroupDetail group={group} /> : null;
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  summary: { gap: space.md, padding: space.md },
});
