import type {LatLon} from '@hotar/core';
import {useCallback, useEffect, useState} from 'react';

import type {ScreenPoint} from '@/services';

import type {ParcelEditor} from './useParcelEditor';

/** Converts between the drag handle's screen offsets and the selected vertex's coordinates. */
export function useVertexDrag({
  vertices,
  selectedIndex,
  camera,
  digitizeVertex,
}: ParcelEditor) {
  const {mapRef, viewport} = camera;
  const vertex = selectedIndex === null ? undefined : vertices[selectedIndex];
  const [handlePoint, setHandlePoint] = useState<ScreenPoint | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [previewPosition, setPreviewPosition] = useState<LatLon | null>(null);

  // An unmounted handle reports no end of its drag, so hiding it ends the drag too.
  const hideHandle = useCallback(() => {
    setHandlePoint(null);
    setIsDragging(false);
  }, []);

  // The map reports a new viewport after every move, which shows the handle again.
  useEffect(() => {
    let isCurrent = true;
    hideHandle();
    if (vertex) {
      mapRef.current
        ?.getScreenPoint(vertex)
        .then(point => isCurrent && setHandlePoint(point));
    }
    return () => {
      isCurrent = false;
    };
  }, [vertex, viewport, mapRef, hideHandle]);

  async function getDraggedPosition(offset: ScreenPoint) {
    return (
      (handlePoint &&
        (await mapRef.current?.getCoordinate({
          x: handlePoint.x + offset.x,
          y: handlePoint.y + offset.y,
        }))) ??
      null
    );
  }

  function cancelDrag() {
    setIsDragging(false);
    setPreviewPosition(null);
  }

  return {
    handlePoint,
    isDragging,
    previewPosition: isDragging ? previewPosition : null,
    hideHandle,
    cancelDrag,
    async updateDrag(offset: ScreenPoint) {
      setIsDragging(true);
      setPreviewPosition(await getDraggedPosition(offset));
    },
    async finishDrag(offset: ScreenPoint) {
      const position = await getDraggedPosition(offset);
      cancelDrag();
      if (position && selectedIndex !== null) {
        digitizeVertex(position, selectedIndex);
      }
    },
  };
}
