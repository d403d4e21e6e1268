import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ListSkeleton} from '@/components/ListSkeleton';
import {useSyncStatus} from '@/hooks/useSyncStatus';

import {SyncNotice} from './SyncNotice';

/** On a new phone the first sync may still bring items. */
export function NoItems() {
  const {t} = useTranslation();
  const {isSyncing, errorCode} = useSyncStatus();
  if (isSyncing && !errorCode) {
    return <ListSkeleton />;
  }
  return (
    <>
      <SyncNotice />
      <EmptyState
        icon={Ruler}
        title={t('items.list.empty')}
        message={t('items.list.emptyHint')}
      />
    </>
  );
}
