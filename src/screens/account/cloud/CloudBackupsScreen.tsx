import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CloudBackup } from '../../../api/schemas';
import {
  Button,
  EmptyState,
  ProgressBar,
  Screen,
} from '../../../components/ui';
import { useAccount, useCloudGate } from '../../../hooks/useAccount';
import { useCloudRestore } from '../../../hooks/useCloudBackups';
import { useCore, useOnline } from '../../../hooks/useCore';
import { useRoutes, type ScreenProps } from '../../../navigation/routes';
import { refreshAccount } from '../../../usecases/cloud/calls';
import { requireSubscription } from '../../../usecases/cloud/subscription';
import { CloudBackupList } from './CloudBackupList';
import { CloudBackupSheet } from './CloudBackupSheet';

/** Leads through Sign-in and the Paywall, once, as soon as there is a connection. */
function useAdmission(browsing?: boolean) {
  const core = useCore();
  const online = useOnline();
  const routes = useRoutes();
  const gate = useCloudGate();
  const asked = useRef(false);
  const admit = useEffectEvent(async () => {
    const check = browsing ? refreshAccount : requireSubscription;
    // Whatever else went wrong, the list meets too, and shows.
    await gate<unknown>(() => check(core)).catch(() => {});
    if (!core.cloud.account.getState() && routes.isFocused()) routes.goBack();
  });
  useEffect(() => {
    if (!online || asked.current) return;
    asked.current = true;
    admit();
  }, [online]);
}

function Content({ onChoose }: { onChoose(backup: CloudBackup): void }) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const account = useAccount();
  if (!useOnline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline')}
        message={t('cloud.offlineHint')}
      />
    );
  }
  if (account && !account.expired) {
    return <CloudBackupList uid={account.uid} onChoose={onChoose} />;
  }
  return (
    <EmptyState
      icon="cloud-outline"
      title={t(account ? 'account.expired' : 'account.pitch')}
      message={t('account.pitchHint')}
    >
      <Button
        label={t('account.signIn')}
        onPress={() => routes.navigate('SignIn')}
      />
    </EmptyState>
  );
}

export function CloudBackupsScreen({ route }: ScreenProps<'CloudBackups'>) {
  const { t } = useTranslation();
  const { running, start } = useCloudRestore();
  const [chosen, setChosen] = useState<CloudBackup>();
  useAdmission(route.params?.browsing);
  return (
    <Screen
      title={t('cloud.title')}
      footer={
        running && (
          <>
            <ProgressBar
              hideCount
              label={t('cloud.downloading')}
              progress={running.progress}
            />
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={running.cancel}
            />
          </>
        )
      }
    >
      <Content onChoose={setChosen} />
      <CloudBackupSheet
        backup={chosen}
        onRestore={start}
        onClose={() => setChosen(undefined)}
      />
    </Screen>
  );
}
