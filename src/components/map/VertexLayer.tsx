import {formatLength, type GeoPoint} from '@hotar/core';
import {type ComponentProps, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useLanguage} from '@/i18n/useLanguage';
import type {MapViewport} from '@/services';

import {LabelMarker} from './LabelMarker';
import {selectMarkerIndexes, selectSideLabels} from './thinMarkers';
import {VertexMarker} from './VertexMarker';

interface VertexLayerProps {
  vertices: readonly GeoPoint[];
  viewport: MapViewport | null;
  /** This vertex is highlighted, and never thinned out. */
  activeIndex?: number;
  hasSideLabels?: boolean;
  /** Overrides the default label (the vertex's number) or state of a marker. */
  getMarkerProps?: (
    index: number,
  ) => Partial<ComponentProps<typeof VertexMarker>>;
  onVertexPress?: (index: number) => void;
}

/** Vertex numbers and side lengths, thinned out to what the viewport can hold. */
export function VertexLayer({
  vertices,
  viewport,
  activeIndex,
  hasSideLabels = false,
  getMarkerProps,
  onVertexPress,
}: VertexLayerProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const markerIndexes = useMemo(
    () =>
      viewport ? selectMarkerIndexes(vertices, viewport, activeIndex) : [],
    [vertices, viewport, activeIndex],
  );
  const sideLabels = useMemo(
    () =>
      viewport && hasSideLabels ? selectSideLabels(vertices, viewport) : [],
    [vertices, viewport, hasSideLabels],
  );

  return (
    <>
      {sideLabels.map(({index, position, lengthM}) => (
        <LabelMarker
          key={index}
          position={position}
          text={formatLength(lengthM, language)}
        />
      ))}
      {markerIndexes.map(index => (
        <VertexMarker
          key={index}
          position={vertices[index]!}
          label={String(index + 1)}
          state={index === activeIndex ? 'active' : 'default'}
          accessibilityLabel={t('measure.vertex.name', {number: index + 1})}
          testID="vertex-marker"
          onPress={onVertexPress && (() => onVertexPress(index))}
          {...getMarkerProps?.(index)}
        />
      ))}
    </>
  );
}
