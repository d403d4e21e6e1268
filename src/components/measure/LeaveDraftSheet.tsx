import {useTranslation} from 'react-i18next';

import type {DraftExit} from '@/hooks/useDraftExit';
import type {Draft} from '@/sync/draft';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {BottomSheet} from '../modals/BottomSheet';

interface LeaveDraftSheetProps {
  draft: Draft;
  exit: DraftExit;
}

export function LeaveDraftSheet({
  draft,
  exit: {guard, discardAndLeave},
}: LeaveDraftSheetProps) {
  const {t} = useTranslation();
  const subject = draft.editedItem ? 'edit' : draft.kind;
  const count = draft.vertices.length;

  return (
    <BottomSheet
      isOpen={guard.isConfirming}
      onClose={guard.cancelLeave}
      title={t('measure.leave.title')}
      footer={
        <>
          <Button
            label={t(
              draft.editedItem
                ? 'measure.leave.keepChanges'
                : 'measure.leave.keepDraft',
            )}
            onPress={guard.confirmLeave}
          />
          <Button
            variant="outline"
            label={t('measure.leave.cancel')}
            onPress={guard.cancelLeave}
          />
          <Button
            variant="dangerText"
            label={t(`measure.leave.discard.${subject}`, {count})}
            onPress={discardAndLeave}
          />
        </>
      }>
      <AppText className="text-gray-70">
        {t(
          draft.editedItem
            ? 'measure.leave.editMessage'
            : 'measure.leave.message',
        )}
      </AppText>
    </BottomSheet>
  );
}
