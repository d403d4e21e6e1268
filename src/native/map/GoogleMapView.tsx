import {useCallback, useRef, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import MapView, {PROVIDER_GOOGLE, type MapPressEvent} from 'react-native-maps';

import type {MapViewProps} from '@/services';
import {MAX_ZOOM, MIN_ZOOM, resolvePadding} from '@/services/mapProjection';

import {convertFromLatLng, convertToGoogleCamera} from './coordinates';
import {ForwardPressContext, MetersPerDpContext} from './mapContexts';
import {useGoogleCamera} from './useGoogleCamera';

export function GoogleMapView(props: MapViewProps) {
  const {style = StyleSheet.absoluteFill, areGesturesEnabled = true} = props;
  const camera = useGoogleCamera(props);
  const {handle, propsRef} = camera;
  const [initialCamera] = useState(convertToGoogleCamera(props.initialCamera));
  const containerRef = useRef<View>(null);
  const lastTouchRef = useRef<GestureResponderEvent['nativeEvent']>(null);

  // A marker's press event has the marker's position, not the finger's.
  const forwardPress = useCallback(() => {
    const touch = lastTouchRef.current;
    if (!touch) {
      return;
    }
    containerRef.current?.measure(
      async (_x, _y, _width, _height, left, top) => {
        const coordinate = await handle.getCoordinate({
          x: touch.pageX - left,
          y: touch.pageY - top,
        });
        if (coordinate) {
          propsRef.current.onPress?.(coordinate);
        }
      },
    );
  }, [handle, propsRef]);

  // Presses on shapes arrive here too: on Android with an action such as
  // `polygon-press`, and on iOS with the coordinate 0, 0.
  function handlePress({nativeEvent: {action, coordinate}}: MapPressEvent) {
    if (!action?.endsWith('-press') && coordinate?.latitude) {
      props.onPress?.(convertFromLatLng(coordinate));
    }
  }

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={style}
      testID={props.testID ?? 'map'}
      onLayout={camera.handleLayout}
      onTouchStart={event => (lastTouchRef.current = event.nativeEvent)}>
      <MetersPerDpContext value={camera.metersPerDp}>
        <ForwardPressContext value={forwardPress}>
          <MapView
            ref={camera.mapRef}
            provider={PROVIDER_GOOGLE}
            // `hybrid` adds points of interest, which take taps from the map.
            mapType="satellite"
            style={StyleSheet.absoluteFill}
            accessibilityLabel={props.accessibilityLabel}
            initialCamera={initialCamera}
            mapPadding={resolvePadding(props.padding)}
            paddingAdjustmentBehavior="never"
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
            scrollEnabled={areGesturesEnabled}
            zoomEnabled={areGesturesEnabled}
            rotateEnabled={false}
            pitchEnabled={false}
            moveOnMarkerPress={false}
            toolbarEnabled={false}
            showsCompass={false}
            showsMyLocationButton={false}
            onMapReady={camera.handleMapReady}
            onPress={handlePress}
            onRegionChangeStart={(_region, {isGesture = false}) =>
              props.onCameraMoveStart?.({isGesture})
            }
            onRegionChangeComplete={(_region, {isGesture = false}) =>
              camera.handleCameraIdle(isGesture)
            }>
            {props.children}
          </MapView>
        </ForwardPressContext>
      </MetersPerDpContext>
    </View>
  );
}
