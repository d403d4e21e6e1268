import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/IconButton';
import {ParcelShape} from '@/components/map/ParcelShape';
import {PinMarker} from '@/components/map/PinMarker';
import {StaticMap} from '@/components/map/StaticMap';
import {StatusBarScrim} from '@/components/map/StatusBarScrim';
import {VertexLayer} from '@/components/map/VertexLayer';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import type {MapViewport} from '@/services';
import type {LocalItem} from '@/sync/item';

import {ItemMenu} from './ItemMenu';

const WINDOW_HEIGHT_RATIO = 0.26;
/** The rounded top of the panel covers this much of the map. */
const PANEL_OVERLAP = 20;

export function ItemMap({item}: {item: LocalItem}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const height =
    useWindowDimensions().height * WINDOW_HEIGHT_RATIO + insets.top;
  const padding = useMemo(
    () => ({top: insets.top, bottom: PANEL_OVERLAP}),
    [insets.top],
  );
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const {kind, name, vertices} = item;

  return (
    <View style={{height}}>
      <StaticMap
        points={vertices}
        padding={padding}
        onCameraIdle={setViewport}
        accessibilityLabel={t('items.detail.mapLabel', {name})}
        className="flex-1">
        {kind === 'parcel' ? (
          <>
            <ParcelShape points={vertices} />
            <VertexLayer vertices={vertices} viewport={viewport} />
          </>
        ) : (
          vertices.map(vertex => (
            <PinMarker key={vertex.seq} position={vertex} />
          ))
        )}
      </StaticMap>
      <StatusBarScrim />
      <View
        className="absolute inset-x-4 flex-row justify-between pt-2"
        style={{top: insets.top}}>
        <IconButton
          variant="floating"
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <ItemMenu item={item} />
      </View>
    </View>
  );
}
