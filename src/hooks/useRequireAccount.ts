import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {actionAfterSignInAtom} from '@/atoms/signIn';

import {useRuntime} from './useRuntime';
import {useStackNavigation} from './useStackNavigation';

/**
 * Returns a function that runs `action` at once when signed in. Otherwise it
 * opens the SignIn screen, which returns here and runs `action` on success.
 */
export function useRequireAccount(): (action: () => void) => void {
  const navigation = useStackNavigation();
  const {session} = useRuntime();
  const setActionAfterSignIn = useSetAtom(actionAfterSignInAtom);

  return useCallback(
    action => {
      if (session.get().status === 'signedIn') {
        action();
      } else {
        setActionAfterSignIn({run: action});
        navigation.navigate('SignIn');
      }
    },
    [navigation, session, setActionAfterSignIn],
  );
}
