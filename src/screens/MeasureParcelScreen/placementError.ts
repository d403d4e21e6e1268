import {
  calculateDistance,
  findPolygonError,
  LIMITS,
  type Ring,
  type Stereo70Point,
} from '@hotar/core';

/** A phone cannot tell apart two vertices closer than this; the second is a double tap. */
const DUPLICATE_DISTANCE_M = 0.5;
/** The first vertex, measured again to close the ring, lands about this close to it. */
const CLOSING_DISTANCE_M = 5;

export type PlacementError =
  | {code: 'too_many_vertices'}
  | {code: 'duplicate_vertex'; index: number}
  | {code: 'ring_already_closed'};

function findDuplicateIndex(
  ring: Ring,
  point: Stereo70Point,
  ignoredIndex?: number,
) {
  return ring.findIndex(
    (vertex, index) =>
      index !== ignoredIndex &&
      calculateDistance(vertex, point) < DUPLICATE_DISTANCE_M,
  );
}

/** Whether `point` repeats the first vertex with an error that would make a valid ring cross itself. */
function isClosingRepeat(ring: Ring, point: Stereo70Point) {
  const [first] = ring;
  return (
    first !== undefined &&
    calculateDistance(first, point) < CLOSING_DISTANCE_M &&
    findPolygonError(ring) === null &&
    findPolygonError([...ring, point]) === 'edges_cross'
  );
}

export function findAddError(
  ring: Ring,
  point: Stereo70Point,
  isAppended: boolean,
): PlacementError | null {
  if (ring.length >= LIMITS.verticesPerParcel) {
    return {code: 'too_many_vertices'};
  }
  const index = findDuplicateIndex(ring, point);
  if (
    isAppended &&
    ((index === 0 && ring.length >= 3) || isClosingRepeat(ring, point))
  ) {
    return {code: 'ring_already_closed'};
  }
  return index === -1 ? null : {code: 'duplicate_vertex', index};
}

export function findMoveError(
  ring: Ring,
  point: Stereo70Point,
  movedIndex: number,
): PlacementError | null {
  const index = findDuplicateIndex(ring, point, movedIndex);
  return index === -1 ? null : {code: 'duplicate_vertex', index};
}
