import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_ICONS } from '../../../components/AccountChoices';
import { BookNotice } from '../../../components/BookNotice';
import {
  Badge,
  EmptyState,
  Row,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Stack,
  Text,
} from '../../../components/ui';
import { moveTargets } from '../../../domain/batches/planMove';
import { useContact } from '../../../hooks/useContact';
import { useBook } from '../../../hooks/useCore';
import { useFormats } from '../../../hooks/useLocale';
import { useRoutes, type ScreenProps } from '../../../navigation/routes';
import { MoveForm } from './MoveForm';

function Sources() {
  const { t } = useTranslation();
  const format = useFormats();
  const routes = useRoutes();
  const { status, contacts, containers } = useBook(book => book);
  const sources = useMemo(
    () =>
      containers.map(account => {
        const count = contacts.filter(({ records }) =>
          records.some(record => record.containerId === account.id),
        ).length;
        const hasTarget = moveTargets(containers, account.id).length > 0;
        return {
          account,
          count,
          canMove: !account.readOnly && count > 0 && hasTarget,
        };
      }),
    [contacts, containers],
  );

  if (status === 'loading') return <Skeleton rows={4} />;
  if (!sources.some(source => source.canMove)) {
    return (
      <EmptyState
        icon="swap-horizontal-outline"
        title={t('move.nothing')}
        message={t('move.nothingHint')}
      />
    );
  }
  return (
    <Section
      title={t('move.from')}
      hint={
        containers.some(account => account.readOnly) && t('move.readOnlyHint')
      }
    >
      <RowGroup>
        {sources.map(({ account, count, canMove }) => (
          <Row
            key={account.id}
            icon={ACCOUNT_ICONS[account.type]}
            tone={canMove ? 'accent' : 'neutral'}
            title={format.account(account)}
            subtitle={
              <Stack row wrap>
                <Text preset="detail" color="muted">
                  {t('common.contactCount', { count })}
                </Text>
                {account.readOnly && <Badge label={t('accounts.readOnly')} />}
              </Stack>
            }
            onPress={
              canMove
                ? () =>
                    routes.navigate('MoveContacts', { sourceId: account.id })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Starts with the choice of an account, or with one contact if it is given one. */
export function MoveScreen({ route, navigation }: ScreenProps<'Move'>) {
  const { t } = useTranslation();
  const contact = useContact(route.params?.contactId);
  return contact ? (
    <MoveForm contacts={[contact]} onMoved={() => navigation.goBack()} />
  ) : (
    <Screen scroll title={t('tools.move')}>
      <BookNotice />
      <Sources />
    </Screen>
  );
}
