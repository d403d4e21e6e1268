import {circle, polygon, polyline, type Path, type PathOptions} from 'leaflet';
import {useCallback, useEffect, useRef} from 'react';

import type {
  MapCircleProps,
  MapPolygonProps,
  MapPolylineProps,
  StrokeProps,
} from '@/services';

import {convertToLatLng, useLeafletMap} from './leafletContext';

interface ShapeProps extends StrokeProps {
  fillColor?: string;
  isDashed?: boolean;
  onPress?(): void;
}

function useShape(
  createPath: (options: PathOptions) => Path | null,
  {
    strokeColor,
    strokeWidth,
    fillColor = 'transparent',
    isDashed,
    zIndex = 0,
    onPress,
  }: ShapeProps,
) {
  const map = useLeafletMap();
  const isPressable = onPress !== undefined;
  const onPressRef = useRef(onPress);

  useEffect(() => {
    onPressRef.current = onPress;
  });

  useEffect(() => {
    const pane = `shapes-${zIndex}`;
    if (!map.getPane(pane)) {
      map.createPane(pane, map.getPane('overlayPane')).style.zIndex =
        `${zIndex}`;
    }
    const path = createPath({
      pane,
      color: strokeColor,
      weight: strokeWidth,
      fillColor,
      fillOpacity: 1,
      dashArray: isDashed ? [6, 6] : undefined,
      lineCap: isDashed ? 'butt' : 'round',
      interactive: isPressable,
      bubblingMouseEvents: false,
    });
    path?.on('click', () => onPressRef.current?.()).addTo(map);
    return () => void path?.remove();
  }, [
    map,
    createPath,
    strokeColor,
    strokeWidth,
    fillColor,
    isDashed,
    zIndex,
    isPressable,
  ]);
}

export function LeafletPolygon({points, ...props}: MapPolygonProps) {
  const createPath = useCallback(
    (options: PathOptions) =>
      points.length < 3
        ? null
        : polygon(points.map(convertToLatLng), {
            ...options,
            className: 'map-polygon',
          }),
    [points],
  );
  useShape(createPath, props);
  return null;
}

export function LeafletPolyline({points, ...props}: MapPolylineProps) {
  const createPath = useCallback(
    (options: PathOptions) =>
      points.length < 2
        ? null
        : polyline(points.map(convertToLatLng), {
            ...options,
            className: 'map-polyline',
          }),
    [points],
  );
  useShape(createPath, props);
  return null;
}

export function LeafletCircle({center, radiusM, ...props}: MapCircleProps) {
  const {lat, lon} = center;
  const createPath = useCallback(
    (options: PathOptions) =>
      circle([lat, lon], {
        ...options,
        radius: radiusM,
        className: 'map-circle',
      }),
    [lat, lon, radiusM],
  );
  useShape(createPath, props);
  return null;
}
