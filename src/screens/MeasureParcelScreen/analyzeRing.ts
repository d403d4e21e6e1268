import {
  findCrossingEdgePairs,
  findPolygonError,
  fixVertexOrder,
  type PolygonErrorCode,
} from '@hotar/core';

import type {DraftVertex} from '@/sync/draft';

const MAX_HIGHLIGHTED_CROSSING_COUNT = 20;

/** Edge `i` runs from vertex `i` to the next. */
export interface RingAnalysis {
  error: PolygonErrorCode | null;
  crossingEdgeIndexes: number[];
  gapEdgeIndexes: number[];
  /** The same vertices in an order without crossings, when they cross and such an order was found. */
  reorderedVertices: DraftVertex[] | null;
}

/** While the user is walking, the closing edge is provisional, so crossings are not reported. */
export function analyzeRing(
  vertices: readonly DraftVertex[],
  isWalking: boolean,
): RingAnalysis {
  const error = findPolygonError(vertices);
  const hasCrossings = error === 'edges_cross' && !isWalking;
  return {
    error,
    crossingEdgeIndexes: hasCrossings
      ? [
          ...new Set(
            findCrossingEdgePairs(
              vertices,
              MAX_HIGHLIGHTED_CROSSING_COUNT,
            ).flat(),
          ),
        ]
      : [],
    gapEdgeIndexes: vertices.flatMap((vertex, index) =>
      vertex.isAfterGap && index > 0 ? [index - 1] : [],
    ),
    reorderedVertices: hasCrossings ? fixVertexOrder(vertices) : null,
  };
}
