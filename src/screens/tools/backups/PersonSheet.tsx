import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { CardFields } from '../../../components/CardFields';
import {
  Badge,
  Button,
  RowGroup,
  Sheet,
  Stack,
  Text,
} from '../../../components/ui';
import {
  placementOf,
  type Version,
} from '../../../domain/changes/compareCards';
import type { Fate } from '../../../hooks/useBackupContents';
import { useFormats } from '../../../hooks/useLocale';
import { GUTTER, space } from '../../../theme';
import { describeChanges } from './describeChanges';

const SIDES = ['was', 'now'] as const;

function Changes(versions: { was: Version; now: Version }) {
  const { t } = useTranslation();
  const format = useFormats();
  return (
    <RowGroup>
      {describeChanges(versions.was, versions.now, t, format).map(change => (
        <Stack
          key={change.title}
          accessible
          gap={space.xs}
          style={styles.change}
        >
          <Text preset="label">{change.title}</Text>
          {SIDES.map(side => (
            <Stack key={side} row gap={GUTTER}>
              <View style={styles.side}>
                <Badge
                  tone={side === 'now' ? 'info' : 'neutral'}
                  label={t(`backup.${side}`)}
                />
              </View>
              <Stack fill>
                {change.field === 'photo' && versions[side].card.photo ? (
                  <Avatar card={versions[side].card} />
                ) : (
                  <Text color={change[side].length > 0 ? 'text' : 'muted'}>
                    {change[side].join('\n') || t('backup.noValue')}
                  </Text>
                )}
              </Stack>
            </Stack>
          ))}
        </Stack>
      ))}
    </RowGroup>
  );
}

function Details({ version }: { version: Version }) {
  const { t } = useTranslation();
  const format = useFormats();
  const { starred, groups, accounts } = placementOf(version);
  return (
    <>
      <Stack row gap={GUTTER}>
        <Avatar card={version.card} size={56} />
        <Stack row wrap fill gap={space.xs}>
          {starred && (
            <Badge icon="star" tone="accent" label={t('tabs.Favorites')} />
          )}
          {groups.map((name, i) => (
            <Badge key={i} icon="people-outline" label={name} />
          ))}
          {accounts.map((name, i) => (
            <Badge
              key={i}
              icon="albums-outline"
              label={format.account({ name })}
            />
          ))}
        </Stack>
      </Stack>
      <CardFields card={version.card} />
    </>
  );
}

interface PersonSheetProps extends Fate {
  onBringBack(position: number): void;
  onClose(): void;
}

/** One card of a backup, and what has happened to it. Open while there is a card. */
export function PersonSheet({
  part,
  was,
  now,
  onBringBack,
  onClose,
}: PersonSheetProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const version = was ?? now;
  return (
    <Sheet
      visible={version !== undefined}
      onClose={onClose}
      title={version ? format.name(version.card) : ''}
      subtitle={t(part ? `backup.since.${part}` : 'backup.inBackup')}
    >
      {was && now && <Changes was={was} now={now} />}
      {was && (
        <Button
          icon="arrow-undo-outline"
          variant={part ? 'primary' : 'soft'}
          label={t('backup.bringBackOne')}
          onPress={() => {
            onClose();
            onBringBack(was.position);
          }}
        />
      )}
      {was && now && (
        <Text role="heading" preset="label" color="muted">
          {t('backup.inBackup')}
        </Text>
      )}
      {version && <Details version={version} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: space.md, paddingVertical: GUTTER },
  side: { minWidth: 56, maxWidth: '40%' },
});
