import {emailSchema} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {AccountFormFrame} from '@/components/account/AccountFormFrame';
import {EmailField} from '@/components/account/EmailField';
import {changeEmail} from '@/generated';
import {useAccountForm} from '@/hooks/useAccountForm';
import {useSession} from '@/hooks/useSession';

import {ConfirmationNotice} from './components/ConfirmationNotice';

export function ChangeEmailScreen() {
  const {t} = useTranslation();
  const {user} = useSession();
  const form = useAccountForm({
    schema: emailSchema,
    initialValue: user?.email ?? '',
    sendRequest: (client, email) => changeEmail({client, body: {email}}),
    getSuccessMessage: ({email}) =>
      email === user?.email
        ? t('account.settings.saved')
        : t('account.changeEmail.sent', {email}),
  });

  return (
    <AccountFormFrame title={t('account.changeEmail.title')} form={form}>
      {user && <ConfirmationNotice user={user} />}
      <EmailField
        control={form.control}
        name="value"
        hint={t('account.changeEmail.hint')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </AccountFormFrame>
  );
}
