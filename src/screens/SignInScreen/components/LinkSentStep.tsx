import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ReasonNotice} from '@/components/ReasonNotice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useToast} from '@/hooks/useToast';

import type {SignInForm} from '../useSignInForm';
import {SkipSignInButton} from './SkipSignInButton';

interface LinkSentStepProps {
  email: string;
  form: SignInForm;
}

export function LinkSentStep({email, form}: LinkSentStepProps) {
  const {t} = useTranslation();
  const {showToast} = useToast();

  return (
    <ScreenFrame
      title={t('account.signIn.title')}
      footer={
        <>
          <ReasonNotice reasonCode={form.errorCode} />
          <Button
            variant="secondary"
            label={t('account.link.resend')}
            isLoading={form.isRequestingLink}
            onPress={() =>
              void form.requestLink(() => showToast(t('account.link.resent')))
            }
          />
          <SkipSignInButton />
        </>
      }>
      <EmptyState
        icon={MailCheck}
        title={t('account.link.sentTitle')}
        message={t('account.link.sentMessage', {email})}
        action={{
          variant: 'text',
          className: 'px-6',
          label: t('account.link.changeAddress'),
          onPress: form.closeLinkSentStep,
        }}
      />
    </ScreenFrame>
  );
}
