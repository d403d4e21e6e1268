import {divIcon, DomEvent, marker} from 'leaflet';
import {useEffect, useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import type {MapMarkerProps} from '@/services';

import {useLeafletMap} from './leafletContext';

/** Leaflet adds the marker's pixel row to its z-index; this step outweighs it. */
const Z_INDEX_STEP = 10_000;

export function LeafletMarker({
  position: {lat, lon},
  width,
  height,
  anchor = {x: 0.5, y: 0.5},
  zIndex = 0,
  onPress,
  accessibilityLabel,
  testID = 'map-marker',
  children,
}: MapMarkerProps) {
  const map = useLeafletMap();
  const [container] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    marker([lat, lon], {
      icon: divIcon({html: container, className: '', iconSize: [0, 0]}),
      interactive: false,
      keyboard: false,
    }),
  );

  useLayoutEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);

  useLayoutEffect(() => {
    layer.setLatLng([lat, lon]).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [layer, lat, lon, zIndex]);

  // Leaflet sees a click before React does, so this listener is a native one.
  useEffect(() => {
    if (!onPress) {
      return;
    }
    function handleClick(event: MouseEvent) {
      DomEvent.stop(event);
      onPress?.();
    }
    container.addEventListener('click', handleClick);
    return () => container.removeEventListener('click', handleClick);
  }, [container, onPress]);

  return createPortal(
    <div
      className="map-marker"
      role={onPress ? 'button' : accessibilityLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      data-testid={testID}
      style={{
        width,
        height,
        left: -anchor.x * width,
        top: -anchor.y * height,
      }}>
      {children}
    </div>,
    container,
  );
}
