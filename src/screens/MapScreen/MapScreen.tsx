import Settings from 'lucide-react-native/icons/settings';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {GpsPill} from '@/components/map/GpsPill';
import {LocationNotice} from '@/components/map/LocationNotice';
import {MapFrame} from '@/components/map/MapFrame';
import {OwnItemsLayer} from '@/components/map/OwnItemsLayer';
import {useLatestParcel} from '@/hooks/useLatestParcel';
import {useMapCamera} from '@/hooks/useMapCamera';
import type {ScreenProps} from '@/navigation/routeParams';

import {MeasureButtons} from './components/MeasureButtons';
import {ShortcutRow} from './components/ShortcutRow';

export function MapScreen({navigation}: ScreenProps<'Map'>) {
  const {t} = useTranslation();
  const latestParcel = useLatestParcel();
  const camera = useMapCamera({
    initialPoints: latestParcel?.vertices,
    isInitiallyFollowing: true,
  });
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', {itemId}),
    [navigation],
  );

  return (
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
      panel={
        <>
          <LocationNotice />
          <MeasureButtons />
        </>
      }
      panelFooter={<ShortcutRow />}>
      <OwnItemsLayer viewport={camera.viewport} onPress={openItem} />
    </MapFrame>
  );
}
