import {useMutation} from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {getReasonCode} from '@/api/reasonCode';
import {ListRow} from '@/components/ListRow';
import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {Notice} from '@/components/Notice';
import {ReasonNotice} from '@/components/ReasonNotice';
import {useAccount} from '@/hooks/useAccount';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useObservable} from '@/hooks/useObservable';
import {useRuntime} from '@/hooks/useRuntime';
import {useSyncStatus} from '@/hooks/useSyncStatus';
import {useToast} from '@/hooks/useToast';

export function SignOutRow() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const sheet = useDisclosure();
  const {pendingCount} = useSyncStatus();
  const {items, outbox, records} = useAccount();
  const hasPendingDeletion = useSyncExternalStore(items.subscribe, () =>
    records.hasPendingDeletion(),
  );
  const queuedCount = useObservable(outbox.entries).filter(
    entry => !entry.failureCode,
  ).length;
  const {showToast} = useToast();
  const signOut = useMutation({
    mutationFn: () => runtime.signOut(),
    onSuccess: () => showToast(t('account.signOut.done')),
  });

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        trailing={null}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={() => signOut.mutate()}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}>
        {pendingCount > 0 && (
          <Notice
            tone="warning"
            message={t('account.signOut.unsynced', {count: pendingCount})}
          />
        )}
        {hasPendingDeletion && (
          <Notice
            tone="warning"
            message={t('account.signOut.pendingDeletion')}
          />
        )}
        {queuedCount > 0 && (
          <Notice
            tone="warning"
            message={t('account.signOut.queued', {count: queuedCount})}
          />
        )}
        <ReasonNotice
          reasonCode={signOut.error && getReasonCode(signOut.error)}
        />
      </ConfirmSheet>
    </>
  );
}
