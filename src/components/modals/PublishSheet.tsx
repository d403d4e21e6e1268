import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getReasonCode, type ReasonCode} from '@/api/reasonCode';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useItemActions} from '@/hooks/useItemActions';
import {useSession} from '@/hooks/useSession';
import {useToast} from '@/hooks/useToast';
import type {Item} from '@/sync/item';

import {PublicFieldsPreview} from '../community/PublicFieldsPreview';
import {Notice} from '../Notice';
import {ReasonNotice} from '../ReasonNotice';
import {ConfirmSheet} from './ConfirmSheet';

interface PublishSheetProps {
  item: Item;
  isOpen: boolean;
  onClose: () => void;
}

export function PublishSheet({item, isOpen, onClose}: PublishSheetProps) {
  const {t} = useTranslation();
  const {updateItem} = useItemActions();
  const {showToast} = useToast();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const [reasonCode, setReasonCode] = useState<ReasonCode | null>(null);

  const close = () => {
    setReasonCode(null);
    onClose();
  };
  const publish = () => {
    try {
      updateItem(item, {visibility: 'public'});
    } catch (error) {
      setReasonCode(getReasonCode(error));
      return;
    }
    close();
    if (!item.hidden) {
      showToast(
        t(
          isSignedIn && isOnline
            ? 'community.publish.done'
            : 'community.publish.pending',
        ),
      );
    }
  };

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={close}
      onConfirm={publish}
      title={t('community.publish.title')}
      message={t('community.publish.message')}
      confirmLabel={t('community.publish.confirm')}
      cancelLabel={t('community.publish.cancel')}>
      <ReasonNotice reasonCode={reasonCode} />
      {item.hidden && (
        <Notice tone="warning" message={t('community.publish.staysHidden')} />
      )}
      <PublicFieldsPreview item={item} />
      {!isSignedIn && <Notice message={t('community.publish.needsAccount')} />}
    </ConfirmSheet>
  );
}
