import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  IconBadge,
  Notice,
  Panel,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useCore } from '../../../hooks/useCore';
import { useFormats } from '../../../hooks/useLocale';
import { useRoutes } from '../../../navigation/routes';
import type { Account } from '../../../repositories/account';
import { GUTTER, space } from '../../../theme';
import { refreshAccount } from '../../../usecases/cloud/calls';
import { EmptyCloudNotice } from './EmptyCloudNotice';
import { LeavingRows } from './LeavingRows';
import { usePlan } from './usePlan';

function Invitation() {
  const { t } = useTranslation();
  const routes = useRoutes();
  return (
    <Panel>
      <Stack row gap={GUTTER}>
        <IconBadge name="cloud-outline" size={48} />
        <Stack fill gap={2}>
          <Text preset="strong">{t('account.pitch')}</Text>
          <Text preset="detail" color="muted">
            {t('account.pitchHint')}
          </Text>
        </Stack>
      </Stack>
      <Stack gap={space.xs}>
        <Button
          label={t('account.signIn')}
          onPress={() => routes.navigate('SignIn')}
        />
        <Button
          compact
          variant="plain"
          label={t('cloud.seePlan')}
          onPress={() => routes.navigate('Paywall', { browsing: true })}
        />
      </Stack>
    </Panel>
  );
}

function Profile({ account }: { account: Account }) {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const routes = useRoutes();
  const plan = usePlan();
  const { emails, expired, providers } = account;
  const provider = providers.find(each => each !== 'email') ?? 'email';

  // Without an answer, the last known details stay.
  useFocusEffect(
    useCallback(() => void refreshAccount(core).catch(() => {}), [core]),
  );

  return (
    <>
      {expired && (
        <Notice
          tone="warning"
          title={t('account.expired')}
          message={t('account.expiredHint')}
          actions={[
            {
              label: t('account.signInAgain'),
              onPress: () => routes.navigate('SignIn'),
            },
          ]}
        />
      )}
      <EmptyCloudNotice />
      <Panel>
        <Stack row gap={space.md}>
          <IconBadge name="person" size={56} />
          <Stack fill gap={space.xs}>
            <Stack gap={0}>
              <Text preset="strong">
                {emails.map(format.ltr).join('\n') || t('account.yours')}
              </Text>
              <Text preset="detail" color="muted">
                {t(`account.providers.${provider}`)}
              </Text>
            </Stack>
            <Badge {...plan.badge} />
          </Stack>
        </Stack>
      </Panel>
      <RowGroup>
        {!providers.includes('email') && (
          <Row
            icon="mail-outline"
            tone="info"
            title={t('addEmail.title')}
            subtitle={t('addEmail.hint')}
            onPress={() => routes.navigate('AddEmail')}
          />
        )}
        <Row
          icon="ribbon-outline"
          title={t('account.subscription')}
          subtitle={plan.hint}
          onPress={() => routes.navigate('Paywall', { browsing: true })}
        />
        <Row
          icon="cloud-outline"
          title={t('cloud.title')}
          subtitle={t('account.cloudBackupsHint')}
          onPress={() => routes.navigate('CloudBackups', { browsing: true })}
        />
      </RowGroup>
      <LeavingRows />
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Section title={t('account.title')}>
      {account ? <Profile account={account} /> : <Invitation />}
    </Section>
  );
}
