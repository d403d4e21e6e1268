import {useTranslation} from 'react-i18next';

import type {ReasonCode} from '@/api/reasonCode';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useItemActions} from '@/hooks/useItemActions';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import {Notice} from './Notice';

interface SyncErrorNoticeProps {
  reasonCode: ReasonCode;
  /** Without it, Retry applies to every item. */
  itemId?: string;
}

export function SyncErrorNotice({reasonCode, itemId}: SyncErrorNoticeProps) {
  const {t} = useTranslation();
  const {retrySync} = useItemActions();
  const runGuarded = useGuardedAction();
  return (
    <Notice
      tone="error"
      title={t('items.sync.failed')}
      message={translateReasonCode(t, reasonCode)}
      action={{
        label: t('common.retry'),
        onPress: () => runGuarded(() => retrySync(itemId)),
      }}
    />
  );
}
