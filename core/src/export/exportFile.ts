import {removeDiacritics, type Language} from '../formatting';
import {createCsv} from './csv';
import {createDxf} from './dxf';
import type {ExportItem} from './exportItem';
import {createGeoJson} from './geoJson';
import {createKml} from './kml';

export const EXPORT_FORMATS = ['csv', 'dxf', 'kml', 'geojson'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportFile {
  fileName: string;
  mimeType: string;
  /** To be written as UTF-8. */
  content: string;
}

interface FormatWriter {
  mimeType: string;
  createContent(items: readonly ExportItem[], language: Language): string;
}

const WRITERS: Record<ExportFormat, FormatWriter> = {
  csv: {mimeType: 'text/csv', createContent: createCsv},
  dxf: {mimeType: 'image/vnd.dxf', createContent: createDxf},
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    createContent: createKml,
  },
  geojson: {mimeType: 'application/geo+json', createContent: createGeoJson},
};

const DEFAULT_BASE_NAME = 'Hotar';

/** Returns an ASCII name that is safe in file systems and in mail headers. */
export function createExportFileName(
  items: readonly Pick<ExportItem, 'name'>[],
  extension: string,
): string {
  const itemName = items.length === 1 ? (items[0]?.name ?? '') : '';
  const words = removeDiacritics(itemName).match(/[A-Za-z0-9]+/g);
  return `${words?.join('-') ?? DEFAULT_BASE_NAME}.${extension}`;
}

export function createExportFile(
  items: readonly ExportItem[],
  format: ExportFormat,
  language: Language,
): ExportFile {
  const {mimeType, createContent} = WRITERS[format];
  return {
    fileName: createExportFileName(items, format),
    mimeType,
    content: createContent(items, language),
  };
}
