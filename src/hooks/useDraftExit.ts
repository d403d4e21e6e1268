import {useIsFocused} from '@react-navigation/native';

import {hasVertexChanges} from '@/sync/draft';

import type {DraftHandle} from './useDraft';
import {useLeaveGuard} from './useLeaveGuard';
import {useStackNavigation} from './useStackNavigation';

export type DraftExit = ReturnType<typeof useDraftExit>;

/** The ways out of a measuring screen: on to the details form, or back after a confirmation. */
export function useDraftExit({draft, updateDraft, discardDraft}: DraftHandle) {
  const navigation = useStackNavigation();
  // The form removes this screen from the stack after a save, while this screen is not focused.
  const guard = useLeaveGuard(useIsFocused() && hasVertexChanges(draft));

  return {
    guard,
    openForm() {
      if (draft.editedItem) {
        guard.allowLeave();
        navigation.popTo('ItemForm', {draftId: draft.id});
      } else {
        navigation.navigate('ItemForm', {draftId: draft.id});
      }
    },
    discardAndLeave() {
      if (draft.editedItem) {
        updateDraft({vertices: draft.editedItem.vertices});
      } else {
        discardDraft();
      }
      guard.confirmLeave();
    },
  };
}
