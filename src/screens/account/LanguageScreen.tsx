import { useTranslation } from 'react-i18next';
import { ChoiceRow, RowGroup, Screen } from '../../components/ui';
import { useCore, useSetting } from '../../hooks/useCore';
import { useAttempt } from '../../hooks/useFeedback';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLanguage,
} from '../../i18n/languages';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { settings, services } = useCore();
  const attempt = useAttempt();
  const chosen = useSetting('language');
  const choice = (language: string) => ({
    radio: true,
    checked: language === chosen,
    onPress: () => attempt(() => settings.change({ language })),
  });
  return (
    <Screen scroll title={t('settings.language')}>
      <RowGroup role="radiogroup" aria-label={t('settings.language')}>
        <ChoiceRow
          title={t('settings.deviceLanguage')}
          subtitle={
            LANGUAGE_NAMES[resolveLanguage(services.device.languageTags())]
          }
          {...choice('system')}
        />
        {LANGUAGES.map(language => (
          <ChoiceRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            {...choice(language)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
