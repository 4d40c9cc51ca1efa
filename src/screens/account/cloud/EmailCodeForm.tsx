import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { codeSchema, emailSchema, type CodeProof } from '../../../api/schemas';
import { Notice, Panel } from '../../../components/ui';
import { toAsciiDigits } from '../../../domain/contact/normalize';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCore } from '../../../hooks/useCore';
import { useAttempt, useToast } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { requestCode } from '../../../usecases/cloud/session';
import { LinkRow } from './LinkRow';
import { OneFieldForm } from './OneFieldForm';

/** An Arabic or Japanese keypad types digits of its own. */
const typedCodeSchema = z.string().transform(toAsciiDigits).pipe(codeSchema);

interface EmailCodeFormProps {
  /** A way that comes before the address, shown until a code has been sent. */
  firstChoice?: ReactNode;
  onCode(proof: CodeProof): Promise<unknown>;
}

/** Asks for an address, mails it a code, and asks for that code. */
export function EmailCodeForm({ firstChoice, onCode }: EmailCodeFormProps) {
  const { t } = useTranslation();
  const core = useCore();
  const { language, formats } = useLocale();
  const attempt = useAttempt();
  const toast = useToast();
  const [challenge, setChallenge] = useState<string>();
  const mail = useMutation({
    mutationFn: (address: string) => requestCode(core, address, language),
    onSuccess: sent => setChallenge(sent.challenge),
  });
  const email = mail.variables ?? '';
  const sentMessage = t('signIn.codeSent', { email: formats.ltr(email) });
  useAnnouncement(challenge !== undefined && sentMessage);

  async function resend() {
    await mail.mutateAsync(email);
    toast({ message: t('signIn.resent') });
  }

  if (challenge === undefined) {
    return (
      <Panel>
        {firstChoice}
        <OneFieldForm
          label={t('signIn.email')}
          defaultValue={email}
          inputMode="email"
          autoComplete="email"
          enterKeyHint="send"
          schema={emailSchema}
          invalid={t('signIn.emailInvalid')}
          button={{
            label: t('signIn.sendCode'),
            variant: firstChoice ? 'soft' : 'primary',
          }}
          onSubmit={mail.mutateAsync}
        />
      </Panel>
    );
  }
  return (
    <Panel>
      <Notice tone="accent" icon="mail-outline" message={sentMessage} />
      <OneFieldForm
        key={challenge}
        eager
        autoFocus
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        schema={typedCodeSchema}
        invalid={t('signIn.codeInvalid')}
        button={{ label: t('signIn.verify') }}
        onSubmit={code => onCode({ challenge, code })}
      />
      <LinkRow
        links={[
          {
            label: t('signIn.resend'),
            busy: mail.isPending,
            onPress: () => attempt(resend),
          },
          {
            label: t('signIn.changeEmail'),
            onPress: () => setChallenge(undefined),
          },
        ]}
      />
    </Panel>
  );
}
