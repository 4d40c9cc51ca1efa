import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../../components/ContactRow';
import { IconButton, Text } from '../../../components/ui';
import { useFormats } from '../../../hooks/useLocale';
import type { RestoreReview } from '../../../hooks/useRestoreReview';
import type { Listed, Part } from './parts';
import { useWording } from './useWording';

const MOST_LINES = 5;

interface PersonRowProps {
  review: RestoreReview;
  part: Part;
  person: Listed;
  onOpen(person: Listed): void;
}

/** A card with what was found about it. It has a tick if it is to be written. */
export function PersonRow({ review, part, person, onOpen }: PersonRowProps) {
  const { t } = useTranslation();
  const format = useFormats();
  const wording = useWording();
  const { entry, doubtful } = person;
  const replacement = person.present?.replacement;

  function findings() {
    if (part === 'remarks') return wording.remarks(entry);
    if (replacement) {
      const fields = wording.changes(replacement).map(({ title }) => title);
      return [[...new Set(fields)].join(' · ')];
    }
    if (!doubtful) return undefined;
    const name = format.name(doubtful.lookalikes[0]);
    return [t('restore.resembles', { name }), wording.doubts(doubtful)[0]];
  }

  const lines = findings();
  const subtitle = lines && (
    <Text
      preset="detail"
      color="muted"
      numberOfLines={part === 'doubtful' ? undefined : MOST_LINES}
    >
      {lines.join('\n')}
    </Text>
  );
  const isNew = part === 'missing' || part === 'doubtful';
  const written = isNew ? entry : review.choices.replace && replacement;
  const open = () => onOpen(person);
  if (!written) {
    return <ContactRow card={entry.card} subtitle={subtitle} onPress={open} />;
  }
  return (
    <ContactRow
      card={entry.card}
      subtitle={subtitle}
      checked={!review.skipping.keys.has(written.position)}
      onPress={() => review.skipping.toggle(written.position)}
      beside={
        <IconButton
          icon="information-circle-outline"
          color="muted"
          label={t('restore.details', { name: format.name(entry.card) })}
          onPress={open}
        />
      }
    />
  );
}
