import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactRow } from '../../../components/ContactRow';
import { SearchablePeople } from '../../../components/SearchablePeople';
import { Badge } from '../../../components/ui';
import type {
  BackupPart,
  BackupPerson,
  Fate,
} from '../../../hooks/useBackupContents';
import type { RowMatch } from '../../../hooks/useContactSearch';
import { useFormats } from '../../../hooks/useLocale';
import { describeChanges } from './describeChanges';

const TONES = { deleted: 'danger', changed: 'info', added: 'accent' } as const;

interface PeopleListProps {
  shown: BackupPart;
  people: readonly BackupPerson[];
  fateOf(person: BackupPerson): Fate;
  onOpen(person: BackupPerson): void;
}

/** People of a backup to search, each with what has become of them. */
export function PeopleList({ shown, people, fateOf, onOpen }: PeopleListProps) {
  const { t } = useTranslation();
  const format = useFormats();

  function renderRow(person: BackupPerson, match?: RowMatch) {
    const { part, was, now } = fateOf(person);
    const changes = was && now && describeChanges(was, now, t, format);
    return (
      <ContactRow
        card={person}
        match={match}
        subtitle={changes?.map(change => change.title).join(' · ')}
        trailing={
          part && part !== shown ? (
            <View>
              <Badge tone={TONES[part]} label={t(`backup.badges.${part}`)} />
            </View>
          ) : undefined
        }
        onPress={() => onOpen(person)}
      />
    );
  }

  return <SearchablePeople cards={people} renderRow={renderRow} />;
}
