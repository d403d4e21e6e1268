import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {getReasonCode} from '@/api/reasonCode';
import {ListRow} from '@/components/ListRow';
import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {Notice} from '@/components/Notice';
import {ReasonNotice} from '@/components/ReasonNotice';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useItems} from '@/hooks/useItems';
import {useRequireAccount} from '@/hooks/useRequireAccount';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import type {User} from '@/sync/session';

export function DeleteAccountRow({user}: {user: User}) {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const requireAccount = useRequireAccount();
  const sheet = useDisclosure();
  const itemCount = useItems().length;
  const {showToast} = useToast();
  const deletion = useMutation({
    mutationFn: () => runtime.deleteAccount(),
    onSuccess: () => showToast(t('account.deleteAccount.done')),
  });

  return (
    <>
      <ListRow
        isDestructive
        icon={Trash}
        title={t('account.deleteAccount.action')}
        trailing={null}
        onPress={() => {
          deletion.reset();
          requireAccount(sheet.open);
        }}
      />
      <ConfirmSheet
        isDestructive
        isOpen={sheet.isOpen}
        isLoading={deletion.isPending}
        onClose={sheet.close}
        onConfirm={() => deletion.mutate()}
        title={t('account.deleteAccount.title')}
        message={t('account.deleteAccount.message', {email: user.email})}
        confirmLabel={t('account.deleteAccount.confirm')}>
        {itemCount > 0 && !deletion.error && (
          <Notice
            tone="warning"
            message={t('account.deleteAccount.items', {count: itemCount})}
          />
        )}
        <ReasonNotice
          reasonCode={deletion.error && getReasonCode(deletion.error)}
        />
      </ConfirmSheet>
    </>
  );
}
