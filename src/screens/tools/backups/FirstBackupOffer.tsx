import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackUpNow } from '../../../hooks/useBackups';
import { useBook, useCore, useSetting } from '../../../hooks/useCore';
import { useAsk, useAttempt } from '../../../hooks/useFeedback';
import { useRoutes } from '../../../navigation/routes';
import { listBackups } from '../../../usecases/backups/catalog';

/** Offers a backup once, right after access has been granted. */
export function FirstBackupOffer() {
  const { t } = useTranslation();
  const core = useCore();
  const isDue = useSetting('firstBackupDue');
  const isReady = useBook(book => book.status === 'ready');
  const ask = useAsk();
  const attempt = useAttempt();
  const routes = useRoutes();
  const backUpNow = useBackUpNow();

  const offer = useEffectEvent(() =>
    attempt(async () => {
      await core.settings.change({ firstBackupDue: false });
      const count = core.book.getState().contacts.length;
      if (count === 0 || (await listBackups(core)).length > 0) return;
      const accepted = await ask({
        icon: 'shield-checkmark-outline',
        title: t('backupStatus.offerTitle'),
        message: t('backupStatus.offerMessage', { count }),
        confirm: t('backupStatus.backUpNow'),
        decline: t('common.later'),
      });
      if (!accepted) return;
      // The status card there shows the progress and the way to cancel.
      routes.navigate('Tabs', { screen: 'Tools' });
      await backUpNow();
    }),
  );

  useEffect(() => {
    if (isDue && isReady) offer();
  }, [isDue, isReady]);

  return null;
}
