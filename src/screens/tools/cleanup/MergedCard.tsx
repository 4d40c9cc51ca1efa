import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { CardFields } from '../../../components/CardFields';
import { Panel, Stack, Text } from '../../../components/ui';
import { NAME_FIELDS } from '../../../domain/contact/card';
import type { Contact } from '../../../domain/contact/types';
import type { MergePlan } from '../../../domain/merging/planMerge';
import { useBook } from '../../../hooks/useCore';
import { useFormats } from '../../../hooks/useLocale';
import { describeField, type FieldValue } from '../../../i18n/describeField';
import { GUTTER } from '../../../theme';
import { listAccounts } from './wording';

interface MergedCardProps {
  plan: MergePlan;
  /** The set's cards, in the order of their numbers. */
  numbered: readonly Contact[];
}

/** The contact that a merge would leave, with the card and account of each value. */
export function MergedCard({ plan, numbered }: MergedCardProps) {
  const { card, merge, sources, home } = plan;
  const { t } = useTranslation();
  const format = useFormats();
  const containers = useBook(book => book.containers);

  const origins = (
    what: 'from' | 'nameFrom' | 'photoFrom',
    positions: readonly number[] = [],
  ) =>
    Array.from(new Set(positions), at => (
      <Text key={at} preset="caption" color="accent">
        {t(`mergePreview.${what}`, {
          number:
            numbered.findIndex(({ id }) => id === sources[at].contactId) + 1,
          account: listAccounts([sources[at]], containers, format),
        })}
      </Text>
    ));

  function positionsOf({ field, label, text }: FieldValue) {
    const positions = merge.sources[field] ?? [];
    if (field === 'note')
      return positions.concat(merge.noted.map(({ source }) => source));
    const values = describeField(field, card, format);
    return positions.filter(
      (_, at) => values[at].text === text && values[at].label === label,
    );
  }

  return (
    <>
      <Panel>
        <Stack row gap={GUTTER}>
          <Avatar card={card} size={56} />
          <Stack fill gap={2}>
            <Text preset="heading">{format.name(card)}</Text>
            <Text preset="detail" color="muted">
              {t('mergePreview.savedIn', {
                account: format.inline(format.account(home)),
              })}
            </Text>
            {origins(
              'nameFrom',
              NAME_FIELDS.flatMap(field => merge.sources[field] ?? []),
            )}
            {origins('photoFrom', merge.sources.photo)}
          </Stack>
        </Stack>
      </Panel>
      <CardFields
        card={card}
        actionsOf={value => ({
          subtitle: (
            <>
              <Text preset="detail" color="muted">
                {value.label || t(`fields.${value.field}`)}
              </Text>
              {origins('from', positionsOf(value))}
            </>
          ),
        })}
      />
    </>
  );
}
