import {
  type CapturedVertex,
  type LatLon,
  LIMITS,
  MIN_PARCEL_VERTEX_COUNT,
} from '@hotar/core';
import {useEffect, useMemo, useReducer} from 'react';

import {useDigitizeMode} from '@/hooks/useDigitizeMode';
import {useDigitizer} from '@/hooks/useDigitizer';
import type {DraftHandle} from '@/hooks/useDraft';
import {useGpsRecording} from '@/hooks/useGpsRecording';
import {
  type MeasureFeedback,
  useMeasureFeedback,
} from '@/hooks/useMeasureFeedback';

import {analyzeRing} from './analyzeRing';
import {
  createEditorState,
  type EditorAction,
  reduceEditor,
} from './editorReducer';
import {findAddError, findMoveError} from './placementError';
import {useBoundaryWalk} from './useBoundaryWalk';
import {useParcelCamera} from './useParcelCamera';
import {useSnapping} from './useSnapping';

export type ParcelEditor = ReturnType<typeof useParcelEditor>;

/** The state and commands of Measure parcel. Every change of the vertices is stored in the draft. */
export function useParcelEditor({draft, updateDraft}: DraftHandle) {
  const [state, dispatch] = useReducer(
    reduceEditor,
    draft.vertices,
    createEditorState,
  );
  const {vertices, selectedIndex, insertionIndex} = state;
  const {feedback, setFeedback} = useMeasureFeedback();
  const camera = useParcelCamera(vertices);
  const {isDigitizing, stopDigitizing, toggleDigitizing} = useDigitizeMode({
    clearFeedback: () => setFeedback(null),
    showPosition: camera.recenter,
  });
  const snapping = useSnapping(camera.viewport?.bounds ?? null, draft.id);
  const digitizePosition = useDigitizer();
  const recording = useGpsRecording();
  const walk = useBoundaryWalk(dispatch);
  const isWalking = walk.status !== 'off';
  const analysis = useMemo(
    () => analyzeRing(vertices, isWalking),
    [vertices, isWalking],
  );
  const isFull = vertices.length >= LIMITS.verticesPerParcel;

  useEffect(() => updateDraft({vertices}), [vertices, updateDraft]);

  if (isFull && walk.status === 'walking') {
    walk.pause();
    setFeedback({code: 'too_many_vertices'});
  }

  function applyAction(
    action: EditorAction,
    outcome: MeasureFeedback | null = null,
  ) {
    dispatch(action);
    setFeedback(outcome);
  }

  /** Adds `vertex`, or replaces the one at `movedIndex`. */
  function placeVertex(
    vertex: CapturedVertex,
    movedIndex: number | null,
    isSnapped = false,
  ) {
    const error =
      movedIndex === null
        ? findAddError(vertices, vertex, insertionIndex === null)
        : findMoveError(vertices, vertex, movedIndex);
    if (error) {
      setFeedback(error);
    } else if (movedIndex === null) {
      const code =
        vertices.length + 1 < MIN_PARCEL_VERTEX_COUNT
          ? 'vertex_added'
          : 'vertex_added_to_ring';
      applyAction(
        {type: 'add', vertex},
        {
          code: isSnapped ? 'vertex_snapped' : code,
          index: insertionIndex ?? vertices.length,
        },
      );
    } else {
      applyAction(
        {type: 'move', index: movedIndex, vertex},
        {
          code: isSnapped ? 'vertex_snapped' : 'vertex_moved',
          index: movedIndex,
        },
      );
    }
  }

  function digitizeVertex(position: LatLon, movedIndex: number | null) {
    const snapTarget = snapping.findTarget(position);
    const {vertex, error} = digitizePosition(snapTarget ?? position);
    if (vertex) {
      placeVertex(vertex, movedIndex, snapTarget !== null);
    } else {
      setFeedback(error);
    }
  }

  function recordVertex(movedIndex: number | null) {
    if (isFull && movedIndex === null) {
      setFeedback({code: 'too_many_vertices'});
      return;
    }
    stopDigitizing();
    camera.showOverview();
    recording.start(vertex => placeVertex(vertex, movedIndex));
  }

  function selectVertex(index: number | null) {
    applyAction({type: 'select', index});
    const vertex = index === null ? undefined : vertices[index];
    if (vertex) {
      camera.showVertex(vertex);
    }
  }

  return {
    vertices,
    selectedIndex,
    insertionIndex,
    analysis,
    isDigitizing,
    feedback,
    camera,
    recording,
    walk,
    publicParcels: snapping.publicParcels,
    /** Vertices cannot be selected or edited while a recording or a walk adds to them. */
    isCapturing: recording.state !== null || isWalking,
    canSave: analysis.error === null && analysis.gapEdgeIndexes.length === 0,
    canUndo: state.undoStack.length > 0 && recording.state === null,
    canRedo: state.redoStack.length > 0 && recording.state === null,
    digitizeVertex,
    recordVertex,
    selectVertex,
    toggleDigitizing,
    handleMapPress(position: LatLon) {
      if (isDigitizing) {
        digitizeVertex(position, null);
      } else if (selectedIndex === null) {
        setFeedback({code: 'digitizing_off'});
      } else {
        selectVertex(null);
      }
    },
    startWalk() {
      stopDigitizing();
      camera.showOverview();
      walk.start();
    },
    undoEdit() {
      walk.pause();
      applyAction({type: 'undo'});
    },
    redoEdit() {
      walk.pause();
      applyAction({type: 'redo'});
    },
    deleteVertex: (index: number) =>
      applyAction({type: 'delete', index}, {code: 'vertex_deleted', index}),
    setInsertionIndex: (index: number | null) =>
      applyAction({type: 'setInsertionIndex', index}),
    acceptGap: (edgeIndex: number) =>
      applyAction({type: 'acceptGap', edgeIndex}),
    fixOrder() {
      if (analysis.reorderedVertices) {
        applyAction(
          {type: 'reorder', vertices: analysis.reorderedVertices},
          {code: 'order_fixed'},
        );
      }
    },
  };
}
