import {useQuery} from '@tanstack/react-query';

import {getAccount, updateAccount} from '@/generated';
import {useLanguage} from '@/i18n/useLanguage';

import {useRuntime} from './useRuntime';
import {useSession} from './useSession';

export const USER_QUERY_KEY = ['user'] as const;

/**
 * Keeps the session's user current on start, reconnect and foreground: its role
 * and confirmation change elsewhere. It also gives the server the app's language.
 */
export function useUserRefresh(): void {
  const {api: client, session} = useRuntime();
  const {status, user} = useSession();
  const language = useLanguage();

  useQuery({
    queryKey: [...USER_QUERY_KEY, user?.id, language],
    enabled: status === 'signedIn',
    staleTime: 0,
    queryFn: async () => {
      let {data: currentUser} = await getAccount({client});
      if (currentUser.language !== language) {
        currentUser = (await updateAccount({client, body: {language}})).data;
      }
      session.updateUser(currentUser);
      return currentUser;
    },
  });
}
