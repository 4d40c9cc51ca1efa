import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { displayName } from '../../../app.json';
import { Logo } from '../../components/Logo';
import {
  Row,
  RowGroup,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { useCore } from '../../hooks/useCore';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';

const PRIVACY = [
  ['phone-portrait-outline', 'onPhone'],
  ['cloud-outline', 'account'],
  ['eye-off-outline', 'tracking'],
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const { device } = useCore().services;
  return (
    <Screen scroll title={t('about.title')}>
      <Stack gap={space.xs} style={styles.hero}>
        <Logo />
        <Text preset="title">{displayName}</Text>
        <Text preset="detail" color="muted">
          {t('about.version', { version: device.appVersion })}
        </Text>
        <Text color="secondary" align="center">
          {t('about.promise')}
        </Text>
      </Stack>
      <Section title={t('about.privacy')}>
        <RowGroup>
          {PRIVACY.map(([icon, topic]) => (
            <Row
              key={topic}
              icon={icon}
              title={t(`about.${topic}Title`)}
              subtitle={t(`about.${topic}Text`)}
              style={styles.topic}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon="document-text-outline"
          title={t('about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', padding: space.sm },
  topic: { alignItems: 'flex-start', paddingVertical: space.md },
});
