import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../hooks/useCore';
import { useAsk } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { isRightToLeft } from '../../i18n/languages';

/** Offers the restart that a phone needs when the language changes direction. */
export function RestartPrompt() {
  const { t } = useTranslation();
  const { services, writeLock } = useCore();
  const ask = useAsk();
  const { language, rtl } = useLocale();
  const needsRestart = isRightToLeft(language) !== rtl;

  const offer = useEffectEvent(async () => {
    const confirmed = await ask({
      icon: 'refresh',
      title: t('settings.restartTitle'),
      message: t('settings.restartMessage'),
      confirm: t('settings.restart'),
      decline: t('common.later'),
    });
    if (!confirmed) return;
    await writeLock.waitForUnlock();
    services.direction.restartApp();
  });

  useEffect(() => {
    if (needsRestart) offer();
  }, [needsRestart]);

  return null;
}
