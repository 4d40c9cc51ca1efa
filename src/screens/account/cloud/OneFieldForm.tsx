import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  TextField,
  type ButtonProps,
  type TextFieldProps,
} from '../../../components/ui';
import { isProblem } from '../../../domain/problem';
import { describeError } from '../../../i18n/translator';

interface OneFieldFormProps extends TextFieldProps {
  schema: z.ZodType<string, string>;
  /** Shown when the schema rejects the text. */
  invalid: string;
  button: Pick<ButtonProps, 'label' | 'variant'>;
  /** Submits as soon as the text is valid. */
  eager?: boolean;
  /** If it rejects, the reason shows beside the field. */
  onSubmit(value: string): Promise<unknown>;
}

export function OneFieldForm({
  schema,
  invalid,
  button,
  eager,
  onSubmit,
  defaultValue = '',
  ...props
}: OneFieldFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { value: defaultValue },
    resolver: zodResolver(z.object({ value: schema }), {
      error: () => invalid,
    }),
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const busy = formState.isSubmitting;

  const send = handleSubmit(({ value }) =>
    onSubmit(value).catch(error => {
      if (isProblem(error, 'cancelled')) return;
      setError('value', { message: describeError(t, error) });
    }),
  );
  const submit = () => void (busy || send());

  return (
    <>
      <TextField
        {...props}
        ltr
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        autoCapitalize="none"
        onBlur={field.onBlur}
        onSubmitEditing={submit}
        onChangeText={text => {
          field.onChange(text);
          if (eager && schema.safeParse(text).success) submit();
        }}
      />
      <Button {...button} busy={busy} onPress={submit} />
    </>
  );
}
