import {hashToUnit} from '../../hashToUnit';

/** Metres east (x) and south (y) of the landscape's origin. */
export interface Point {
  x: number;
  y: number;
}

export interface Extent {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A quadrilateral of land in which all strips have one direction. */
export interface District {
  seed: number;
  center: Point;
  outline: Point[];
  angleRad: number;
}

const DISTRICT_SIZE_M = 1800;
const HOME_ANGLE_RAD = -0.17;

/** The integers whose cells of `cellSize` touch [min, max], and one more on each side. */
export function listCellIndexes(min: number, max: number, cellSize: number) {
  const first = Math.floor(min / cellSize) - 1;
  const count = Math.floor(max / cellSize) + 2 - first;
  return Array.from({length: count}, (_, index) => first + index);
}

/** The start of cell `index` on a grid whose lines are displaced at random. */
export function getCellStart(index: number, cellSize: number, seed: number) {
  return (index + (hashToUnit(seed, index) - 0.5) * 0.6) * cellSize;
}

/** The districts around `extent`. `scale` enlarges the whole landscape. */
export function listDistricts(extent: Extent, scale: number): District[] {
  const size = DISTRICT_SIZE_M * scale;
  const getGridPoint = (column: number, row: number) => ({
    x: getCellStart(column, size, row * 2) - size / 2,
    y: getCellStart(row, size, column * 2 + 1) - size / 2,
  });
  const columns = listCellIndexes(extent.minX, extent.maxX, size);

  return listCellIndexes(extent.minY, extent.maxY, size).flatMap(row =>
    columns.map(column => ({
      seed: column * 7919 + row * 104_729,
      center: {x: column * size, y: row * size},
      outline: [
        getGridPoint(column, row),
        getGridPoint(column + 1, row),
        getGridPoint(column + 1, row + 1),
        getGridPoint(column, row + 1),
      ],
      angleRad:
        column === 0 && row === 0
          ? HOME_ANGLE_RAD
          : (hashToUnit(column, row, 3) - 0.5) * Math.PI,
    })),
  );
}

export function getExtent(points: Point[]): Extent {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    minX: Math.min(...xValues),
    minY: Math.min(...yValues),
    maxX: Math.max(...xValues),
    maxY: Math.max(...yValues),
  };
}

export function doExtentsOverlap(first: Extent, second: Extent) {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

/** The part of the district's rotated frame that covers `extent`. */
export function convertToDistrictExtent(extent: Extent, district: District) {
  const cos = Math.cos(district.angleRad);
  const sin = Math.sin(district.angleRad);
  return getExtent(
    [extent.minX, extent.maxX].flatMap(x =>
      [extent.minY, extent.maxY].map(y => {
        const offsetX = x - district.center.x;
        const offsetY = y - district.center.y;
        return {
          x: offsetX * cos + offsetY * sin,
          y: offsetY * cos - offsetX * sin,
        };
      }),
    ),
  );
}
