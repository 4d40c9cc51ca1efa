import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCore } from '../../hooks/useCore';
import { useAsk } from '../../hooks/useFeedback';
import { useRoutes } from '../../navigation/routes';

function worstOf(names: string[]) {
  if (names.includes('favorites') || names.includes('groups'))
    return 'starsOrGroups';
  return names.includes('journal') ? 'journal' : 'other';
}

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
    ask({
      icon: 'bandage-outline',
      tone: 'warning',
      title: t('damaged.title'),
      message: t(`damaged.${worstOf(damaged)}`),
      confirm: t('damaged.openBackups'),
      decline: t('common.close'),
    }).then(confirmed => confirmed && routes.navigate('Backups'));
  }, [ask, damaged, damagedRecords, routes, t]);

  return null;
}
