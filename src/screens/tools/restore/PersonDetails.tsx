import { useTranslation } from 'react-i18next';
import { CardFields } from '../../../components/CardFields';
import { Notice, Row, RowGroup, Section, Sheet } from '../../../components/ui';
import type { Replacement } from '../../../domain/restore/types';
import { useFormats } from '../../../hooks/useLocale';
import type { Listed } from './parts';
import { useWording } from './useWording';

function Changes({ replacement }: { replacement: Replacement }) {
  const { t } = useTranslation();
  const wording = useWording();
  return (
    <Section title={t('restore.changes')}>
      <RowGroup>
        {wording.changes(replacement).map(({ title, was, now }, index) => (
          <Row
            key={index}
            title={title}
            subtitle={[
              ...was.map(value => t('restore.loses', { value })),
              ...now.map(value => t('restore.gains', { value })),
            ].join('\n')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function Findings({ entry, present, doubtful }: Listed) {
  const { t } = useTranslation();
  const format = useFormats();
  const wording = useWording();
  return (
    <>
      {doubtful && (
        <Notice
          tone="warning"
          icon="help-circle"
          title={t('restore.parts.doubtful')}
          message={wording.doubts(doubtful).join('\n')}
        />
      )}
      {wording.remarks(entry).map(remark => (
        <Notice key={remark} message={remark} />
      ))}
      {present?.replacement && <Changes replacement={present.replacement} />}
      <Section title={t('restore.inFile')}>
        <CardFields card={entry.card} />
      </Section>
      {doubtful?.lookalikes.map(contact => (
        <Section
          key={contact.id}
          title={t('restore.onPhone', { name: format.name(contact) })}
        >
          <CardFields card={contact} />
        </Section>
      ))}
    </>
  );
}

interface PersonDetailsProps {
  /** The sheet is open while there is one. */
  person?: Listed;
  onClose(): void;
}

/** A card of the file beside whom it resembles, or what it would overwrite. */
export function PersonDetails({ person, onClose }: PersonDetailsProps) {
  const format = useFormats();
  return (
    <Sheet
      visible={person !== undefined}
      title={person ? format.name(person.entry.card) : ''}
      onClose={onClose}
    >
      {person && <Findings {...person} />}
    </Sheet>
  );
}
