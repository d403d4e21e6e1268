import {useQuery} from '@tanstack/react-query';

import {useRuntime} from './useRuntime';
import {useSession} from './useSession';

/** While the session is expired, checks for a deletion on start, reconnect and foreground. */
export function useAccountDeletionCheck(): void {
  const runtime = useRuntime();
  const {status, user} = useSession();

  useQuery({
    queryKey: ['accountDeletion', user?.id],
    enabled: status === 'expired',
    staleTime: 0,
    queryFn: async () => {
      await runtime.checkAccountDeletion();
      return null;
    },
  });
}
