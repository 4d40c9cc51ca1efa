import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Button, RowGroup, Screen, SwitchRow } from '../../../components/ui';
import { useCore, useSetting } from '../../../hooks/useCore';
import { useAttempt } from '../../../hooks/useFeedback';
import type { ScreenProps } from '../../../navigation/routes';
import { BackUpAndUpload } from './BackUpAndUpload';
import { CloudPicture } from './CloudPicture';
import { Hero } from './Hero';

/** Asks a subscriber for a first upload, since paying sends no contact anywhere. */
export function FirstUploadScreen({ navigation }: ScreenProps<'FirstUpload'>) {
  const { t } = useTranslation();
  const { settings } = useCore();
  const attempt = useAttempt();
  const leave = () => navigation.isFocused() && navigation.goBack();
  return (
    <Screen
      scroll
      footer={
        <>
          <BackUpAndUpload onDone={leave} />
          <Button variant="plain" label={t('common.later')} onPress={leave} />
        </>
      }
    >
      <Hero
        picture={<CloudPicture mark="upload" />}
        title={t('firstUpload.title')}
        message={t('firstUpload.intro')}
      />
      <OfflineBanner />
      <RowGroup>
        <SwitchRow
          icon="sync-outline"
          title={t('backups.autoSave')}
          subtitle={t('paywall.benefits.uploadTitle')}
          value={useSetting('autoSave')}
          onChange={autoSave => attempt(() => settings.change({ autoSave }))}
        />
      </RowGroup>
    </Screen>
  );
}
