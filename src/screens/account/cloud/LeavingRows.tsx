import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Notice, Row, RowGroup } from '../../../components/ui';
import { useCloudGate } from '../../../hooks/useAccount';
import { useCore } from '../../../hooks/useCore';
import { useAsk, useAttempt, useToast } from '../../../hooks/useFeedback';
import { useTheme } from '../../../theme';
import {
  deleteAccount,
  deleteCloudData,
} from '../../../usecases/cloud/deleteFromCloud';
import { signOut } from '../../../usecases/cloud/session';

const WAYS = {
  signOut: { icon: 'log-out-outline', tone: 'neutral', run: signOut },
  deleteData: { icon: 'trash-outline', tone: 'danger', run: deleteCloudData },
  deleteAccount: {
    icon: 'person-remove-outline',
    tone: 'danger',
    run: deleteAccount,
  },
} as const;

function LeavingRow({ way }: { way: keyof typeof WAYS }) {
  const { icon, tone, run } = WAYS[way];
  const { t } = useTranslation();
  const { colors } = useTheme();
  const core = useCore();
  const gate = useCloudGate();
  const ask = useAsk();
  const attempt = useAttempt();
  const toast = useToast();
  const leave = useMutation({
    mutationFn: () => gate(() => run(core)),
    onSuccess: () => toast({ message: t(`account.${way}Done`) }),
  });

  async function confirm() {
    const confirmed = await ask({
      icon,
      tone,
      title: t(`account.${way}Title`),
      message: t(`account.${way}Message`),
      details: way === 'deleteAccount' && (
        <Notice tone="warning" message={t('account.cancelSeparately')} />
      ),
      confirm: t(`account.${way}`),
    });
    if (confirmed) await attempt(leave.mutateAsync);
  }

  return (
    <Row
      icon={icon}
      tone={tone}
      title={t(`account.${way}`)}
      disabled={leave.isPending}
      trailing={
        leave.isPending && (
          <ActivityIndicator aria-hidden color={colors.muted} />
        )
      }
      onPress={confirm}
    />
  );
}

/** Sign out, delete cloud data and delete the account, each behind a question. */
export function LeavingRows() {
  return (
    <RowGroup>
      <LeavingRow way="signOut" />
      <LeavingRow way="deleteData" />
      <LeavingRow way="deleteAccount" />
    </RowGroup>
  );
}
