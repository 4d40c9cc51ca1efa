import { useTranslation } from 'react-i18next';
import { BookNotice } from '../../components/BookNotice';
import {
  Deferred,
  IconButton,
  Row,
  RowGroup,
  Screen,
  Section,
} from '../../components/ui';
import { useImportFile } from '../../hooks/useImportFile';
import { useRoutes } from '../../navigation/routes';
import { BackupStatusCard } from './backups/BackupStatusCard';
import { CleanupSummary } from './cleanup/CleanupSummary';

export function ToolsScreen() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const importFile = useImportFile('import');
  return (
    <Screen
      scroll
      title={t('tabs.Tools')}
      actions={
        <IconButton
          icon="settings-outline"
          variant="secondary"
          label={t('settings.title')}
          onPress={() => routes.navigate('Settings')}
        />
      }
    >
      <Deferred>
        <BackupStatusCard />
        <BookNotice />
        <CleanupSummary />
        <Section title={t('tools.organize')}>
          <RowGroup>
            <Row
              icon="archive-outline"
              title={t('tools.backups')}
              subtitle={t('tools.backupsHint')}
              onPress={() => routes.navigate('Backups')}
            />
            <Row
              icon="download-outline"
              title={t('tools.import')}
              subtitle={t('tools.importHint')}
              onPress={() => importFile()}
            />
            <Row
              icon="swap-horizontal-outline"
              title={t('tools.move')}
              subtitle={t('tools.moveHint')}
              onPress={() => routes.navigate('Move')}
            />
            <Row
              icon="time-outline"
              title={t('tools.recentChanges')}
              subtitle={t('tools.recentChangesHint')}
              onPress={() => routes.navigate('RecentChanges')}
            />
          </RowGroup>
        </Section>
      </Deferred>
    </Screen>
  );
}
