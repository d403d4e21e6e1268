import {useAtomValue} from 'jotai';
import FolderInput from 'lucide-react-native/icons/folder-input';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {anonymousItemCountAtom} from '@/atoms/anonymousItems';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useRuntime} from '@/hooks/useRuntime';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {EmptyState} from './EmptyState';
import {ScreenFrame} from './ScreenFrame';

/** Replaces a screen whose item was deleted, belongs to another account, or was not moved at sign-in. */
export function MissingItem({title}: {title: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const runtime = useRuntime();
  const runGuarded = useGuardedAction();
  const hasUnmovedItems = useAtomValue(anonymousItemCountAtom) > 0;

  return (
    <ScreenFrame title={title}>
      {hasUnmovedItems ? (
        <EmptyState
          icon={FolderInput}
          title={t('items.missing.unmovedTitle')}
          message={t('items.missing.unmovedMessage')}
          action={{
            label: t('account.settings.anonymousItemsHint'),
            onPress: () => runGuarded(() => runtime.offerAnonymousItems()),
          }}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('items.missing.title')}
          message={t('items.missing.message')}
          action={{
            label: t('items.missing.action'),
            onPress: () => navigation.popToTop(),
          }}
        />
      )}
    </ScreenFrame>
  );
}
