import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo';
import {
  Button,
  EmptyState,
  Row,
  RowGroup,
  Stack,
  Text,
} from '../../components/ui';
import { useBook, useCore } from '../../hooks/useCore';
import { useAttempt } from '../../hooks/useFeedback';
import { GUTTER, space } from '../../theme';
import { requestAccess } from '../../usecases/book/requestAccess';

const BENEFITS = [
  ['git-merge-outline', 'merge'],
  ['shield-checkmark-outline', 'backup'],
  ['star-outline', 'reach'],
] as const;

function Welcome() {
  const { t } = useTranslation();
  return (
    <>
      <Stack gap={GUTTER} style={styles.hero}>
        <Logo />
        <Text role="heading" preset="title" align="center">
          {t('permission.title')}
        </Text>
        <Text color="muted" align="center">
          {t('permission.intro')}
        </Text>
      </Stack>
      <RowGroup>
        {BENEFITS.map(([icon, benefit]) => (
          <Row
            key={benefit}
            icon={icon}
            title={t(`permission.${benefit}Title`)}
            subtitle={t(`permission.${benefit}Text`)}
          />
        ))}
      </RowGroup>
      <Text preset="detail" color="muted" align="center">
        {t('permission.privacy')}
      </Text>
    </>
  );
}

export function PermissionScreen() {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const denied = useBook(book => book.access === 'denied');

  // Access may be granted in the system settings, which can restart the app.
  useEffect(() => {
    attempt(() => core.settings.change({ firstBackupDue: true }));
  }, [attempt, core]);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {denied ? (
          <EmptyState
            icon="lock-closed-outline"
            tone="warning"
            title={t('permission.deniedTitle')}
            message={t('permission.deniedIntro')}
          />
        ) : (
          <Welcome />
        )}
      </ScrollView>
      <Button
        style={styles.button}
        label={t(denied ? 'common.openSettings' : 'permission.continue')}
        onPress={() =>
          attempt(() =>
            denied ? core.services.device.openSettings() : requestAccess(core),
          )
        }
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    padding: space.md,
  },
  hero: { alignItems: 'center', paddingHorizontal: space.sm },
  button: { margin: space.md },
});
