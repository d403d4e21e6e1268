import {useMutation} from '@tanstack/react-query';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getReasonCode, isTransientError} from '@/api/reasonCode';
import {ProgressState} from '@/components/account/ProgressState';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {redeemMagicLink} from '@/generated';
import {useRuntime} from '@/hooks/useRuntime';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import type {CompleteSignIn} from '../useSignInCompletion';
import {AccountSwitchStep} from './AccountSwitchStep';

interface LinkRedemptionStepProps {
  token: string;
  onCredentials: CompleteSignIn;
  onShowForm: () => void;
}

export function LinkRedemptionStep({
  token,
  onCredentials,
  onShowForm,
}: LinkRedemptionStepProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {api: client, session} = useRuntime();
  // Anyone can send a link, so it replaces a valid session only on request.
  const [signedInEmail, setSignedInEmail] = useState(() => {
    const {status, user} = session.get();
    return status === 'signedIn' ? user.email : null;
  });
  const {error, mutate: redeemLink} = useMutation({
    mutationFn: async () => {
      const {data} = await redeemMagicLink({client, body: {token}});
      await onCredentials(data);
    },
  });

  useEffect(() => {
    if (signedInEmail === null) {
      redeemLink();
    }
  }, [redeemLink, signedInEmail]);

  if (signedInEmail !== null) {
    return (
      <AccountSwitchStep
        email={signedInEmail}
        onConfirm={() => setSignedInEmail(null)}
      />
    );
  }
  if (!error) {
    return (
      <ScreenFrame title={t('account.signIn.title')}>
        <ProgressState message={t('account.link.redeeming')} />
      </ScreenFrame>
    );
  }
  const canRetry = isTransientError(error);
  return (
    <ScreenFrame
      title={t('account.signIn.title')}
      footer={
        <>
          <Button
            label={t(canRetry ? 'common.retry' : 'account.link.backToForm')}
            onPress={canRetry ? () => redeemLink() : onShowForm}
          />
          <Button
            variant="text"
            label={t('common.notNow')}
            onPress={() => navigation.goBack()}
          />
        </>
      }>
      <EmptyState
        icon={Link2Off}
        tone="error"
        title={t('account.link.failedTitle')}
        message={translateReasonCode(t, getReasonCode(error))}
      />
    </ScreenFrame>
  );
}
