import {useTranslation} from 'react-i18next';

import {translateReasonCode} from '@/i18n/translateReasonCode';

import {Notice} from './Notice';

interface ReasonNoticeProps {
  reasonCode: string | null;
  onRetry?: () => void;
}

/** The inline error of a failed action; nothing while `reasonCode` is null. */
export function ReasonNotice({reasonCode, onRetry}: ReasonNoticeProps) {
  const {t} = useTranslation();

  return reasonCode === null ? null : (
    <Notice
      tone="error"
      message={translateReasonCode(t, reasonCode)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
