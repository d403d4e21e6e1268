import {zodResolver} from '@hookform/resolvers/zod';
import {
  emailSchema,
  existingPasswordSchema,
  newPasswordSchema,
} from '@hotar/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {z} from 'zod';

import {getReasonCode, isTransientError} from '@/api/reasonCode';
import {logIn, requestMagicLink, signUp} from '@/generated';
import {useApiClient} from '@/hooks/useApiClient';
import {useSession} from '@/hooks/useSession';

import type {CompleteSignIn} from './useSignInCompletion';

const MODES = {
  signIn: {
    schema: z.object({email: emailSchema, password: existingPasswordSchema}),
    sendRequest: logIn,
  },
  signUp: {
    schema: z.object({email: emailSchema, password: newPasswordSchema}),
    sendRequest: signUp,
  },
};

/** These reason codes are shown at a field instead of under the form. */
const FIELD_BY_REASON_CODE: Record<string, 'email' | 'password'> = {
  email_taken: 'email',
  invalid_credentials: 'password',
};

export type SignInMode = keyof typeof MODES;
export type SignInForm = ReturnType<typeof useSignInForm>;

export function useSignInForm(completeSignIn: CompleteSignIn) {
  const client = useApiClient();
  const {user} = useSession();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [linkEmail, setLinkEmail] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(MODES[mode].schema),
    defaultValues: {email: user?.email ?? '', password: ''},
  });

  const passwordRequest = useMutation({
    // The password must not stay in the cache.
    gcTime: 0,
    onMutate: () => Keyboard.dismiss(),
    mutationFn: async (body: {email: string; password: string}) => {
      const {data} = await MODES[mode].sendRequest({client, body});
      await completeSignIn(data);
    },
    onError: error => {
      const code = getReasonCode(error);
      const fieldName = FIELD_BY_REASON_CODE[code];
      if (fieldName) {
        form.setError(fieldName, {message: code});
      }
    },
  });

  const linkRequest = useMutation({
    mutationFn: (email: string) => requestMagicLink({client, body: {email}}),
    onMutate: () => Keyboard.dismiss(),
    onSuccess: (_response, email) => setLinkEmail(email),
  });

  const isBusy = passwordRequest.isPending || linkRequest.isPending;
  const clearFailures = () => {
    passwordRequest.reset();
    linkRequest.reset();
    form.clearErrors();
  };

  const submit = () => {
    if (!isBusy) {
      clearFailures();
      void form.handleSubmit(values => passwordRequest.mutate(values))();
    }
  };

  const requestLink = async (onSent?: () => void) => {
    if (isBusy) {
      return;
    }
    clearFailures();
    if (await form.trigger('email', {shouldFocus: true})) {
      linkRequest.mutate(emailSchema.parse(form.getValues('email')), {
        onSuccess: onSent,
      });
    }
  };

  const error = passwordRequest.error ?? linkRequest.error;
  const errorCode = error && getReasonCode(error);
  const retry = passwordRequest.error ? submit : () => void requestLink();

  return {
    control: form.control,
    focusPassword: () => form.setFocus('password'),
    mode,
    changeMode: (nextMode: SignInMode) => {
      if (!isBusy) {
        clearFailures();
        setMode(nextMode);
      }
    },
    submit,
    isSubmitting: passwordRequest.isPending,
    requestLink,
    isRequestingLink: linkRequest.isPending,
    /** The address that a link was sent to. */
    linkEmail,
    closeLinkSentStep: () => {
      clearFailures();
      setLinkEmail(null);
    },
    /** A new user often tries to sign in before having an account. */
    shouldSuggestSignUp: errorCode === 'invalid_credentials' && user === null,
    errorCode: errorCode && !FIELD_BY_REASON_CODE[errorCode] ? errorCode : null,
    retry: isTransientError(error) ? retry : undefined,
  };
}
