import {useTranslation} from 'react-i18next';

import {useActionError} from '@/hooks/useActionError';
import {useRuntime} from '@/hooks/useRuntime';

import {ConfirmSheet} from '../modals/ConfirmSheet';
import {ReasonNotice} from '../ReasonNotice';

interface MoveItemsSheetProps {
  itemCount: number;
  email: string;
}

export function MoveItemsSheet({itemCount, email}: MoveItemsSheetProps) {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {errorCode, runAction} = useActionError();
  const resolvePrompt = (shouldMove: boolean) =>
    runAction(() => runtime.resolveAnonymousItems({shouldMove}));

  return (
    <ConfirmSheet
      isOpen
      onConfirm={() => resolvePrompt(true)}
      onClose={() => resolvePrompt(false)}
      title={t('account.moveItems.title', {count: itemCount})}
      message={t('account.moveItems.message', {email})}
      confirmLabel={t('account.moveItems.confirm')}
      cancelLabel={t('account.moveItems.cancel')}>
      <ReasonNotice reasonCode={errorCode} />
    </ConfirmSheet>
  );
}
