import {useAtomValue} from 'jotai';

import {accountPromptAtom} from '@/atoms/runtime';
import {useAccountDeletionCheck} from '@/hooks/useAccountDeletionCheck';
import {useCurrentRouteName} from '@/hooks/useCurrentRouteName';
import {useSession} from '@/hooks/useSession';
import {useUserRefresh} from '@/hooks/useUserRefresh';

import {AccountDeletedSheet} from './AccountDeletedSheet';
import {ConflictSheet} from './ConflictSheet';
import {MoveItemsSheet} from './MoveItemsSheet';
import {SessionExpiredSheet} from './SessionExpiredSheet';

/** News about sync waits for one of these, so that it interrupts no task. */
const IDLE_ROUTE_NAMES = ['Map', 'MyItems', 'ItemDetail'];

/** The app-wide questions and notices about the account, one at a time. */
export function AccountPrompts() {
  const prompt = useAtomValue(accountPromptAtom);
  const {status, user} = useSession();
  const isIdle = IDLE_ROUTE_NAMES.includes(useCurrentRouteName() ?? '');
  useUserRefresh();
  useAccountDeletionCheck();

  if (prompt?.type === 'accountDeleted') {
    return <AccountDeletedSheet unsyncedCount={prompt.unsyncedCount} />;
  }
  if (prompt?.type === 'moveItems' && user) {
    return <MoveItemsSheet itemCount={prompt.itemCount} email={user.email} />;
  }
  return status === 'expired' ? (
    <SessionExpiredSheet isAllowed={isIdle} />
  ) : (
    <ConflictSheet isAllowed={isIdle} />
  );
}
