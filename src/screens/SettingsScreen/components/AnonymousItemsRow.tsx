import {atom, useAtomValue} from 'jotai';
import FolderInput from 'lucide-react-native/icons/folder-input';
import {useTranslation} from 'react-i18next';

import {accountAtom, runtimeAtom} from '@/atoms/runtime';
import {ListRow} from '@/components/ListRow';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useRuntime} from '@/hooks/useRuntime';

/** While signed in, the count changes only by a move, which reopens the account. */
const anonymousItemCountAtom = atom(get => {
  get(accountAtom);
  return get(runtimeAtom).countAnonymousItems();
});

/** A second chance for a user who declined the move at sign-in. */
export function AnonymousItemsRow() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const runGuarded = useGuardedAction();
  const count = useAtomValue(anonymousItemCountAtom);

  return count === 0 ? null : (
    <ListRow
      icon={FolderInput}
      title={t('account.settings.anonymousItems', {count})}
      subtitle={t('account.settings.anonymousItemsHint')}
      onPress={() => runGuarded(() => runtime.offerAnonymousItems())}
    />
  );
}
