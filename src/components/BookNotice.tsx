import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useBook, useCore } from '../hooks/useCore';
import { refreshBook } from '../sync/watchBook';
import { Notice } from './ui';

/** Says so when the app does not see the whole address book. Else it is nothing. */
export function BookNotice({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const core = useCore();
  const failed = useBook(book => book.status === 'failed');
  const limited = useBook(book => book.access === 'limited');
  if (!failed && !limited) return null;
  return (
    <View style={style}>
      {failed ? (
        <Notice
          tone="danger"
          title={t('book.failed')}
          message={t('book.failedHint')}
          actions={[
            { label: t('common.retry'), onPress: () => refreshBook(core) },
          ]}
        />
      ) : (
        <Notice
          tone="warning"
          title={t('book.limited')}
          message={t('book.limitedHint')}
          actions={[
            {
              label: t('common.openSettings'),
              onPress: core.services.device.openSettings,
            },
          ]}
        />
      )}
    </View>
  );
}
