import { useTranslation } from 'react-i18next';
import { useOnline } from '../hooks/useCore';
import { Notice } from './ui';

/** For the screens that use the network. The rest of the app does not need it. */
export function OfflineBanner() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('common.offline')}
      message={t('common.offlineHint')}
    />
  );
}
