import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, RowGroup, Section, Stack } from '../../../components/ui';
import type { Exception } from '../../../domain/batches/plan';
import { useFormats } from '../../../hooks/useLocale';
import { space } from '../../../theme';

const REASONS = ['kept', 'incomplete', 'changed', 'readOnly'] as const;
const FIRST_SHOWN = 4;
const MORE_SHOWN = 50;

function People({ exceptions }: { exceptions: readonly Exception[] }) {
  const { t } = useTranslation();
  const format = useFormats();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const count = exceptions.length - shown;
  return (
    <RowGroup>
      {exceptions.slice(0, shown).map(({ name, fields }, index) => (
        <Row
          key={index}
          icon="person-outline"
          tone="neutral"
          title={format.inline(name || t('common.noName'))}
          subtitle={
            fields && (
              <Stack row wrap gap={space.xs}>
                {fields.map(field => (
                  <Badge
                    key={field}
                    tone="warning"
                    label={t(`fields.${field}`)}
                  />
                ))}
              </Stack>
            )
          }
        />
      ))}
      {count > 0 && (
        <Row
          icon="chevron-down"
          title={t('batch.more', { count })}
          trailing={null}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </RowGroup>
  );
}

/** Who did not end up as planned, under the reason why. */
export function ExceptionList({
  exceptions,
}: {
  exceptions: readonly Exception[];
}) {
  const { t } = useTranslation();
  return REASONS.map(reason => {
    const some = exceptions.filter(each => each.reason === reason);
    return (
      some.length > 0 && (
        <Section key={reason} title={t(`batch.exceptions.${reason}`)}>
          <People exceptions={some} />
        </Section>
      )
    );
  });
}
