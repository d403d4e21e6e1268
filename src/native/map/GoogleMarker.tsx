import {useContext, useEffect, useState} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';

import type {MapMarkerProps} from '@/services';

import {convertToLatLng} from './coordinates';
import {ForwardPressContext} from './mapContexts';

/** Long enough for the child's layout, text and SVG to be drawn. */
const CONTENT_DRAW_TIME_MS = 400;
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

export function GoogleMarker({
  position,
  width,
  height,
  anchor = CENTER_ANCHOR,
  zIndex = 0,
  contentKey,
  onPress,
  children,
  ...labelProps
}: MapMarkerProps) {
  const forwardPress = useContext(ForwardPressContext);
  const bitmapKey = `${contentKey}/${width}/${height}/${zIndex}`;
  const [drawnBitmapKey, setDrawnBitmapKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnBitmapKey(bitmapKey),
      CONTENT_DRAW_TIME_MS,
    );
    return () => clearTimeout(timer);
  }, [bitmapKey]);

  return (
    <Marker
      {...labelProps}
      // Android reads `zIndex` only when it creates the marker.
      key={zIndex}
      zIndex={zIndex}
      coordinate={convertToLatLng(position)}
      anchor={anchor}
      // While this is true, the map redraws the bitmap on every frame.
      tracksViewChanges={drawnBitmapKey !== bitmapKey}
      // Android has no `tappable`, so every marker takes the tap there.
      tappable={onPress !== undefined}
      stopPropagation
      onPress={() => (onPress ?? forwardPress)()}>
      {/* Fabric clips a marker whose child is flattened or has no fixed size. */}
      <View
        collapsable={false}
        style={{width, height, alignItems: 'center', justifyContent: 'center'}}>
        {children}
      </View>
    </Marker>
  );
}
