import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconButton,
  Panel,
  Section,
  Stack,
} from '../../../components/ui';
import type { ContactForm } from '../../../domain/editing/contactForm';
import { space } from '../../../theme';
import { FormField } from './FormField';
import { LabelPicker } from './LabelPicker';

const LISTS = {
  phones: {
    inputMode: 'tel',
    labels: [
      'mobile',
      'home',
      'work',
      'main',
      'workMobile',
      'homeFax',
      'workFax',
      'pager',
      'other',
    ],
  },
  emails: { inputMode: 'email', labels: ['home', 'work', 'school', 'other'] },
} as const;

/** The phones or the emails of the form, each with its label. */
export function LabeledRows({ list }: { list: keyof typeof LISTS }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<ContactForm, typeof list>({
    name: list,
  });
  const { inputMode, labels } = LISTS[list];
  const unusedLabel =
    labels.find(label => fields.every(row => row.label !== label)) ?? 'other';
  return (
    <Section title={t(`fields.${list}`)}>
      <Panel style={styles.panel}>
        {fields.map(({ id }, index) => (
          <Stack key={id} gap={space.xs}>
            <LabelPicker name={`${list}.${index}.label`} labels={labels} />
            <FormField
              hideLabel
              name={`${list}.${index}.value`}
              label={t(`fields.${list}`)}
              inputMode={inputMode}
              autoCapitalize="none"
              ltr
              trailing={
                <IconButton
                  icon="remove-circle-outline"
                  color="danger"
                  label={t(`edit.remove.${list}`)}
                  onPress={() => remove(index)}
                />
              }
            />
          </Stack>
        ))}
        <Button
          compact
          variant="plain"
          icon="add-circle-outline"
          label={t(`edit.add.${list}`)}
          onPress={() =>
            append(
              { label: unusedLabel, value: '' },
              { focusName: `${list}.${fields.length}.value` },
            )
          }
        />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingVertical: space.sm },
});
