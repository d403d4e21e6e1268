import {calculateStereo70Bounds, type Stereo70Point} from '@hotar/core';

import type {Point, Size} from './shapes';

const POINTS_PER_METRE_OF_PAPER = 72 / 0.0254;
/** Keeps room around the outline for its labels, the grid values and the scale bar. */
const MARGIN = {x: 62, y: 50};
const SCALE_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7.5];
const MIN_SCALE_DENOMINATOR = 100;

export interface Viewport extends Size {
  /** The sketch is at 1:`scaleDenominator` when printed at 100%. */
  scaleDenominator: number;
  pointsPerMetre: number;
  center: Stereo70Point;
  project(point: Stereo70Point): Point;
}

/** The smallest `mantissa × 10ⁿ` that is at least `value`. */
export function roundUpToSeries(value: number, mantissas: number[]): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (
    (mantissas.find(mantissa => mantissa * magnitude >= value) ?? 10) *
    magnitude
  );
}

/** Centres `vertices`, north up, at the largest round scale that shows at least `minExtentM`. */
export function fitViewport(
  vertices: readonly Stereo70Point[],
  size: Size,
  minExtentM: number,
): Viewport {
  const {minX70, maxX70, minY70, maxY70} = calculateStereo70Bounds(vertices);
  const metresPerPoint = Math.max(
    Math.max(maxY70 - minY70, minExtentM) / (size.width - 2 * MARGIN.x),
    Math.max(maxX70 - minX70, minExtentM) / (size.height - 2 * MARGIN.y),
  );
  const scaleDenominator = roundUpToSeries(
    Math.max(metresPerPoint * POINTS_PER_METRE_OF_PAPER, MIN_SCALE_DENOMINATOR),
    SCALE_MANTISSAS,
  );
  const pointsPerMetre = POINTS_PER_METRE_OF_PAPER / scaleDenominator;
  const center = {x70: (minX70 + maxX70) / 2, y70: (minY70 + maxY70) / 2};
  return {
    ...size,
    scaleDenominator,
    pointsPerMetre,
    center,
    project: ({x70, y70}) => ({
      x: size.width / 2 + (y70 - center.y70) * pointsPerMetre,
      y: size.height / 2 - (x70 - center.x70) * pointsPerMetre,
    }),
  };
}
