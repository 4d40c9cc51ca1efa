import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '../../components/AvatarStack';
import { BookNotice } from '../../components/BookNotice';
import { GroupNameDialog } from '../../components/GroupNameDialog';
import { TintedPanel } from '../../components/TintedPanel';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  List,
  Screen,
  Skeleton,
  Stack,
  Text,
  Touchable,
} from '../../components/ui';
import type { Contact } from '../../domain/contact/types';
import { useBook, useCore } from '../../hooks/useCore';
import { useGroups } from '../../hooks/useGroups';
import { useImportFile } from '../../hooks/useImportFile';
import { useFormats } from '../../hooks/useLocale';
import { useRoutes } from '../../navigation/routes';
import type { Group } from '../../repositories/groups';
import { GUTTER, space } from '../../theme';
import { createGroup } from '../../usecases/groups/editGroups';
import { GroupMenu } from './GroupMenu';

const FACES = 5;

function GroupCard({ group, people }: { group: Group; people: Contact[] }) {
  const { t } = useTranslation();
  const format = useFormats();
  const routes = useRoutes();
  return (
    <TintedPanel name={group.name} style={styles.card}>
      <Touchable
        style={styles.open}
        onPress={() => routes.navigate('GroupDetail', { groupId: group.id })}
      >
        <Stack gap={0} style={styles.names}>
          <Text preset="heading">{group.name}</Text>
          <Text preset="detail" color="secondary">
            {t('groups.memberCount', { count: people.length })}
          </Text>
        </Stack>
        {people.length > 0 && (
          <Stack row wrap aria-hidden>
            <AvatarStack cards={people} most={FACES} />
            <Stack>
              {people.length > FACES && (
                <Badge
                  label={format.ltr(`+${format.number(people.length - FACES)}`)}
                />
              )}
            </Stack>
          </Stack>
        )}
      </Touchable>
      <Stack style={styles.menu}>
        <GroupMenu key={group.id} group={group} />
      </Stack>
    </TintedPanel>
  );
}

export function GroupsScreen() {
  const { t } = useTranslation();
  const core = useCore();
  const routes = useRoutes();
  const groups = useGroups();
  const isLoading = useBook(book => book.status === 'loading');
  const importGroup = useImportFile('group');
  const [naming, setNaming] = useState(false);
  const create = {
    icon: 'add',
    label: t('groups.new'),
    onPress: () => setNaming(true),
  } as const;
  const bringIn = {
    icon: 'download-outline',
    label: t('groups.import'),
    onPress: () => importGroup(),
  } as const;
  return (
    <Screen
      scroll={groups.length === 0}
      title={t('tabs.Groups')}
      actions={
        <>
          <IconButton {...bringIn} variant="secondary" />
          <IconButton {...create} variant="soft" />
        </>
      }
    >
      {groups.length === 0 ? (
        <EmptyState
          icon="people"
          title={t('groups.empty')}
          message={t('groups.emptyHint')}
        >
          <Button {...create} />
          <Button {...bringIn} variant="plain" />
        </EmptyState>
      ) : isLoading ? (
        <Skeleton rows={4} />
      ) : (
        <List
          data={groups}
          keyExtractor={({ group }) => group.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<BookNotice style={styles.card} />}
          renderItem={({ item }) => <GroupCard {...item} />}
        />
      )}
      <GroupNameDialog
        visible={naming}
        onClose={() => setNaming(false)}
        onSubmit={async name =>
          routes.navigate('GroupDetail', {
            groupId: (await createGroup(core, name)).id,
          })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.xs },
  card: { marginHorizontal: space.md, marginBottom: GUTTER },
  open: { gap: GUTTER, padding: space.md },
  names: { paddingEnd: space.xl },
  menu: { position: 'absolute', top: space.sm, end: space.xs },
});
