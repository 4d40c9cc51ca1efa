import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCore } from '../../hooks/useCore';
import { useAsk } from '../../hooks/useFeedback';
import { useRoutes } from '../../navigation/routes';

/** Reports local records that could not be read and were set aside. */
export function DamagedRecordsPrompt() {
  const { t } = useTranslation();
  const { damagedRecords } = useCore();
  const damaged = useStore(damagedRecords);
  const ask = useAsk();
  const routes = useRoutes();

  useEffect(() => {
    if (damaged.length === 0) return;
    damagedRecords.setState([], true);
    const inBackups =
      damaged.includes('favorites') || damaged.includes('groups');
    ask({
      icon: 'bandage-outline',
      tone: 'warning',
      title: t('damaged.title'),
      message: t(inBackups ? 'damaged.starsOrGroups' : 'damaged.other'),
      confirm: t('damaged.openBackups'),
      decline: t('common.close'),
    }).then(confirmed => confirmed && routes.navigate('Backups'));
  }, [ask, damaged, damagedRecords, routes, t]);

  return null;
}
