import { useTranslation } from 'react-i18next';
import { IconBadge, Stack, Text } from '../../../components/ui';
import { useFormats } from '../../../hooks/useLocale';
import { GUTTER } from '../../../theme';
import type {
  RestoreFile,
  RestoreSource,
} from '../../../usecases/restore/openRestoreFile';

const ICONS = {
  restore: 'archive-outline',
  import: 'document-text-outline',
  group: 'people-outline',
} as const;

interface SourceHeaderProps {
  source: RestoreSource;
  /** Undefined until it has been read. */
  file?: RestoreFile;
}

export function SourceHeader({ source, file }: SourceHeaderProps) {
  const { t } = useTranslation();
  const format = useFormats();
  return (
    <Stack accessible row gap={GUTTER}>
      <IconBadge name={ICONS[source.purpose]} size={48} />
      <Stack fill gap={0}>
        <Text preset="strong" numberOfLines={2}>
          {format.inline(file?.groupName ?? source.file.name)}
        </Text>
        {file && (
          <Text preset="detail" color="muted">
            {t(source.positions ? 'restore.chosen' : 'common.contactCount', {
              count: file.cards.length,
            })}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
