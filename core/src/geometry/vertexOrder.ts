import type {Stereo70Point} from '../stereo70';
import {findCrossingEdgePairs} from './crossings';
import {findPolygonError} from './polygonError';

/** Bounds the work to this many vertex visits, since edges that only touch may never separate. */
const MAX_VERTEX_VISIT_COUNT = 20_000;

/**
 * Removes crossings with 2-opt moves, each of which reverses the vertices between two crossing
 * edges, so most of the recorded order survives. Returns `null` when no valid ring results.
 */
export function fixVertexOrder<Point extends Stereo70Point>(
  ring: readonly Point[],
): Point[] | null {
  let reordered = [...ring];
  const maxMoveCount = Math.min(
    ring.length ** 2,
    MAX_VERTEX_VISIT_COUNT / ring.length,
  );
  for (let moveCount = 0; moveCount < maxMoveCount; moveCount++) {
    const [pair] = findCrossingEdgePairs(reordered, 1);
    if (!pair) {
      break;
    }
    const [firstIndex, secondIndex] = pair;
    reordered = [
      ...reordered.slice(0, firstIndex + 1),
      ...reordered.slice(firstIndex + 1, secondIndex + 1).reverse(),
      ...reordered.slice(secondIndex + 1),
    ];
  }
  return findPolygonError(reordered) === null ? reordered : null;
}
