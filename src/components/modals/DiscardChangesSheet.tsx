import {useTranslation} from 'react-i18next';

import type {LeaveGuard} from '@/hooks/useLeaveGuard';

import {ConfirmSheet} from './ConfirmSheet';

export function DiscardChangesSheet({guard}: {guard: LeaveGuard}) {
  const {t} = useTranslation();

  return (
    <ConfirmSheet
      isDestructive
      isOpen={guard.isConfirming}
      onClose={guard.cancelLeave}
      onConfirm={guard.confirmLeave}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
    />
  );
}
