import {calculateArea, findPolygonError, type Stereo70Point} from '@hotar/core';
import fc from 'fast-check';

import {
  A,
  B,
  C,
  createCapturedVertex,
  createPoint,
  D,
} from '../../../core/test/fixtures';
import {
  createEditorState,
  type EditorAction,
  type EditorState,
  reduceEditor,
} from './editorReducer';

const createAddAction = (point: Stereo70Point): EditorAction => ({
  type: 'add',
  vertex: createCapturedVertex(point),
});

const createSampleAction = (
  point: Stereo70Point,
  isAfterGap = false,
): EditorAction => ({
  type: 'addTrackSample',
  sample: createCapturedVertex(point),
  isAfterGap,
});

const applyActions = (state: EditorState, ...actions: EditorAction[]) =>
  actions.reduce(reduceEditor, state);

const addVertices = (...points: Stereo70Point[]) =>
  applyActions(createEditorState([]), ...points.map(createAddAction));

describe('reduceEditor', () => {
  it('makes a crossed ring valid again by undoing its last vertex', () => {
    const {vertices} = applyActions(addVertices(A, B, D, C), {type: 'undo'});
    expect(findPolygonError(vertices)).toBeNull();
    expect(calculateArea(vertices)).toBe(1000);
  });

  it('appends after the last vertex while another one is selected', () => {
    const state = applyActions(
      addVertices(A, B, C),
      {type: 'select', index: 1},
      createAddAction(D),
    );
    expect(state.vertices).toMatchObject([A, B, C, D]);
  });

  it('inserts one vertex at the insertion index, then appends again', () => {
    const state = applyActions(
      addVertices(A, C),
      {type: 'setInsertionIndex', index: 1},
      createAddAction(B),
      createAddAction(D),
    );
    expect(state.vertices).toMatchObject([A, B, C, D]);
  });

  it('drops the redo stack after a new edit', () => {
    const state = applyActions(
      addVertices(A, B),
      {type: 'undo'},
      createAddAction(C),
      {type: 'redo'},
    );
    expect(state.vertices).toMatchObject([A, C]);
  });

  it('undoes and redoes any edit', () => {
    const index = fc.nat(3);
    const vertex = createCapturedVertex(createPoint(7, 7));
    const edits = fc.oneof(
      fc.constant<EditorAction>({type: 'add', vertex}),
      fc.constant<EditorAction>({
        type: 'reorder',
        vertices: addVertices(D, C, B, A).vertices,
      }),
      index.map((index): EditorAction => ({type: 'move', index, vertex})),
      index.map((index): EditorAction => ({type: 'delete', index})),
    );
    const initial = addVertices(A, B, C, D);
    fc.assert(
      fc.property(fc.array(edits, {maxLength: 4}), actions => {
        const edited = applyActions(initial, ...actions);
        const undone = applyActions(
          edited,
          ...actions.map((): EditorAction => ({type: 'undo'})),
        );
        const redone = applyActions(
          undone,
          ...actions.map((): EditorAction => ({type: 'redo'})),
        );
        expect(undone.vertices).toEqual(initial.vertices);
        expect(redone.vertices).toEqual(edited.vertices);
      }),
      {seed: 1},
    );
  });

  it('continues a track from a single vertex without moving that vertex', () => {
    const samples = [A, createPoint(0, 10), createPoint(0, 30), B].map(point =>
      createSampleAction(point),
    );
    expect(
      applyActions(addVertices(D, A), {type: 'startTrack'}, ...samples)
        .vertices,
    ).toMatchObject([D, A, B]);
  });

  it('marks the edge across a gap, even on a straight track', () => {
    const state = applyActions(
      addVertices(A),
      {type: 'startTrack'},
      createSampleAction(createPoint(0, 30), true),
      createSampleAction(B),
    );
    expect(state.vertices.map(vertex => vertex.isAfterGap)).toEqual([
      undefined,
      true,
      undefined,
    ]);
  });

  it('keeps a gap marked when the vertex after it is deleted', () => {
    const state = applyActions(
      addVertices(A),
      createSampleAction(B, true),
      createAddAction(C),
      {type: 'delete', index: 1},
    );
    expect(state.vertices).toMatchObject([A, {...C, isAfterGap: true}]);
  });

  it('keeps a gap on its edge when the order is reversed', () => {
    const state = applyActions(
      addVertices(A),
      createSampleAction(B, true),
      createAddAction(C),
    );
    const {vertices} = applyActions(state, {
      type: 'reorder',
      vertices: [...state.vertices].reverse(),
    });
    expect(vertices.map(vertex => vertex.isAfterGap)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('adds no track sample beyond 2,000 vertices', () => {
    const state = createEditorState(Array(2000).fill(createCapturedVertex(A)));
    expect(reduceEditor(state, createSampleAction(B)).vertices).toHaveLength(
      2000,
    );
  });

  it('trims a track that passed its starting point', () => {
    const state = applyActions(addVertices(A, B, C, D, createPoint(-3, 2)), {
      type: 'finishTrack',
    });
    expect(state.vertices).toMatchObject([A, B, C, D]);
  });
});
