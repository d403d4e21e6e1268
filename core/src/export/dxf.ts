import {removeDiacritics} from '../formatting';
import {calculateCentroid, calculateStereo70Bounds} from '../geometry';
import type {Stereo70Point} from '../stereo70';
import type {ExportItem} from './exportItem';
import {convertToSingleLine} from './text';

/** A DXF group: its code and its value, each written on a line of its own. */
type Group = [code: number, value: string | number];

/** Layer names with their AutoCAD colour indexes. */
const LAYER_COLORS = {BOUNDARY: 1, POINTS: 5, POINT_NUMBERS: 7, NAMES: 3};

type Layer = keyof typeof LAYER_COLORS;

const CLOSED_POLYLINE_FLAG = 1;
const MIN_TEXT_HEIGHT_M = 0.5;
const MAX_TEXT_HEIGHT_M = 5;

/**
 * Returns ASCII text without control sequences. Diacritics are dropped, since
 * the standard CAD fonts lack ș and ț and GDAL does not decode \U+XXXX in TEXT.
 */
function escapeText(text: string): string {
  return removeDiacritics(convertToSingleLine(text))
    .replace(/[‘’]/g, "'")
    .replace(/[„“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/[^ -~]/g, '?')
    .replace(/\\/g, '/')
    .replace(/%(?=%)/g, '% ')
    .replace(/\^/g, '^ ');
}

/** The first DXF axis points east, which is Stereo 70's Y. */
function createPosition({x70, y70}: Stereo70Point): Group[] {
  return [
    [10, y70.toFixed(6)],
    [20, x70.toFixed(6)],
    [30, '0.0'],
  ];
}

function serializeGroups(groups: Group[]): string {
  return groups.map(([code, value]) => `${code}\r\n${value}\r\n`).join('');
}

/** Serializes at once, so that the groups of a large ring are not all in memory together. */
function serializeEntity(type: string, layer: Layer, groups: Group[]): string {
  return serializeGroups([[0, type], [8, layer], ...groups]);
}

function serializeText(
  layer: Layer,
  text: string,
  position: Stereo70Point,
  heightM: number,
): string {
  return serializeEntity('TEXT', layer, [
    ...createPosition(position),
    [40, heightM.toFixed(2)],
    [1, escapeText(text)],
  ]);
}

function serializeBoundary(vertices: readonly Stereo70Point[]): string {
  return [
    serializeEntity('POLYLINE', 'BOUNDARY', [
      [66, 1],
      ...createPosition({x70: 0, y70: 0}),
      [70, CLOSED_POLYLINE_FLAG],
    ]),
    ...vertices.map(vertex =>
      serializeEntity('VERTEX', 'BOUNDARY', createPosition(vertex)),
    ),
    serializeEntity('SEQEND', 'BOUNDARY', []),
  ].join('');
}

function calculateTextHeight(vertices: readonly Stereo70Point[]): number {
  const {minX70, maxX70, minY70, maxY70} = calculateStereo70Bounds(vertices);
  const extentM = Math.max(maxX70 - minX70, maxY70 - minY70);
  const heightM = extentM / Math.max(40, vertices.length);
  return Math.min(MAX_TEXT_HEIGHT_M, Math.max(MIN_TEXT_HEIGHT_M, heightM));
}

function serializeItem({kind, name, vertices}: ExportItem): string {
  const heightM = calculateTextHeight(vertices);
  const centroid = calculateCentroid(vertices);
  const namePosition = {...centroid, x70: centroid.x70 - 2 * heightM};
  return [
    kind === 'parcel' ? serializeBoundary(vertices) : '',
    ...vertices.flatMap((vertex, index) => [
      serializeEntity('POINT', 'POINTS', createPosition(vertex)),
      serializeText('POINT_NUMBERS', String(index + 1), vertex, heightM),
    ]),
    serializeText('NAMES', name, namePosition, heightM),
  ].join('');
}

function createHeader(items: readonly ExportItem[]): Group[] {
  const version: Group[] = [
    [9, '$ACADVER'],
    [1, 'AC1009'],
  ];
  if (items.length === 0) {
    return version;
  }
  const bounds = calculateStereo70Bounds(items.flatMap(item => item.vertices));
  return [
    ...version,
    [9, '$EXTMIN'],
    ...createPosition({x70: bounds.minX70, y70: bounds.minY70}),
    [9, '$EXTMAX'],
    ...createPosition({x70: bounds.maxX70, y70: bounds.maxY70}),
  ];
}

function createTable(name: string, entries: Group[][]): Group[] {
  return [
    [0, 'TABLE'],
    [2, name],
    [70, entries.length],
    ...entries.flatMap((groups): Group[] => [[0, name], ...groups]),
    [0, 'ENDTAB'],
  ];
}

function createTables(): Group[] {
  const solidLineType: Group[] = [
    [2, 'CONTINUOUS'],
    [70, 0],
    [3, 'Solid line'],
    [72, 65],
    [73, 0],
    [40, '0.0'],
  ];
  const layers = Object.entries(LAYER_COLORS).map(([name, color]): Group[] => [
    [2, name],
    [70, 0],
    [62, color],
    [6, 'CONTINUOUS'],
  ]);
  return [
    ...createTable('LTYPE', [solidLineType]),
    ...createTable('LAYER', layers),
  ];
}

function serializeSection(name: string, content: string): string {
  return `0\r\nSECTION\r\n2\r\n${name}\r\n${content}0\r\nENDSEC\r\n`;
}

/**
 * Returns a drawing in Stereo 70 metres with numbered vertices. It uses DXF
 * release 12, which older surveying software and total stations also import.
 */
export function createDxf(items: readonly ExportItem[]): string {
  return [
    serializeSection('HEADER', serializeGroups(createHeader(items))),
    serializeSection('TABLES', serializeGroups(createTables())),
    serializeSection('ENTITIES', items.map(serializeItem).join('')),
    serializeGroups([[0, 'EOF']]),
  ].join('');
}
