import type { TFunction } from 'i18next';
import {
  fieldChanges,
  placementOf,
  type Version,
} from '../../../domain/changes/compareCards';
import type { CardField } from '../../../domain/contact/card';
import type { Card } from '../../../domain/contact/types';
import { describeField } from '../../../i18n/describeField';
import type { Formats } from '../../../i18n/formats';

interface DescribedChange {
  field?: CardField;
  title: string;
  was: string[];
  now: string[];
}

/** Each field, mark and account that differs between two versions, in words. */
export function describeChanges(
  was: Version,
  now: Version,
  t: TFunction,
  format: Formats,
): DescribedChange[] {
  const yesOrNo = (value: unknown) => [t(value ? 'backup.yes' : 'backup.no')];

  const valuesOf = (field: CardField, card: Card) =>
    field === 'isCompany'
      ? yesOrNo(card.isCompany)
      : describeField(field, card, format).map(({ label, text, ltr }) =>
          [ltr ? format.ltr(text) : text, label].filter(Boolean).join(' · '),
        );

  function marksOf(version: Version) {
    const { starred, groups, accounts } = placementOf(version);
    return [
      { title: t('tabs.Favorites'), values: yesOrNo(starred) },
      { title: t('tabs.Groups'), values: groups },
      {
        title: t('backup.account'),
        values: accounts.map(name => format.account({ name })),
      },
    ];
  }

  const today = marksOf(now);
  return [
    ...fieldChanges(was, now).map(change => ({
      field: change.field,
      title: t(`fields.${change.field}`),
      was: valuesOf(change.field, change.was),
      now: valuesOf(change.field, change.now),
    })),
    ...marksOf(was)
      .map(({ title, values }, i) => ({
        title,
        was: values,
        now: today[i].values,
      }))
      .filter(change => change.was.join('\n') !== change.now.join('\n')),
  ];
}
