import {
  type CapturedVertex,
  countOvershootVertices,
  extendTrack,
  LIMITS,
  type TrackWindow,
} from '@hotar/core';
import {match} from 'ts-pattern';

import type {DraftVertex} from '@/sync/draft';

type Vertices = readonly DraftVertex[];

const MAX_UNDO_COUNT = 500;

export interface EditorState {
  vertices: Vertices;
  undoStack: readonly Vertices[];
  redoStack: readonly Vertices[];
  selectedIndex: number | null;
  /** The index that the next vertex takes; `null` appends it. */
  insertionIndex: number | null;
  trackWindow: TrackWindow;
}

export type EditorAction =
  | {type: 'add'; vertex: CapturedVertex}
  | {type: 'move'; index: number; vertex: CapturedVertex}
  | {type: 'delete'; index: number}
  | {type: 'reorder'; vertices: Vertices}
  | {type: 'acceptGap'; edgeIndex: number}
  | {type: 'addTrackSample'; sample: CapturedVertex; isAfterGap: boolean}
  | {type: 'startTrack'}
  | {type: 'finishTrack'}
  | {type: 'select'; index: number | null}
  | {type: 'setInsertionIndex'; index: number | null}
  | {type: 'undo'}
  | {type: 'redo'};

export function createEditorState(vertices: Vertices): EditorState {
  return {
    vertices,
    undoStack: [],
    redoStack: [],
    selectedIndex: null,
    insertionIndex: null,
    trackWindow: [],
  };
}

function commitEdit(state: EditorState, vertices: Vertices): EditorState {
  return {
    ...createEditorState(vertices),
    undoStack: [...state.undoStack, state.vertices].slice(-MAX_UNDO_COUNT),
  };
}

function spliceVertices(
  vertices: Vertices,
  index: number,
  deleteCount: number,
  ...added: DraftVertex[]
) {
  return [
    ...vertices.slice(0, index),
    ...added,
    ...vertices.slice(index + deleteCount),
  ];
}

/** A gap stays marked while its two vertices remain consecutive, in either direction. */
function carryGapMarks(vertices: Vertices, reordered: Vertices): Vertices {
  const gapStarts = new Map<DraftVertex | undefined, DraftVertex | undefined>(
    vertices.flatMap((vertex, index) =>
      vertex.isAfterGap ? [[vertex, vertices[index - 1]]] : [],
    ),
  );
  return reordered.map((vertex, index) => {
    const previous = reordered[index - 1];
    const isAfterGap =
      index > 0 &&
      (gapStarts.get(vertex) === previous ||
        gapStarts.get(previous) === vertex);
    return {...vertex, isAfterGap};
  });
}

function addTrackSample(
  state: EditorState,
  sample: CapturedVertex,
  isAfterGap: boolean,
): EditorState {
  if (state.vertices.length >= LIMITS.verticesPerParcel) {
    return state;
  }
  if (isAfterGap) {
    return {
      ...commitEdit(state, [...state.vertices, {...sample, isAfterGap}]),
      trackWindow: [sample],
    };
  }
  const step = extendTrack(state.trackWindow, sample);
  if (!step) {
    return state;
  }
  const keptVertices = step.replacesLastVertex
    ? state.vertices.slice(0, -1)
    : state.vertices;
  const vertices = [...keptVertices, ...step.vertices];
  // Moving the provisional vertex is not an undo step; adding a vertex is.
  const nextState =
    vertices.length > state.vertices.length
      ? commitEdit(state, vertices)
      : {...state, vertices};
  return {...nextState, trackWindow: step.trackWindow};
}

function finishTrack(state: EditorState): EditorState {
  const overshootCount = countOvershootVertices(state.vertices);
  return overshootCount > 0
    ? commitEdit(state, state.vertices.slice(0, -overshootCount))
    : state;
}

function undoEdit(state: EditorState): EditorState {
  const vertices = state.undoStack.at(-1);
  if (!vertices) {
    return state;
  }
  return {
    ...createEditorState(vertices),
    undoStack: state.undoStack.slice(0, -1),
    redoStack: [...state.redoStack, state.vertices],
  };
}

function redoEdit(state: EditorState): EditorState {
  const vertices = state.redoStack.at(-1);
  return vertices
    ? {...commitEdit(state, vertices), redoStack: state.redoStack.slice(0, -1)}
    : state;
}

export function reduceEditor(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const {vertices} = state;
  return match(action)
    .returnType<EditorState>()
    .with({type: 'add'}, ({vertex}) =>
      commitEdit(
        state,
        spliceVertices(
          vertices,
          state.insertionIndex ?? vertices.length,
          0,
          vertex,
        ),
      ),
    )
    .with({type: 'move'}, ({index, vertex}) => ({
      ...commitEdit(
        state,
        spliceVertices(vertices, index, 1, {
          ...vertex,
          isAfterGap: vertices[index]?.isAfterGap,
        }),
      ),
      selectedIndex: index,
    }))
    .with({type: 'delete'}, ({index}) => {
      // The edge that replaces the two edges of the deleted vertex inherits its gap.
      const next = vertices[index + 1];
      return commitEdit(
        state,
        next && vertices[index]?.isAfterGap
          ? spliceVertices(vertices, index, 2, {...next, isAfterGap: true})
          : spliceVertices(vertices, index, 1),
      );
    })
    .with({type: 'reorder'}, reorder =>
      commitEdit(state, carryGapMarks(vertices, reorder.vertices)),
    )
    .with({type: 'acceptGap'}, ({edgeIndex}) =>
      commitEdit(
        state,
        vertices.map((vertex, index) =>
          index === edgeIndex + 1 ? {...vertex, isAfterGap: false} : vertex,
        ),
      ),
    )
    .with({type: 'addTrackSample'}, ({sample, isAfterGap}) =>
      addTrackSample(state, sample, isAfterGap),
    )
    .with({type: 'startTrack'}, () => ({
      ...state,
      selectedIndex: null,
      insertionIndex: null,
      trackWindow: vertices.slice(-1),
    }))
    .with({type: 'finishTrack'}, () => finishTrack(state))
    .with({type: 'select'}, ({index}) => ({
      ...state,
      selectedIndex: index,
      insertionIndex: null,
    }))
    .with({type: 'setInsertionIndex'}, ({index}) => ({
      ...state,
      selectedIndex: null,
      insertionIndex: index,
    }))
    .with({type: 'undo'}, () => undoEdit(state))
    .with({type: 'redo'}, () => redoEdit(state))
    .exhaustive();
}
