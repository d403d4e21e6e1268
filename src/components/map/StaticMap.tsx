import type {LatLon} from '@hotar/core';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {
  useServices,
  type EdgeInsets,
  type MapHandle,
  type MapViewport,
} from '@/services';

import {mergeClasses} from '../mergeClasses';

const INITIAL_ZOOM = 17;
const MARGIN_DP = 28;

interface StaticMapProps {
  /** The map fits these. Keep the array's identity between renders. */
  points: readonly LatLon[];
  accessibilityLabel: string;
  padding?: Partial<EdgeInsets>;
  /** Gives the map its size and corner radius. */
  className: string;
  onCameraIdle?: (viewport: MapViewport) => void;
  children: ReactNode;
}

/** A map that shows some shapes and cannot be panned. It does not run the GPS. */
export function StaticMap({
  points,
  accessibilityLabel,
  className,
  children,
  ...mapProps
}: StaticMapProps) {
  const {MapView} = useServices().map;
  const mapRef = useRef<MapHandle>(null);
  const [width, setWidth] = useState(0);
  const [firstPoint] = points;

  useEffect(() => {
    if (width > 0) {
      mapRef.current?.fitPoints(points, {
        marginDp: MARGIN_DP,
        isAnimated: false,
      });
    }
  }, [points, width]);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      pointerEvents="none"
      className={mergeClasses('overflow-hidden bg-gray-40', className)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {firstPoint && (
        <MapView
          ref={mapRef}
          initialCamera={{center: firstPoint, zoom: INITIAL_ZOOM}}
          areGesturesEnabled={false}
          {...mapProps}>
          {children}
        </MapView>
      )}
    </View>
  );
}
