import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {Notice} from '@/components/Notice';
import {useAccount} from '@/hooks/useAccount';
import {useDeliveryHistory} from '@/hooks/useDeliveryHistory';
import {useDrafts} from '@/hooks/useDrafts';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useItemActions} from '@/hooks/useItemActions';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';
import type {Item} from '@/sync/item';

interface DeleteItemSheetProps {
  item: Item;
  onClose: () => void;
}

export function DeleteItemSheet({item, onClose}: DeleteItemSheetProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {outbox} = useAccount();
  const {deleteItem} = useItemActions();
  const {discardDraft} = useDrafts();
  const {showToast} = useToast();
  const runGuarded = useGuardedAction();
  const history = useDeliveryHistory(item.id);
  const hasOutboxEntries = history.some(record => record.outboxEntry);
  const wasSubmitted = history.some(
    record => record.type === 'submission' && record.status === 'sent',
  );

  function confirmDeletion() {
    onClose();
    runGuarded(() => {
      deleteItem(item.id);
      navigation.goBack();
      outbox.removeByItem(item.id);
      discardDraft(item.id);
      showToast(t('items.delete.done', {name: item.name}));
    });
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      onConfirm={confirmDeletion}
      title={t('items.delete.title', {name: item.name})}
      message={t(`items.delete.${item.kind}`)}
      confirmLabel={t('common.delete')}>
      {hasOutboxEntries && (
        <Notice tone="warning" message={t('items.delete.unsentMail')} />
      )}
      {wasSubmitted && (
        <Notice tone="neutral" message={t('items.delete.submitted')} />
      )}
    </ConfirmSheet>
  );
}
