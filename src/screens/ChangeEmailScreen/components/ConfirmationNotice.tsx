import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {getReasonCode} from '@/api/reasonCode';
import {Notice} from '@/components/Notice';
import {resendConfirmation} from '@/generated';
import {useApiClient} from '@/hooks/useApiClient';
import {useToast} from '@/hooks/useToast';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import type {User} from '@/sync/session';

export function ConfirmationNotice({user}: {user: User}) {
  const {t} = useTranslation();
  const client = useApiClient();
  const {showToast, showErrorToast} = useToast();
  const {email} = user;
  const resend = useMutation({
    mutationFn: () => resendConfirmation({client}),
    onSuccess: () => showToast(t('account.changeEmail.sent', {email})),
    onError: error =>
      showErrorToast(translateReasonCode(t, getReasonCode(error))),
  });

  if (user.isEmailConfirmed) {
    return (
      <Notice
        tone="success"
        message={t('account.changeEmail.confirmed', {email})}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('account.changeEmail.unconfirmedTitle')}
      message={t('account.changeEmail.unconfirmed', {email})}
      action={{
        label: t('account.changeEmail.resend'),
        onPress: () => {
          if (!resend.isPending) {
            resend.mutate();
          }
        },
      }}
    />
  );
}
