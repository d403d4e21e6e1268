import Papa from 'papaparse';

import {
  formatCoordinate,
  formatDecimal,
  VERTEX_SOURCE_LABELS,
  type Language,
} from '../formatting';
import {formatParcelId} from '../validation';
import type {ExportItem, ExportVertex} from './exportItem';
import {convertToSingleLine} from './text';

/** Without it, Excel reads a CSV file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits at the list separator of the regional settings. */
const DELIMITERS: Record<Language, string> = {ro: ';', en: ','};

const COORDINATE_HEADERS: Record<Language, string[]> = {
  ro: ['Nr. pct.', 'X (Nord) [m]', 'Y (Est) [m]', 'Latitudine', 'Longitudine'],
  en: ['Point', 'X (North) [m]', 'Y (East) [m]', 'Latitude', 'Longitude'],
};

const DETAIL_HEADERS: Record<Language, string[]> = {
  ro: ['Sursă', 'Precizie [m]', 'Denumire', 'ID'],
  en: ['Source', 'Accuracy [m]', 'Name', 'ID'],
};

function createCoordinateCells(
  vertex: ExportVertex,
  index: number,
  language: Language,
): string[] {
  return [
    String(index + 1),
    formatCoordinate(vertex.x70, language),
    formatCoordinate(vertex.y70, language),
    formatDecimal(vertex.lat, language, 7),
    formatDecimal(vertex.lon, language, 7),
  ];
}

function createRows(item: ExportItem, language: Language): string[][] {
  const name = convertToSingleLine(item.name);
  const parcelId = formatParcelId(item.id);
  return item.vertices.map((vertex, index) => [
    ...createCoordinateCells(vertex, index, language),
    VERTEX_SOURCE_LABELS[language][vertex.source],
    typeof vertex.accuracyM === 'number'
      ? formatDecimal(vertex.accuracyM, language, 1)
      : '',
    name,
    parcelId,
  ]);
}

/** Returns one row per vertex, in the form that Excel expects in `language`. */
export function createCsv(
  items: readonly ExportItem[],
  language: Language,
): string {
  const table = Papa.unparse(
    [
      [...COORDINATE_HEADERS[language], ...DETAIL_HEADERS[language]],
      ...items.flatMap(item => createRows(item, language)),
    ],
    {delimiter: DELIMITERS[language], escapeFormulae: true},
  );
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}

/** Returns a tab-separated coordinate table, for the clipboard. */
export function createCoordinateText(
  vertices: readonly ExportVertex[],
  language: Language,
): string {
  const rows = vertices.map((vertex, index) =>
    createCoordinateCells(vertex, index, language),
  );
  return [COORDINATE_HEADERS[language], ...rows]
    .map(cells => cells.join('\t'))
    .join('\n');
}
