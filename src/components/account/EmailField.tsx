import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../FormTextField';

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'>,
) {
  const {t} = useTranslation();

  return (
    <FormTextField
      label={t('account.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...fieldProps}
    />
  );
}
