import {calculateDistance} from '../geometry';
import type {Stereo70Point} from '../stereo70';

export const REACHED_DISTANCE_M = 3;
/** Larger than GPS jitter, so that standing at a vertex does not count as walking away. */
const DEPARTURE_DISTANCE_M = 8;
/** Another vertex must be this much nearer before it replaces the target. */
const TARGET_SWITCH_MARGIN_M = 3;

export interface StakeOutState {
  /** In the order in which they were reached. */
  reachedIndexes: readonly number[];
  /** Null before the first position. */
  targetIndex: number | null;
  /**
   * `nearest` follows the nearest vertex not yet reached; `locked` keeps the user's choice;
   * `arrived` keeps a reached vertex until the user walks away.
   */
  mode: 'nearest' | 'locked' | 'arrived';
  /** Set by an undo, so that the user's present position does not mark a vertex again. */
  undoPosition: Stereo70Point | null;
}

export type StakeOutAction =
  'move' | 'next' | 'previous' | 'unlock' | 'undo' | 'reset';

export function createStakeOutState(
  reachedIndexes: readonly number[] = [],
): StakeOutState {
  return {
    reachedIndexes,
    targetIndex: null,
    mode: 'nearest',
    undoPosition: null,
  };
}

/** Once every vertex is reached, all of them are candidates again. */
function findNearestIndex(state: StakeOutState, distancesM: number[]): number {
  const reached = new Set(state.reachedIndexes);
  const scores = distancesM.map((distanceM, index) => {
    if (reached.has(index) && reached.size < distancesM.length) {
      return Infinity;
    }
    const hasMargin =
      index === state.targetIndex && distanceM > 2 * REACHED_DISTANCE_M;
    return hasMargin ? distanceM - TARGET_SWITCH_MARGIN_M : distanceM;
  });
  return scores.indexOf(
    scores.reduce((lowest, score) => Math.min(lowest, score)),
  );
}

function applyPosition(
  state: StakeOutState,
  vertices: readonly Stereo70Point[],
  position: Stereo70Point,
): StakeOutState {
  const distancesM = vertices.map(vertex =>
    calculateDistance(position, vertex),
  );
  const getDistance = (index: number | null) =>
    distancesM[index ?? -1] ?? Infinity;
  if (
    state.mode === 'arrived' &&
    getDistance(state.targetIndex) <= DEPARTURE_DISTANCE_M
  ) {
    return state;
  }
  const isLocked = state.mode === 'locked';
  const targetIndex =
    (isLocked ? state.targetIndex : null) ??
    findNearestIndex(state, distancesM);
  const isUndoActive =
    state.undoPosition !== null &&
    calculateDistance(position, state.undoPosition) <= DEPARTURE_DISTANCE_M;

  if (!isUndoActive && getDistance(targetIndex) <= REACHED_DISTANCE_M) {
    // A vertex reached again moves to the end, so that an undo applies to it.
    const reachedIndexes = [
      ...state.reachedIndexes.filter(index => index !== targetIndex),
      targetIndex,
    ];
    return {reachedIndexes, targetIndex, mode: 'arrived', undoPosition: null};
  }
  return {
    reachedIndexes: state.reachedIndexes,
    targetIndex,
    mode: isLocked ? 'locked' : 'nearest',
    undoPosition: isUndoActive ? state.undoPosition : null,
  };
}

function applyAction(
  state: StakeOutState,
  action: StakeOutAction,
  vertexCount: number,
  position: Stereo70Point,
): StakeOutState {
  const lockAdjacent = (step: number): StakeOutState => ({
    ...state,
    mode: 'locked',
    targetIndex: ((state.targetIndex ?? 0) + step + vertexCount) % vertexCount,
    undoPosition: null,
  });
  const hasRemainingVertices = state.reachedIndexes.length < vertexCount;
  switch (action) {
    case 'move':
      return state;
    case 'next':
      return state.mode === 'arrived' && hasRemainingVertices
        ? createStakeOutState(state.reachedIndexes)
        : lockAdjacent(1);
    case 'previous':
      return lockAdjacent(-1);
    case 'unlock':
      return createStakeOutState(state.reachedIndexes);
    case 'undo':
      return {
        ...createStakeOutState(state.reachedIndexes.slice(0, -1)),
        undoPosition: position,
      };
    case 'reset':
      return {...createStakeOutState(), undoPosition: position};
  }
}

/** Returns the state after `action` at `position`. `vertices` must not be empty. */
export function updateStakeOut(
  state: StakeOutState,
  action: StakeOutAction,
  vertices: readonly Stereo70Point[],
  position: Stereo70Point,
): StakeOutState {
  return applyPosition(
    applyAction(state, action, vertices.length, position),
    vertices,
    position,
  );
}
