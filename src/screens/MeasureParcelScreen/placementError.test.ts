import {
  A,
  B,
  C,
  createCircle,
  createPoint,
  D,
} from '../../../core/test/fixtures';
import {findAddError, findMoveError} from './placementError';

describe('findAddError', () => {
  it('rejects a double tap', () => {
    expect(findAddError([A], A, true)).toEqual({
      code: 'duplicate_vertex',
      index: 0,
    });
  });

  it('rejects the first vertex repeated to close the ring', () => {
    expect(findAddError([A, B, C, D], A, true)).toEqual({
      code: 'ring_already_closed',
    });
  });

  it('rejects a repeat of the first vertex whose GPS error would cross the first edge', () => {
    expect(findAddError([A, B, C, D], createPoint(-2, 2), true)).toEqual({
      code: 'ring_already_closed',
    });
  });

  it('accepts a real vertex close to the first one', () => {
    expect(findAddError([A, B, C, D], createPoint(2, -2), true)).toBeNull();
  });

  it('accepts vertex 2,000 and rejects the next', () => {
    expect(findAddError(createCircle(500, 1999), A, true)).toBeNull();
    expect(findAddError(createCircle(500, 2000), A, true)).toEqual({
      code: 'too_many_vertices',
    });
  });
});

describe('findMoveError', () => {
  it('accepts a small move', () => {
    expect(findMoveError([A, B, C], createPoint(0.2, 0), 0)).toBeNull();
  });

  it('rejects a move onto another vertex', () => {
    expect(findMoveError([A, B, C], B, 0)).toEqual({
      code: 'duplicate_vertex',
      index: 1,
    });
  });
});
