import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../FormTextField';
import {IconButton} from '../IconButton';

type PasswordFieldProps<Values extends FieldValues> = ComponentProps<
  typeof FormTextField<Values>
> & {isNew: boolean};

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values>) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      hint={isNew ? t('account.passwordHint') : undefined}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          accessibilityLabel={t(
            isRevealed ? 'account.hidePassword' : 'account.showPassword',
          )}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
