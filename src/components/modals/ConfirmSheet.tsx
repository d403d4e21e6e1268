import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {BottomSheet} from './BottomSheet';

export interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  children,
}: ConfirmSheetProps) {
  const {t} = useTranslation();

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={onClose}
          />
        </>
      }>
      <AppText className="text-gray-70">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
