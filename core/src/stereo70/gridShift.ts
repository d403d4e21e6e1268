import grid from './distortionGrid.json';
import type {Stereo70Point} from './types';

const NO_DATA = 999;

/** Returns the value of a node, or `undefined` outside the grid and for nodes without data. */
function getNodeShift(shifts: number[], row: number, column: number) {
  const isInside =
    row >= 0 && row < grid.rowCount && column >= 0 && column < grid.columnCount;
  const shift = isInside ? shifts[row * grid.columnCount + column] : NO_DATA;
  return shift === NO_DATA ? undefined : shift;
}

function getGridPosition({x70, y70}: Stereo70Point) {
  return {
    row: (x70 - grid.minNorth) / grid.northStep,
    column: (y70 - grid.minEast) / grid.eastStep,
  };
}

/** Evaluates the Catmull-Rom spline through the four nodes around a fractional `position`. */
function interpolateCubic(
  position: number,
  getValue: (index: number) => number,
) {
  const index = Math.floor(position);
  const t = position - index;
  const p0 = getValue(index - 1);
  const p1 = getValue(index);
  const p2 = getValue(index + 1);
  const p3 = getValue(index + 2);
  return (
    p1 +
    0.5 *
      t *
      (p2 -
        p0 +
        t * (2 * p0 - 5 * p1 + 4 * p2 - p3 + t * (3 * (p1 - p2) + p3 - p0)))
  );
}

/** Interpolates ANCPI's distortion grid bicubically, in metres. A node without data counts as 0. */
export function interpolateGridShift(point: Stereo70Point): Stereo70Point {
  const position = getGridPosition(point);
  const interpolateShifts = (shifts: number[]) =>
    interpolateCubic(position.row, row =>
      interpolateCubic(
        position.column,
        column => getNodeShift(shifts, row, column) ?? 0,
      ),
    );
  return {
    x70: interpolateShifts(grid.northShifts),
    y70: interpolateShifts(grid.eastShifts),
  };
}

/** The grid covers Romania and a margin around it, so `false` means beyond the border. */
export function hasGridCoverage(point: Stereo70Point): boolean {
  const {row, column} = getGridPosition(point);
  return (
    getNodeShift(grid.northShifts, Math.round(row), Math.round(column)) !==
    undefined
  );
}
