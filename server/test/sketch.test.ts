import {
  convertToStereo70,
  type ExportItem,
  type Stereo70Point,
} from '@hotar/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {layoutSketch, type Sketch} from '../src/documents/sketch/layoutSketch';
import {getDistance, type Point} from '../src/documents/sketch/shapes';
import {fitViewport} from '../src/documents/sketch/viewport';
import type {ItemWrite} from '../src/items/schemas';
import {PALETTE} from '../src/mail/palette';
import {createRectangle, createRegularPolygon} from './support/items';

const SIZE = {width: 480, height: 400};
const POINTS_PER_MILLIMETRE = 72 / 25.4;

function layOutParcel(vertices: ItemWrite['vertices']): Sketch {
  const item: ExportItem = {
    id: '',
    kind: 'parcel',
    name: '',
    vertices: vertices.map(vertex => ({
      ...vertex,
      ...convertToStereo70(vertex),
    })),
  };
  return layoutSketch(item, SIZE, 'en');
}

function listLabels({shapes}: Sketch) {
  return shapes.filter(shape => shape.type === 'text');
}

function listVertexNumbers(sketch: Sketch) {
  return listLabels(sketch).filter(({color}) => color === PALETTE.brand);
}

test('north is up, east is right, and lengths follow the stated scale', () => {
  const center: Stereo70Point = {x70: 330_000, y70: 590_000};
  const {project, scaleDenominator} = fitViewport([center], SIZE, 50);
  const expectedOffset = (10_000 / scaleDenominator) * POINTS_PER_MILLIMETRE;

  const point = project({x70: center.x70 + 10, y70: center.y70 + 10});

  expect(point).toEqual({
    x: expect.closeTo(SIZE.width / 2 + expectedOffset),
    y: expect.closeTo(SIZE.height / 2 - expectedOffset),
  });
});

test('a 10 × 500 m strip keeps all its numbers and side lengths', () => {
  const sketch = layOutParcel(createRectangle({widthM: 10, heightM: 500}));

  const texts = listLabels(sketch).map(({text}) => text);

  expect(sketch.hasOmittedLabels).toBe(false);
  expect(texts).toEqual(
    expect.arrayContaining(['1', '2', '3', '4', '10.0', '500.0']),
  );
});

test('a dense outline keeps vertex 1 and thins the other numbers', () => {
  const sketch = layOutParcel(createRegularPolygon(418));

  const numbers = listVertexNumbers(sketch);

  const overlappingNumbers = numbers.filter(label =>
    numbers.some(
      other =>
        other !== label &&
        getDistance(label.center, other.center) < label.fontSize,
    ),
  );
  expect(sketch.hasOmittedLabels).toBe(true);
  expect(numbers.map(({text}) => text)).toContain('1');
  expect(overlappingNumbers).toEqual([]);
});

test('every label of any rectangle lies inside the frame', () => {
  const sideLength = fc.integer({min: 2, max: 20_000});
  const isOutside = ({x, y}: Point) =>
    !(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height);

  fc.assert(
    fc.property(sideLength, sideLength, (widthM, heightM) => {
      const labels = listLabels(
        layOutParcel(createRectangle({widthM, heightM})),
      );
      expect(labels.filter(({center}) => isOutside(center))).toEqual([]);
    }),
    {seed: 1970},
  );
});
