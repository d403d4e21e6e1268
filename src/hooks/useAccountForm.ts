import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import type {ApiClient} from '@/api/client';
import {getReasonCode} from '@/api/reasonCode';
import type {User} from '@/sync/session';

import {useLeaveGuard} from './useLeaveGuard';
import {useRequireAccount} from './useRequireAccount';
import {useRuntime} from './useRuntime';
import {useStackNavigation} from './useStackNavigation';
import {useToast} from './useToast';

interface AccountFormOptions {
  schema: z.ZodType<string, string>;
  initialValue: string;
  sendRequest(client: ApiClient, value: string): Promise<{data: User}>;
  getSuccessMessage(user: User): string;
}

export type AccountForm = ReturnType<typeof useAccountForm>;

/** A form with the single field `value`, which saves to the account and goes back. */
export function useAccountForm(options: AccountFormOptions) {
  const navigation = useStackNavigation();
  const requireAccount = useRequireAccount();
  const {api, session} = useRuntime();
  const {showToast} = useToast();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(z.object({value: options.schema})),
    defaultValues: {value: options.initialValue},
  });
  const guard = useLeaveGuard(formState.isDirty);

  const mutation = useMutation({
    // The value can be a password, which must not stay in the cache.
    gcTime: 0,
    mutationFn: async (value: string) => {
      const {data: user} = await options.sendRequest(api, value);
      session.updateUser(user);
      return user;
    },
  });

  const saveValue = (value: string) =>
    mutation.mutate(value, {
      onSuccess: user => {
        showToast(options.getSuccessMessage(user));
        guard.allowLeave();
        navigation.goBack();
      },
      onError: error => {
        if (getReasonCode(error) === 'email_taken') {
          setError('value', {message: 'email_taken'});
        }
      },
    });

  const errorCode = mutation.error && getReasonCode(mutation.error);
  return {
    control,
    guard,
    isSaving: mutation.isPending,
    errorCode: errorCode === 'email_taken' ? null : errorCode,
    submit: () =>
      void handleSubmit(({value}) => requireAccount(() => saveValue(value)))(),
  };
}
