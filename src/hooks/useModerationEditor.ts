import type {FieldValues, UseFormReturn} from 'react-hook-form';

import type {ApiClient} from '@/api/client';
import {getReasonCode} from '@/api/reasonCode';

import {useLeaveGuard} from './useLeaveGuard';
import {useModerationMutation} from './useModerationMutation';
import {useStackNavigation} from './useStackNavigation';
import {useToast} from './useToast';

/** Saves a moderator's form and returns to the list. A failure keeps the form. */
export function useModerationEditor<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendRequest: (client: ApiClient, values: Values) => Promise<unknown>,
  successMessage: string,
) {
  const navigation = useStackNavigation();
  const {showToast} = useToast();
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const {mutate, isPending, error} = useModerationMutation(sendRequest);

  function leaveAfterSaving() {
    showToast(successMessage);
    leaveGuard.allowLeave();
    navigation.goBack();
  }

  return {
    leaveGuard,
    reasonCode: error && getReasonCode(error),
    isSaving: isPending,
    saveForm: () =>
      void form.handleSubmit(values =>
        mutate(values, {onSuccess: leaveAfterSaving}),
      )(),
  };
}

export type ModerationEditor = ReturnType<typeof useModerationEditor>;
