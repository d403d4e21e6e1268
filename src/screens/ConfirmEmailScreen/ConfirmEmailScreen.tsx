import {useMutation, useQueryClient} from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {getReasonCode, isTransientError} from '@/api/reasonCode';
import {ProgressState} from '@/components/account/ProgressState';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {confirmEmail} from '@/generated';
import {useApiClient} from '@/hooks/useApiClient';
import {USER_QUERY_KEY} from '@/hooks/useUserRefresh';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import type {ScreenProps} from '@/navigation/routeParams';

export function ConfirmEmailScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmEmail'>) {
  const {t} = useTranslation();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const {token} = route.params;
  const {error, isSuccess, mutate} = useMutation({
    mutationFn: (body: {token: string}) => confirmEmail({client, body}),
    onSuccess: () =>
      void queryClient.invalidateQueries({queryKey: USER_QUERY_KEY}),
  });

  useEffect(() => mutate({token}), [mutate, token]);

  const canRetry = isTransientError(error);
  return (
    <ScreenFrame
      title={t('account.confirmEmail.title')}
      footer={
        (isSuccess || error) && (
          <Button
            label={t(canRetry ? 'common.retry' : 'common.continue')}
            onPress={() => (canRetry ? mutate({token}) : navigation.goBack())}
          />
        )
      }>
      {isSuccess && (
        <EmptyState
          icon={MailCheck}
          tone="success"
          title={t('account.confirmEmail.success')}
          message={t('account.confirmEmail.successMessage')}
        />
      )}
      {error && (
        <EmptyState
          icon={MailWarning}
          tone="error"
          title={translateReasonCode(t, getReasonCode(error))}
          message={canRetry ? undefined : t('account.confirmEmail.failedHint')}
        />
      )}
      {!isSuccess && !error && (
        <ProgressState message={t('account.confirmEmail.pending')} />
      )}
    </ScreenFrame>
  );
}
