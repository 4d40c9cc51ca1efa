import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  IconBadge,
  Panel,
  Stack,
  Text,
} from '../../../components/ui';
import type { BatchSummary } from '../../../domain/batches/plan';
import { useUndo } from '../../../hooks/useBatch';
import { useAsk } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { GUTTER, space } from '../../../theme';
import { KIND_ICONS } from './kindIcons';

export function ChangeCard({ batch }: { batch: BatchSummary }) {
  const { id, kind, state, done, total, names } = batch;
  const { t } = useTranslation();
  const format = useFormats();
  const ask = useAsk();
  const undo = useUndo();
  const isUndone = state === 'undone';
  const change = t(`batch.done.${kind}`, { count: done });
  const when = format.dayAndTime(batch.startedAt);
  const people = names.map(name => format.inline(name || t('common.noName')));
  if (done > names.length) {
    people.push(t('batch.more', { count: done - names.length }));
  }

  async function confirmUndo() {
    const confirmed = await ask({
      icon: KIND_ICONS.undo,
      title: t('recentChanges.confirmTitle'),
      message: t(`recentChanges.effects.${kind}`),
      confirm: t('common.undo'),
      // In several languages "Cancel" also means "Undo".
      decline: t('batch.leave'),
    });
    if (confirmed) await undo(id);
  }

  return (
    <Panel style={styles.card}>
      <Stack row gap={GUTTER} style={styles.head}>
        <IconBadge
          name={KIND_ICONS[kind]}
          tone={isUndone ? 'neutral' : 'accent'}
        />
        <Stack fill gap={2}>
          <Text preset="item" color={isUndone ? 'muted' : 'text'}>
            {change}
          </Text>
          <Text preset="detail" color="muted">
            {people.join(' · ')}
          </Text>
          {done < total && !isUndone && (
            <Badge
              tone="warning"
              label={t('batch.partlyDone', { done, total })}
            />
          )}
        </Stack>
      </Stack>
      <Stack row wrap style={styles.foot}>
        <Text preset="detail" color="muted">
          {when}
        </Text>
        {isUndone ? (
          <Badge icon={KIND_ICONS.undo} label={t('recentChanges.undone')} />
        ) : (
          <Button
            compact
            variant="soft"
            icon={KIND_ICONS.undo}
            label={t('common.undo')}
            aria-label={t('recentChanges.undoLabel', { change, when })}
            onPress={confirmUndo}
          />
        )}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.sm, paddingVertical: GUTTER },
  head: { alignItems: 'flex-start' },
  foot: { justifyContent: 'space-between' },
});
