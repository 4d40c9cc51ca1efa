import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { displayName } from '../../../../app.json';
import {
  Button,
  Deferred,
  EmptyState,
  ProgressState,
  Screen,
} from '../../../components/ui';
import { useCore } from '../../../hooks/useCore';
import { useImportFile } from '../../../hooks/useImportFile';
import { useRestorePreview } from '../../../hooks/useRestorePreview';
import {
  useRestoreReview,
  type Previewed,
} from '../../../hooks/useRestoreReview';
import { describeError } from '../../../i18n/translator';
import type { ScreenProps } from '../../../navigation/routes';
import {
  discardCopy,
  type RestoreSource,
} from '../../../usecases/restore/openRestoreFile';
import { Overview } from './Overview';
import { PartList } from './PartList';
import { useParts, type Part } from './parts';
import { SourceHeader } from './SourceHeader';

const Pages = createNativeStackNavigator<{
  RestoreOverview: undefined;
  RestorePart: { part: Part };
}>();

/** The overview and its lists share the choices, so they have a stack of their own. */
const Review = memo(function Review(previewed: Previewed) {
  const review = useRestoreReview(previewed);
  const parts = useParts(previewed);
  return (
    <Pages.Navigator screenOptions={{ headerShown: false, title: displayName }}>
      <Pages.Screen name="RestoreOverview">
        {({ navigation }) => (
          <Overview
            review={review}
            parts={parts}
            onOpen={part => navigation.navigate('RestorePart', { part })}
          />
        )}
      </Pages.Screen>
      <Pages.Screen name="RestorePart">
        {({ route: { params } }) => (
          <PartList {...params} review={review} people={parts[params.part]} />
        )}
      </Pages.Screen>
    </Pages.Navigator>
  );
});

function Restore({ source }: { source: RestoreSource }) {
  const { t } = useTranslation();
  const { purpose } = source;
  const { file, preview, progress, failed } = useRestorePreview(source);
  const pickAnother = useImportFile(
    purpose === 'group' ? purpose : 'import',
    'replace',
  );
  const isEmpty = file?.cards.length === 0;
  if (file && preview && !failed && !isEmpty) {
    return <Review {...{ source, file, preview }} />;
  }

  const anotherFile = purpose !== 'restore' && (
    <Button label={t('restore.anotherFile')} onPress={pickAnother} />
  );
  return (
    <Screen scroll title={t(`restore.titles.${purpose}`)}>
      <SourceHeader source={source} file={file} />
      {failed ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t(file ? 'book.failed' : 'restore.refused')}
          message={describeError(t, failed.error)}
        >
          {(!file && anotherFile) || (
            <Button
              label={t('common.retry')}
              onPress={() => failed.refetch()}
            />
          )}
        </EmptyState>
      ) : isEmpty ? (
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t('restore.empty')}
        >
          {anotherFile}
        </EmptyState>
      ) : (
        <ProgressState
          label={t(file ? 'restore.comparing' : 'restore.reading')}
          progress={progress}
        />
      )}
    </Screen>
  );
}

/** Says what restoring or importing a file will do, and then does it. */
export function RestoreScreen({ route, navigation }: ScreenProps<'Restore'>) {
  const core = useCore();
  const { file, positions } = route.params;
  useEffect(
    () => navigation.addListener('beforeRemove', () => discardCopy(core, file)),
    [core, file, navigation],
  );
  return (
    <Deferred>
      <Restore key={`${file.path} ${positions}`} source={route.params} />
    </Deferred>
  );
}
