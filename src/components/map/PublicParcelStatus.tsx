import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@/hooks/useIsOnline';
import type {PublicParcelsStatus} from '@/hooks/usePublicParcels';

import {Touchable} from '../Touchable';
import {MapPill} from './MapPill';

interface PublicParcelStatusProps {
  status: PublicParcelsStatus;
  onRetry: () => void;
}

/** Says why public parcels are missing. Offline, the map's own pill does. */
export function PublicParcelStatus({status, onRetry}: PublicParcelStatusProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline || status === 'ready' || status === 'loading') {
    return null;
  }
  if (status === 'error') {
    return (
      <Touchable
        onPress={onRetry}
        className="min-h-12 max-w-full justify-center">
        <MapPill icon={RotateCw} label={t('community.parcel.loadFailed')} />
      </Touchable>
    );
  }
  return (
    <MapPill
      icon={ZoomIn}
      label={t(
        status === 'zoom_in'
          ? 'community.parcel.zoomIn'
          : 'community.parcel.truncated',
      )}
    />
  );
}
