import {
  useController,
  useFormContext,
  type FieldPathByValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/ui';
import type {
  ContactForm,
  FormError,
} from '../../../domain/editing/contactForm';

export type TextPath = FieldPathByValue<ContactForm, string>;

/** A field of the contact form, with its error in the user's language. */
export function useFormField(name: TextPath) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ContactForm, TextPath>({ name });
  const code = fieldState.error?.message as FormError | undefined;
  return { ...field, error: code && t(`edit.errors.${code}`) };
}

type FormFieldProps = TextFieldProps & {
  name: TextPath;
  /** The field that the keyboard's return key leads to. */
  next?: TextPath;
};

export function FormField({ name, next, ...props }: FormFieldProps) {
  const { setFocus } = useFormContext<ContactForm>();
  const { ref, value, error, onChange, onBlur } = useFormField(name);
  return (
    <TextField
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...(next && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(next),
      })}
      {...props}
    />
  );
}
