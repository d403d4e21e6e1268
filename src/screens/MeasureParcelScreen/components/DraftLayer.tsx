import {type LatLon, SNAP_DISTANCE_M} from '@hotar/core';

import {ParcelShape} from '@/components/map/ParcelShape';
import {VertexLayer} from '@/components/map/VertexLayer';
import {Z_INDEX} from '@/components/map/zIndex';
import {colors} from '@/constants/theme';
import {useServices} from '@/services';

import type {ParcelEditor} from '../useParcelEditor';
import {EdgeHighlights} from './EdgeHighlights';

const SNAP_HALO_RADIUS_DP = 26;

interface DraftLayerProps {
  editor: ParcelEditor;
  /** Where the selected vertex is being dragged to. */
  dragPosition: LatLon | null;
}

/** The parcel that is being measured. */
export function DraftLayer({editor, dragPosition}: DraftLayerProps) {
  const {Circle, Polyline} = useServices().map;
  const {vertices, selectedIndex, insertionIndex, analysis, feedback} = editor;
  const {viewport} = editor.camera;
  const snappedVertex =
    feedback?.code === 'vertex_snapped' ? vertices[feedback.index] : undefined;
  const getNeighbor = (offset: number) =>
    vertices.at(((selectedIndex ?? 0) + offset) % vertices.length) ?? [];

  return (
    <>
      <ParcelShape points={vertices} />
      <EdgeHighlights
        isDashed
        vertices={vertices}
        edgeIndexes={analysis.gapEdgeIndexes}
        color={colors.warning[60]}
      />
      <EdgeHighlights
        vertices={vertices}
        edgeIndexes={analysis.crossingEdgeIndexes}
        color={colors.error[60]}
      />
      <EdgeHighlights
        isDashed
        vertices={vertices}
        edgeIndexes={insertionIndex === null ? [] : [insertionIndex - 1]}
        color={colors.brand[50]}
      />
      {dragPosition && (
        <Polyline
          isDashed
          points={[getNeighbor(-1), dragPosition, getNeighbor(1)].flat()}
          strokeColor={colors.white}
          strokeWidth={2.5}
          zIndex={Z_INDEX.highlight}
        />
      )}
      {snappedVertex && viewport && (
        <Circle
          center={snappedVertex}
          radiusM={Math.max(
            SNAP_DISTANCE_M,
            SNAP_HALO_RADIUS_DP * viewport.metersPerDp,
          )}
          fillColor={colors.success[60]}
          strokeColor={colors.white}
          strokeWidth={2}
          zIndex={Z_INDEX.highlight}
        />
      )}
      <VertexLayer
        vertices={vertices}
        viewport={viewport}
        activeIndex={selectedIndex ?? vertices.length - 1}
        hasSideLabels={analysis.crossingEdgeIndexes.length === 0}
        onVertexPress={editor.isCapturing ? undefined : editor.selectVertex}
      />
    </>
  );
}
