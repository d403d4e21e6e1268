import {orient2d} from 'robust-predicates';

import type {Stereo70Point} from '../stereo70';
import type {Ring} from './measurements';

/** An edge of non-zero length, with its bounding box. */
interface Edge {
  /** Index in the ring of the vertex at which the edge starts. */
  index: number;
  start: Stereo70Point;
  end: Stereo70Point;
  /** The following edge in ring order. */
  next: Edge | null;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

function createEdges(ring: Ring): Edge[] {
  const edges: Edge[] = [];
  for (let index = 0; index < ring.length; index++) {
    const start = ring[index]!;
    const end = ring[(index + 1) % ring.length]!;
    if (start.x70 !== end.x70 || start.y70 !== end.y70) {
      edges.push({
        index,
        start,
        end,
        next: null,
        minX: Math.min(start.x70, end.x70),
        maxX: Math.max(start.x70, end.x70),
        minY: Math.min(start.y70, end.y70),
        maxY: Math.max(start.y70, end.y70),
      });
    }
  }
  for (let index = 0; index < edges.length; index++) {
    edges[index]!.next = edges[(index + 1) % edges.length]!;
  }
  return edges;
}

/** The sign is exact: zero means that the three points are collinear. */
function calculateOrientation(
  a: Stereo70Point,
  b: Stereo70Point,
  c: Stereo70Point,
) {
  return orient2d(a.x70, a.y70, b.x70, b.y70, c.x70, c.y70);
}

/** Whether `second`, which starts where `first` ends, runs back along `first`. */
function isSpike({start, end: joint}: Edge, {end}: Edge) {
  const dotProduct =
    (start.x70 - joint.x70) * (end.x70 - joint.x70) +
    (start.y70 - joint.y70) * (end.y70 - joint.y70);
  return dotProduct > 0 && calculateOrientation(start, joint, end) === 0;
}

/** Whether `edge` touches or crosses the infinite line through `line`. */
function straddlesLine(edge: Edge, line: Edge) {
  return (
    calculateOrientation(line.start, line.end, edge.start) *
      calculateOrientation(line.start, line.end, edge.end) <=
    0
  );
}

/** Requires overlapping bounding boxes, which also decides the collinear case. */
function doEdgesIntersect(first: Edge, second: Edge) {
  if (first.next === second) {
    return isSpike(first, second);
  }
  if (second.next === first) {
    return isSpike(second, first);
  }
  return straddlesLine(first, second) && straddlesLine(second, first);
}

/**
 * Returns up to `maxPairCount` pairs of edges that cross, touch or overlap. Edge `i` runs from
 * vertex `i` to the next. Repeated consecutive vertices are ignored, as in OGC validity.
 */
export function findCrossingEdgePairs(
  ring: Ring,
  maxPairCount: number,
): [number, number][] {
  // Sweep and prune: only edges whose bounding boxes overlap are tested.
  const edges = createEdges(ring).sort(
    (first, second) => first.minX - second.minX,
  );
  const pairs: [number, number][] = [];
  for (let firstIndex = 0; firstIndex < edges.length; firstIndex++) {
    const first = edges[firstIndex]!;
    for (
      let secondIndex = firstIndex + 1;
      secondIndex < edges.length;
      secondIndex++
    ) {
      const second = edges[secondIndex]!;
      if (second.minX > first.maxX) {
        break;
      }
      if (
        second.minY <= first.maxY &&
        first.minY <= second.maxY &&
        doEdgesIntersect(first, second)
      ) {
        pairs.push([
          Math.min(first.index, second.index),
          Math.max(first.index, second.index),
        ]);
        if (pairs.length === maxPairCount) {
          return pairs;
        }
      }
    }
  }
  return pairs;
}

/** Whether the diagonal from the first vertex has the other two strictly on opposite sides. */
function isSplitByDiagonal(quadrilateral: Ring) {
  const start = quadrilateral[0]!;
  const end = quadrilateral[2]!;
  return (
    calculateOrientation(start, end, quadrilateral[1]!) *
      calculateOrientation(start, end, quadrilateral[3]!) <
    0
  );
}

/** The edges of a triangle overlap only when it is collinear, which is left to an area test. */
export function hasCrossingEdges(ring: Ring): boolean {
  // Most parcels are convex quadrilaterals, for which two orientation tests replace the sweep.
  if (ring.length <= 3 || (ring.length === 4 && isSplitByDiagonal(ring))) {
    return false;
  }
  return findCrossingEdgePairs(ring, 1).length > 0;
}
