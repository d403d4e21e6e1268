import {useAtomValue} from 'jotai';
import FolderInput from 'lucide-react-native/icons/folder-input';
import {useTranslation} from 'react-i18next';

import {anonymousItemCountAtom} from '@/atoms/anonymousItems';
import {ListRow} from '@/components/ListRow';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useRuntime} from '@/hooks/useRuntime';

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
