import fc from 'fast-check';

import {
  A,
  B,
  C,
  createCapturedVertex,
  createCircle,
  createFix,
  START_MS,
  createPoint,
  D,
} from '../../test/fixtures';
import {calculateArea, calculateSegmentDistance} from '../geometry';
import type {Stereo70Point} from '../stereo70';
import {
  type CapturedVertex,
  classifyTrackStep,
  countOvershootVertices,
  extendTrack,
  type TrackWindow,
} from '.';

function simplifyTrack(points: Stereo70Point[], accuracyM = 3) {
  let trackWindow: TrackWindow = [];
  let vertices: CapturedVertex[] = [];
  for (const point of points) {
    const step = extendTrack(
      trackWindow,
      createCapturedVertex(point, {accuracyM}),
    );
    if (step) {
      trackWindow = step.trackWindow;
      vertices = [
        ...(step.replacesLastVertex ? vertices.slice(0, -1) : vertices),
        ...step.vertices,
      ];
    }
  }
  return vertices;
}

describe('extendTrack', () => {
  it('reduces two straight sides to their three vertices', () => {
    const eastward = Array.from({length: 25}, (_, step) =>
      createPoint(0, 2 * step),
    );
    const northward = Array.from({length: 21}, (_, step) =>
      createPoint(2 * step, 50),
    );
    expect(simplifyTrack([...eastward, ...northward])).toMatchObject([A, B, C]);
  });

  it('adds nothing while the walker stands still', () => {
    expect(
      simplifyTrack([A, createPoint(0.6, 0), createPoint(-0.5, 0.7), A]),
    ).toHaveLength(1);
  });

  it('keeps the area of a curved boundary within 2%', () => {
    const circle = createCircle(50, 224);
    const vertices = simplifyTrack(circle);
    expect(vertices.length).toBeLessThan(50);
    expect(calculateArea(vertices) / calculateArea(circle)).toBeGreaterThan(
      0.98,
    );
  });

  it('stays within 1 m of every sample of a winding track', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({min: -100, max: 100}), {
          minLength: 2,
          maxLength: 60,
        }),
        offsetsCm => {
          let northM = 0;
          const points = offsetsCm.map((offsetCm, step) =>
            createPoint((northM += offsetCm / 100), 2 * step),
          );
          const vertices = simplifyTrack(points);
          for (const point of points) {
            const distances = vertices
              .slice(1)
              .map((end, index) =>
                calculateSegmentDistance(point, vertices[index]!, end),
              );
            expect(Math.min(...distances)).toBeLessThan(1);
          }
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });
});

describe('countOvershootVertices', () => {
  it('counts the vertex recorded past the starting point', () => {
    expect(countOvershootVertices([A, B, C, D, createPoint(-3, 2)])).toBe(1);
  });

  it('counts a last vertex that repeats the first', () => {
    expect(countOvershootVertices([A, B, C, D, createPoint(0.4, 0)])).toBe(1);
  });

  it('is 0 for a valid ring', () => {
    expect(countOvershootVertices([A, B, C, D, createPoint(3, 0)])).toBe(0);
  });

  it('is 0 for a crossing far from the starting point', () => {
    expect(countOvershootVertices([A, B, D, C])).toBe(0);
  });
});

describe('classifyTrackStep', () => {
  it.each([
    ['a walking step', 1.4, 1, false, 'continuous'],
    [
      'a walking step after the clock was set back',
      1.4,
      -3600,
      false,
      'continuous',
    ],
    ['a 100 m position error', 100, 1, false, 'jump'],
    ['30 m without fixes', 30, 20, false, 'gap'],
    ['a short interruption while walking', 6, 4, true, 'gap'],
    ['a long interruption while standing', 1, 60, true, 'continuous'],
  ])('classifies %s', (_, distanceM, durationS, wasInterrupted, expected) => {
    const next = createFix(createPoint(0, distanceM), {
      timestampMs: START_MS + durationS * 1000,
    });
    expect(classifyTrackStep(createFix(A), next, wasInterrupted)).toBe(
      expected,
    );
  });
});
