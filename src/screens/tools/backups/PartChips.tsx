import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipLine } from '../../../components/ui';
import {
  BACKUP_PARTS,
  type BackupPart,
} from '../../../hooks/useBackupContents';
import { useFormats } from '../../../hooks/useLocale';

interface PartChipsProps {
  value: BackupPart;
  /** Undefined while it is being counted. */
  countOf(part: BackupPart): number | undefined;
  onChange(part: BackupPart): void;
}

export function PartChips({ value, countOf, onChange }: PartChipsProps) {
  const { t } = useTranslation();
  const format = useFormats();

  function labelOf(part: BackupPart) {
    const name = t(`backup.parts.${part}`);
    const count = countOf(part);
    return count === undefined
      ? name
      : t('backup.partWithCount', { part: name, number: format.number(count) });
  }

  return (
    <View role="radiogroup" aria-label={t('backup.show')}>
      <ChipLine>
        {BACKUP_PARTS.map(part => (
          <Chip
            key={part}
            role="radio"
            label={labelOf(part)}
            selected={part === value}
            onPress={() => onChange(part)}
          />
        ))}
      </ChipLine>
    </View>
  );
}
