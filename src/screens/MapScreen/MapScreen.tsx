import Settings from 'lucide-react-native/icons/settings';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {GpsPill} from '@/components/map/GpsPill';
import {LocationNotice} from '@/components/map/LocationNotice';
import {MapFrame} from '@/components/map/MapFrame';
import {OwnItemsLayer} from '@/components/map/OwnItemsLayer';
import {PublicParcelLayer} from '@/components/map/PublicParcelLayer';
import {PublicParcelStatus} from '@/components/map/PublicParcelStatus';
import {PublicParcelSheet} from '@/components/modals/PublicParcelSheet';
import type {PublicParcel} from '@/hooks/publicParcel';
import {useLatestParcel} from '@/hooks/useLatestParcel';
import {useMapCamera} from '@/hooks/useMapCamera';
import {usePublicParcels} from '@/hooks/usePublicParcels';
import type {ScreenProps} from '@/navigation/routeParams';

import {MeasureButtons} from './components/MeasureButtons';
import {NextStepHint} from './components/NextStepHint';
import {ShortcutRow} from './components/ShortcutRow';

export function MapScreen({navigation}: ScreenProps<'Map'>) {
  const {t} = useTranslation();
  const latestParcel = useLatestParcel();
  const camera = useMapCamera({
    initialPoints: latestParcel?.vertices,
    isInitiallyFollowing: true,
  });
  const publicParcels = usePublicParcels(camera.viewport?.bounds ?? null);
  const [selectedParcel, setSelectedParcel] = useState<PublicParcel | null>(
    null,
  );
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', {itemId}),
    [navigation],
  );

  return (
    <>
      <MapFrame
        camera={camera}
        topBar={
          <>
            <GpsPill />
            <IconButton
              variant="floating"
              icon={Settings}
              accessibilityLabel={t('map.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
        pills={
          <PublicParcelStatus
            status={publicParcels.status}
            onRetry={publicParcels.retry}
          />
        }
        panel={
          <>
            <LocationNotice />
            <NextStepHint hasParcel={latestParcel !== undefined} />
            <MeasureButtons />
          </>
        }
        panelFooter={<ShortcutRow />}>
        <PublicParcelLayer
          parcels={publicParcels.parcels}
          selectedId={selectedParcel?.id}
          onPress={setSelectedParcel}
        />
        <OwnItemsLayer viewport={camera.viewport} onPress={openItem} />
      </MapFrame>
      <PublicParcelSheet
        parcel={selectedParcel}
        onClose={() => setSelectedParcel(null)}
      />
    </>
  );
}
