import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {useDrafts} from '@/hooks/useDrafts';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {Draft} from '@/sync/draft';

interface DiscardDraftSheetProps {
  draft: Draft;
  onClose: () => void;
}

export function DiscardDraftSheet({draft, onClose}: DiscardDraftSheetProps) {
  const {t} = useTranslation();
  const {discardDraft} = useDrafts();
  const runGuarded = useGuardedAction();
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      onConfirm={() => {
        onClose();
        runGuarded(() => discardDraft(draft.id));
      }}
      title={t('items.draft.discardTitle')}
      message={
        draft.editedItem
          ? t('items.draft.discardChanges', {name: draft.editedItem.name})
          : t(`items.draft.discardMessage.${draft.kind}`, {
              corners: t('common.cornerCount', {count: draft.vertices.length}),
            })
      }
      confirmLabel={t('items.draft.discard')}
    />
  );
}
