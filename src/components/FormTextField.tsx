import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {translateReasonCode} from '@/i18n/translateReasonCode';

import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form whose error messages are reason codes. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const reasonCode = fieldState.error?.message;

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={reasonCode && translateReasonCode(t, reasonCode)}
      {...fieldProps}
    />
  );
}
