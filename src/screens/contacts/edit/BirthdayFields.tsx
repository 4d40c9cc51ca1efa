import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Panel, Section, Stack, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormats } from '../../../hooks/useLocale';
import { ChipChoices } from './ChipChoices';
import { FormField, useFormField } from './FormField';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1));

/** Three fields rather than the system's date picker, which insists on a year. */
export function BirthdayFields() {
  const { t } = useTranslation();
  const format = useFormats();
  const day = useFormField('birthday.day');
  const month = useFormField('birthday.month');
  const year = useFormField('birthday.year');
  const parts = [day, month, year];
  const error = parts.find(part => part.error)?.error;
  useAnnouncement(error ?? false);
  return (
    <Section title={t('fields.birthday')}>
      <Panel>
        {error && (
          <Text role="alert" preset="detail" color="danger">
            {error}
          </Text>
        )}
        <Stack row wrap style={styles.parts}>
          <Stack style={styles.day}>
            <FormField
              name="birthday.day"
              label={t('edit.day')}
              inputMode="numeric"
              maxLength={2}
              error={day.error && ''}
            />
          </Stack>
          <ChipChoices
            title={t('edit.month')}
            value={month.value}
            options={MONTHS}
            nameOf={option => format.month(Number(option))}
            onChange={month.onChange}
          />
          <Stack style={styles.year}>
            <FormField
              name="birthday.year"
              label={t('edit.year')}
              inputMode="numeric"
              maxLength={4}
              error={year.error && ''}
            />
          </Stack>
        </Stack>
        {parts.some(part => part.value !== '') && (
          <Button
            compact
            variant="plain"
            label={t('edit.remove.birthday')}
            onPress={() => parts.forEach(part => part.onChange(''))}
          />
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-end' },
  day: { flexGrow: 1, flexBasis: 64 },
  year: { flexGrow: 2, flexBasis: 120 },
});
