import {displayNameSchema} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {AccountFormFrame} from '@/components/account/AccountFormFrame';
import {FormTextField} from '@/components/FormTextField';
import {updateAccount} from '@/generated';
import {useAccountForm} from '@/hooks/useAccountForm';
import {useSession} from '@/hooks/useSession';

export function DisplayNameScreen() {
  const {t} = useTranslation();
  const {user} = useSession();
  const form = useAccountForm({
    schema: displayNameSchema,
    initialValue: user?.displayName ?? '',
    sendRequest: (client, displayName) =>
      updateAccount({client, body: {displayName}}),
    getSuccessMessage: () => t('account.settings.saved'),
  });

  return (
    <AccountFormFrame title={t('account.settings.displayName')} form={form}>
      <FormTextField
        control={form.control}
        name="value"
        label={t('account.settings.displayName')}
        hint={t('account.displayName.hint')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </AccountFormFrame>
  );
}
