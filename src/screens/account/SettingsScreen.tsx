import { useTranslation } from 'react-i18next';
import {
  Row,
  RowGroup,
  Screen,
  Section,
  SegmentedControl,
} from '../../components/ui';
import { useBook, useCore, useSetting } from '../../hooks/useCore';
import { useAttempt } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/routes';
import { AccountSection } from './cloud/AccountSection';

const THEMES = [
  ['system', 'contrast-outline'],
  ['light', 'sunny-outline'],
  ['dark', 'moon-outline'],
] as const;

const SORT_ORDERS = ['givenName', 'familyName'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { settings, services } = useCore();
  const attempt = useAttempt();
  const { language } = useLocale();
  const limited = useBook(book => book.access === 'limited');
  return (
    <Screen scroll title={t('settings.title')}>
      <AccountSection />
      <Section title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          value={useSetting('theme')}
          options={THEMES.map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.themes.${value}`),
          }))}
          onChange={theme => attempt(() => settings.change({ theme }))}
        />
      </Section>
      <Section title={t('settings.sortBy')}>
        <SegmentedControl
          label={t('settings.sortBy')}
          value={useSetting('sortBy')}
          options={SORT_ORDERS.map(value => ({
            value,
            label: t(`fields.${value}`),
          }))}
          onChange={sortBy => attempt(() => settings.change({ sortBy }))}
        />
      </Section>
      <Section title={t('settings.general')}>
        <RowGroup>
          <Row
            icon="language-outline"
            title={t('settings.language')}
            subtitle={LANGUAGE_NAMES[language]}
            onPress={() => navigation.navigate('Language')}
          />
          <Row
            icon="key-outline"
            title={t('settings.access')}
            subtitle={t(
              limited ? 'settings.accessLimited' : 'settings.accessFull',
            )}
            onPress={() => attempt(services.device.openSettings)}
          />
          <Row
            icon="people-outline"
            title={t('settings.differentPeople')}
            subtitle={t('settings.differentPeopleHint')}
            onPress={() => navigation.navigate('DifferentPeople')}
          />
          <Row
            icon="information-circle-outline"
            title={t('about.title')}
            subtitle={t('about.version', {
              version: services.device.appVersion,
            })}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
