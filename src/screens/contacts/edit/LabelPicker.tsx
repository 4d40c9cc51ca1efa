import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Dialog, TextField } from '../../../components/ui';
import { useFormats } from '../../../hooks/useLocale';
import { ChipChoices } from './ChipChoices';
import { useFormField, type TextPath } from './FormField';

/** Picks a standard label, or takes the user's own. */
export function LabelPicker({
  name,
  labels,
}: {
  name: TextPath;
  labels: readonly string[];
}) {
  const { t } = useTranslation();
  const format = useFormats();
  const { value, onChange } = useFormField(name);
  const [typing, setTyping] = useState(false);
  const [typed, setTyped] = useState('');

  function accept() {
    if (typed.trim() !== '') onChange(typed.trim());
    setTyping(false);
  }

  return (
    <>
      <ChipChoices
        title={t('edit.label')}
        value={value}
        options={[...new Set([...labels, value])].filter(Boolean)}
        nameOf={format.label}
        onChange={onChange}
        extra={close => (
          <Chip
            icon="create-outline"
            label={t('edit.ownLabel')}
            onPress={() => {
              close();
              setTyping(true);
            }}
          />
        )}
      />
      <Dialog
        hasField
        visible={typing}
        onClose={() => setTyping(false)}
        title={t('edit.ownLabel')}
        buttons={
          <>
            <Button label={t('common.done')} onPress={accept} />
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={() => setTyping(false)}
            />
          </>
        }
      >
        <TextField
          autoFocus
          label={t('edit.label')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={accept}
        />
      </Dialog>
    </>
  );
}
