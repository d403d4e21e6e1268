import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';

import type {SyncState} from '@/sync/item';

import {Badge} from './Badge';

const APPEARANCES = {
  local: {icon: Smartphone, tone: 'warning'},
  syncing: {icon: RefreshCw, tone: 'info'},
  synced: {icon: CloudCheck, tone: 'success'},
  error: {icon: CircleAlert, tone: 'error'},
} as const;

export function SyncBadge({syncState}: {syncState: SyncState}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`items.syncState.${syncState}`)}
      {...APPEARANCES[syncState]}
    />
  );
}
