import {
  calculateArea,
  calculatePerimeter,
  calculateSignedArea,
} from '../geometry';
import type {ExportItem} from './exportItem';

type Position = [lon: number, lat: number];

/**
 * Returns a point's position, or a parcel's closed counterclockwise ring as
 * RFC 7946 and KML require. Values are unrounded: rounding can make the edges
 * of a narrow parcel cross.
 */
export function listPositions({kind, vertices}: ExportItem): Position[] {
  const positions = vertices.map(({lon, lat}): Position => [lon, lat]);
  if (kind === 'point') {
    return positions;
  }
  const ring = [...positions, ...positions.slice(0, 1)];
  const isClockwise = calculateSignedArea(vertices) > 0;
  return isClockwise ? ring.reverse() : ring;
}

function roundToHundredths(value: number): number {
  return Number(value.toFixed(2));
}

function getMeasurements({kind, vertices}: ExportItem) {
  const [firstVertex] = vertices;
  if (kind === 'point' && firstVertex) {
    return {
      x70: roundToHundredths(firstVertex.x70),
      y70: roundToHundredths(firstVertex.y70),
    };
  }
  return {
    areaM2: roundToHundredths(calculateArea(vertices)),
    perimeterM: roundToHundredths(calculatePerimeter(vertices)),
  };
}

/** Returns the attributes of the GIS formats; empty ones are omitted. */
export function listAttributes(item: ExportItem): [string, string | number][] {
  const attributes = {
    id: item.id,
    kind: item.kind,
    landUse: item.landUse,
    ownerNames: item.ownerNames,
    blockNumber: item.blockNumber,
    plotNumber: item.plotNumber,
    cadastralNumber: item.cadastralNumber,
    deedAreaM2: item.deedAreaM2,
    countyCode: item.countyCode,
    cityName: item.cityName,
    note: item.note,
    ...getMeasurements(item),
  };
  return Object.entries(attributes).flatMap<[string, string | number]>(
    ([name, value]) =>
      value === null || value === undefined || value === ''
        ? []
        : [[name, value]],
  );
}
