import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

export interface LeaveGuard {
  /** True while a Back press or swipe waits for the user's answer. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Call before navigating away after a save. */
  allowLeave: () => void;
}

export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  return {
    isConfirming: pendingAction !== null,
    confirmLeave: () => {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
