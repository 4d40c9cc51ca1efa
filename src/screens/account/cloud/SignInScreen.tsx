import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Me } from '../../../api/schemas';
import { Logo } from '../../../components/Logo';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Divider, Screen, Stack, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useCore } from '../../../hooks/useCore';
import { useAttempt, useToast } from '../../../hooks/useFeedback';
import type { ScreenProps } from '../../../navigation/routes';
import { GUTTER } from '../../../theme';
import { signIn, signInWithPlatform } from '../../../usecases/cloud/session';
import { AddEmailScreen } from './AddEmailScreen';
import { EmailCodeForm } from './EmailCodeForm';
import { Hero } from './Hero';
import { PlatformButton } from './PlatformButton';

function Or() {
  const { t } = useTranslation();
  const line = (
    <Stack fill>
      <Divider />
    </Stack>
  );
  return (
    <Stack row gap={GUTTER}>
      {line}
      <Text preset="detail" color="muted">
        {t('signIn.or')}
      </Text>
      {line}
    </Stack>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const toast = useToast();
  const expired = useAccount()?.expired;
  const [invited, setInvited] = useState(false);

  function onSignedIn({ providers }: Me) {
    toast({ message: t('signIn.done') });
    if (!providers.includes('email')) setInvited(true);
    else if (navigation.isFocused()) navigation.goBack();
  }

  const platform = useMutation({
    mutationFn: () => signInWithPlatform(core),
    onSuccess: onSignedIn,
  });

  // On this route, so that whoever opened Sign-in waits for the answer too.
  if (invited) return <AddEmailScreen />;
  return (
    <Screen scroll>
      <Hero
        picture={<Logo />}
        title={t(expired ? 'account.expired' : 'signIn.title')}
        message={t(expired ? 'account.expiredHint' : 'signIn.intro')}
      />
      <OfflineBanner />
      <EmailCodeForm
        firstChoice={
          <>
            <PlatformButton
              busy={platform.isPending}
              onPress={() => attempt(platform.mutateAsync)}
            />
            <Or />
          </>
        }
        onCode={proof =>
          signIn(core, { provider: 'email', ...proof }).then(onSignedIn)
        }
      />
      <Text preset="detail" color="muted" align="center">
        {t('signIn.footnote')}
      </Text>
    </Screen>
  );
}
