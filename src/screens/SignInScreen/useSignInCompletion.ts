import {useAtomValue, useStore} from 'jotai';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {accountPromptAtom} from '@/atoms/runtime';
import {actionAfterSignInAtom} from '@/atoms/signIn';
import {useRuntime} from '@/hooks/useRuntime';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';
import type {Credentials} from '@/sync/session';

export type CompleteSignIn = (credentials: Credentials) => Promise<void>;

interface SignInOutcome {
  email: string;
  /** The screens below then show another account's items. */
  hasReplacedAccount: boolean;
}

/**
 * Returns the function that starts the session. The screen closes once the user
 * has decided about the items measured without an account, so that the action
 * which asked for the sign-in finds its item.
 */
export function useSignInCompletion(): CompleteSignIn {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const atomStore = useStore();
  const runtime = useRuntime();
  const prompt = useAtomValue(accountPromptAtom);
  const {showToast} = useToast();
  const [outcome, setOutcome] = useState<SignInOutcome | null>(null);

  useEffect(
    () => () => atomStore.set(actionAfterSignInAtom, null),
    [atomStore],
  );

  useEffect(() => {
    if (!outcome || prompt) {
      return;
    }
    const action = atomStore.get(actionAfterSignInAtom);
    const previousRouteName = navigation.getState().routes.at(-2)?.name;
    setOutcome(null);
    showToast(t('account.signIn.success', {email: outcome.email}));
    if (
      outcome.hasReplacedAccount ||
      (!action && previousRouteName === 'Settings')
    ) {
      navigation.popToTop();
    } else {
      navigation.goBack();
      action?.run();
    }
  }, [atomStore, navigation, outcome, prompt, showToast, t]);

  return async credentials => {
    const previousUser = runtime.session.get().user;
    await runtime.signIn(credentials);
    setOutcome({
      email: credentials.user.email,
      hasReplacedAccount:
        previousUser !== null && previousUser.id !== credentials.user.id,
    });
  };
}
