import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BookNotice } from '../../../components/BookNotice';
import { ContactChecklist } from '../../../components/ContactChecklist';
import {
  Button,
  EmptyState,
  ProgressState,
  Screen,
  Skeleton,
} from '../../../components/ui';
import {
  useBackupContents,
  type BackupPart,
  type BackupPerson,
} from '../../../hooks/useBackupContents';
import { useBackups } from '../../../hooks/useBackups';
import { useCore } from '../../../hooks/useCore';
import { useFormats } from '../../../hooks/useLocale';
import { useSelection } from '../../../hooks/useSelection';
import { describeError } from '../../../i18n/translator';
import { useRoutes, type ScreenProps } from '../../../navigation/routes';
import type { Backup } from '../../../repositories/backupCatalog';
import { space } from '../../../theme';
import { backupFile } from '../../../usecases/backups/catalog';
import { PartChips } from './PartChips';
import { PeopleList } from './PeopleList';
import { PersonSheet } from './PersonSheet';

function Contents({ backup, start }: { backup: Backup; start: BackupPart }) {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const routes = useRoutes();
  const { progress, file, changes, peopleIn, fateOf } =
    useBackupContents(backup);
  const [part, setPart] = useState(start);
  const [opened, setOpened] = useState<BackupPerson>();
  const [isSelecting, setSelecting] = useState(false);
  const selection = useSelection();
  const people = peopleIn(part);
  const canRestore =
    people !== undefined && people.length > 0 && part !== 'added';

  function stopSelecting() {
    setSelecting(false);
    selection.setMany(selection.keys, false);
  }

  const restore = (positions?: number[]) =>
    routes.navigate('Restore', {
      file: backupFile(core, backup),
      purpose: 'restore',
      positions,
    });

  function footer(shown: readonly BackupPerson[]) {
    if (part === 'all' && !isSelecting) {
      return (
        <Button label={t('backup.restoreAll')} onPress={() => restore()} />
      );
    }
    const positions = shown
      .filter(({ id }) => !isSelecting || selection.keys.has(id))
      .flatMap(({ saved }) => saved?.position ?? []);
    return (
      <Button
        label={t('backup.bringBack', { count: positions.length })}
        disabled={positions.length === 0}
        onPress={() => restore(positions)}
      />
    );
  }

  function body() {
    const failed = [file, changes].find(query => query.isError);
    if (!people && failed) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t(file.isError ? 'backup.unreadable' : 'backup.notCompared')}
          message={describeError(t, failed.error)}
        >
          <Button label={t('common.retry')} onPress={() => failed.refetch()} />
        </EmptyState>
      );
    }
    if (file.isPending) {
      return <ProgressState label={t('backup.opening')} progress={progress} />;
    }
    if (!people) return <Skeleton />;
    if (people.length === 0) {
      return (
        <EmptyState icon="people-outline" title={t(`backup.nobody.${part}`)} />
      );
    }
    return isSelecting ? (
      <ContactChecklist cards={people} selection={selection} />
    ) : (
      <PeopleList
        key={part}
        shown={part}
        people={people}
        fateOf={fateOf}
        onOpen={setOpened}
      />
    );
  }

  return (
    <Screen
      title={format.dayAndTime(backup.createdAt)}
      footer={canRestore && footer(people)}
      actions={
        canRestore && (
          <Button
            compact
            variant="plain"
            label={t(isSelecting ? 'common.cancel' : 'backup.select')}
            onPress={() => (isSelecting ? stopSelecting() : setSelecting(true))}
          />
        )
      }
    >
      <BookNotice style={styles.notice} />
      {file.isSuccess && (
        <PartChips
          value={part}
          countOf={each => peopleIn(each)?.length}
          onChange={chosen => {
            stopSelecting();
            setPart(chosen);
          }}
        />
      )}
      {body()}
      <PersonSheet
        {...(opened && fateOf(opened))}
        onBringBack={position => restore([position])}
        onClose={() => setOpened(undefined)}
      />
    </Screen>
  );
}

/** One backup: who is in it, what has changed since, and bringing people back. */
export function BackupScreen({ route }: ScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const { id, part = 'all' } = route.params;
  const backup = useBackups().find(each => each.id === id);
  return backup ? (
    <Contents key={id} backup={backup} start={part} />
  ) : (
    <Screen>
      <EmptyState
        icon="archive-outline"
        tone="neutral"
        title={t('backup.gone')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
