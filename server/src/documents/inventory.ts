import {
  calculateSideLengths,
  formatAccuracy,
  formatCoordinate,
  formatDegrees,
  formatNumber,
  VERTEX_SOURCE_LABELS,
  type ExportItem,
  type Language,
} from '@hotar/core';

import {DOCUMENT_TEXTS} from './texts';

export type InventoryColumn = keyof (typeof DOCUMENT_TEXTS)['ro']['columns'];

export interface Inventory {
  header: string[];
  rows: string[][];
}

const SIDE_COLUMNS: InventoryColumn[] = ['side', 'length'];

/** The coordinate table, one row per vertex. A point has no side columns. */
export function createInventory(
  {kind, vertices}: ExportItem,
  language: Language,
  requestedColumns: InventoryColumn[],
): Inventory {
  const columns = requestedColumns.filter(
    column => kind === 'parcel' || !SIDE_COLUMNS.includes(column),
  );
  const sideLengths = calculateSideLengths(vertices);
  return {
    header: columns.map(column => DOCUMENT_TEXTS[language].columns[column]),
    rows: vertices.map((vertex, index) => {
      const cells: Record<InventoryColumn, string> = {
        number: String(index + 1),
        x: formatCoordinate(vertex.x70, language),
        y: formatCoordinate(vertex.y70, language),
        lat: formatDegrees(vertex.lat, language),
        lon: formatDegrees(vertex.lon, language),
        side: `${index + 1}–${((index + 1) % vertices.length) + 1}`,
        length: formatNumber(sideLengths[index] ?? 0, language, 1),
        source: VERTEX_SOURCE_LABELS[language][vertex.source],
        accuracy: vertex.accuracyM
          ? formatAccuracy(vertex.accuracyM, language)
          : '–',
      };
      return columns.map(column => cells[column]);
    }),
  };
}
