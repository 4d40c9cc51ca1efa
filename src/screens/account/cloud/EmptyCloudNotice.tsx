import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useBackups } from '../../../hooks/useBackups';
import { useBook } from '../../../hooks/useCore';
import { useRoutes } from '../../../navigation/routes';
import { useEmptyCloud } from './useEmptyCloud';
import { usePlan } from './usePlan';

/** Warns a subscriber while nothing is in the cloud or on its way there. */
export function EmptyCloudNotice() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { active } = usePlan();
  const { isEmpty } = useEmptyCloud();
  const hasContacts = useBook(book => book.contacts.length > 0);
  const isOnItsWay = useBackups().some(({ state }) => state !== 'local');
  if (!active || !isEmpty || !hasContacts || isOnItsWay) return null;
  return (
    <Notice
      tone="warning"
      title={t('cloud.empty')}
      message={t('firstUpload.intro')}
      actions={[
        {
          label: t('upload.start'),
          onPress: () => routes.navigate('FirstUpload'),
        },
      ]}
    />
  );
}
