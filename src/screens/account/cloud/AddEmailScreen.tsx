import { useTranslation } from 'react-i18next';
import type { CodeProof } from '../../../api/schemas';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Button, Screen, Text } from '../../../components/ui';
import { useCloudGate } from '../../../hooks/useAccount';
import { useCore } from '../../../hooks/useCore';
import { useToast } from '../../../hooks/useFeedback';
import { useRoutes } from '../../../navigation/routes';
import { addEmail } from '../../../usecases/cloud/session';
import { CloudPicture } from './CloudPicture';
import { EmailCodeForm } from './EmailCodeForm';
import { Hero } from './Hero';

export function AddEmailScreen() {
  const { t } = useTranslation();
  const core = useCore();
  const routes = useRoutes();
  const gate = useCloudGate();
  const toast = useToast();

  async function add(proof: CodeProof) {
    await gate(() => addEmail(core, proof));
    toast({ message: t('addEmail.done') });
    if (routes.isFocused()) routes.goBack();
  }

  return (
    <Screen
      scroll
      actions={
        <Button
          compact
          variant="plain"
          label={t('common.later')}
          onPress={() => routes.goBack()}
        />
      }
    >
      <Hero
        picture={<CloudPicture />}
        title={t('addEmail.title')}
        message={t('addEmail.intro')}
      />
      <OfflineBanner />
      <EmailCodeForm onCode={add} />
      <Text preset="detail" color="muted" align="center">
        {t('addEmail.footnote')}
      </Text>
    </Screen>
  );
}
