import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {AccountForm} from '@/hooks/useAccountForm';

import {Button} from '../Button';
import {DiscardChangesSheet} from '../modals/DiscardChangesSheet';
import {ReasonNotice} from '../ReasonNotice';
import {ScreenFrame} from '../ScreenFrame';

interface AccountFormFrameProps {
  title: string;
  form: AccountForm;
  children: ReactNode;
}

/** The layout of a screen that edits one field of the account. */
export function AccountFormFrame({
  title,
  form,
  children,
}: AccountFormFrameProps) {
  const {t} = useTranslation();

  return (
    <ScreenFrame
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.isSaving}
          onPress={form.submit}
        />
      }>
      {children}
      <ReasonNotice reasonCode={form.errorCode} />
      <DiscardChangesSheet guard={form.guard} />
    </ScreenFrame>
  );
}
