import {calculateDistance, calculateLatLonBounds} from '@hotar/core';

import {
  A,
  B,
  C,
  createCapturedVertex,
  createCircle,
  D,
} from '../../../core/test/fixtures';
import {selectMarkerIndexes, selectSideLabels} from './thinMarkers';

const rectangle = [A, B, C, D].map(point => createCapturedVertex(point));
const circle = createCircle(500, 2000).map(point =>
  createCapturedVertex(point),
);
const bounds = calculateLatLonBounds(circle);

describe('selectMarkerIndexes', () => {
  it('keeps every vertex of a small ring', () => {
    expect(selectMarkerIndexes(rectangle, {bounds, metersPerDp: 0.2})).toEqual([
      0, 1, 2, 3,
    ]);
  });

  it('thins 2,000 vertices to markers that do not overlap, including the priority vertex', () => {
    const indexes = selectMarkerIndexes(circle, {bounds, metersPerDp: 3}, 1234);

    const spacingsDp = indexes
      .slice(1)
      .map(
        (index, position) =>
          calculateDistance(circle[index], circle[indexes[position]]) / 3,
      );
    expect(indexes).toContain(1234);
    expect(indexes.length).toBeGreaterThan(10);
    expect(Math.min(...spacingsDp)).toBeGreaterThanOrEqual(56);
  });

  it('leaves out vertices outside the viewport', () => {
    const viewport = {
      bounds: calculateLatLonBounds(rectangle.slice(0, 2)),
      metersPerDp: 0.2,
    };
    expect(selectMarkerIndexes(rectangle, viewport)).toEqual([0, 1]);
  });
});

describe('selectSideLabels', () => {
  it('labels only the sides that are long enough on screen', () => {
    expect(
      selectSideLabels(rectangle, {bounds, metersPerDp: 0.55}).map(
        label => label.lengthM,
      ),
    ).toEqual([50, 50]);
  });

  it('labels the side between two vertices once', () => {
    expect(
      selectSideLabels(rectangle.slice(0, 2), {bounds, metersPerDp: 0.2}),
    ).toHaveLength(1);
  });
});
