import { useTranslation } from 'react-i18next';
import { daysUntilBirthday } from '../domain/contact/birthday';
import type { Card } from '../domain/contact/types';
import { useToday } from '../hooks/useToday';
import { Badge } from './ui';

const DAYS_OF_NOTICE = 7;

/** Nothing, unless the birthday is within a week. */
export function BirthdayBadge({ card: { birthday } }: { card: Card }) {
  const { t } = useTranslation();
  const today = useToday();
  const count = birthday ? daysUntilBirthday(birthday, today) : Infinity;
  if (count > DAYS_OF_NOTICE) return null;
  const label =
    [t('birthdaySoon.today'), t('birthdaySoon.tomorrow')][count] ??
    t('birthdaySoon.inDays', { count });
  return <Badge icon="gift" tone="warning" label={label} />;
}
