import {newPasswordSchema} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {AccountFormFrame} from '@/components/account/AccountFormFrame';
import {PasswordField} from '@/components/account/PasswordField';
import {Notice} from '@/components/Notice';
import {setPassword} from '@/generated';
import {useAccountForm} from '@/hooks/useAccountForm';
import {useSession} from '@/hooks/useSession';

export function SetPasswordScreen() {
  const {t} = useTranslation();
  const {user} = useSession();
  const form = useAccountForm({
    schema: newPasswordSchema,
    initialValue: '',
    sendRequest: (client, password) => setPassword({client, body: {password}}),
    getSuccessMessage: () => t('account.setPassword.saved'),
  });
  const title = t(
    user?.hasPassword
      ? 'account.settings.changePassword'
      : 'account.settings.setPassword',
  );

  return (
    <AccountFormFrame title={title} form={form}>
      <PasswordField
        isNew
        control={form.control}
        name="value"
        label={t('account.setPassword.label')}
        onSubmitEditing={form.submit}
      />
      <Notice tone="neutral" message={t('account.setPassword.message')} />
    </AccountFormFrame>
  );
}
