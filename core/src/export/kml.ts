import type {ExportItem} from './exportItem';
import {listAttributes, listPositions} from './features';
import {convertToSingleLine} from './text';

// KML colours are aabbggrr: a yellow outline over a translucent yellow fill.
const STYLE =
  '<Style id="item">' +
  '<LineStyle><color>ff00d4ff</color><width>3</width></LineStyle>' +
  '<PolyStyle><color>4000d4ff</color></PolyStyle>' +
  '</Style>';

function escapeXml(text: string): string {
  return convertToSingleLine(text)
    .replace(/[\ufffe\uffff]/g, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function createGeometry(item: ExportItem): string {
  const tuples = listPositions(item).map(position => position.join(','));
  const coordinates = `<coordinates>${tuples.join(' ')}</coordinates>`;
  return item.kind === 'point'
    ? `<Point>${coordinates}</Point>`
    : `<Polygon><outerBoundaryIs><LinearRing>${coordinates}</LinearRing></outerBoundaryIs></Polygon>`;
}

function createPlacemark(item: ExportItem): string {
  // Attributes go in ExtendedData because viewers render <description> as HTML.
  const dataElements = listAttributes(item).map(
    ([name, value]) =>
      `<Data name="${name}"><value>${escapeXml(String(value))}</value></Data>`,
  );
  return [
    '<Placemark>',
    `<name>${escapeXml(item.name)}</name>`,
    '<styleUrl>#item</styleUrl>',
    '<ExtendedData>',
    ...dataElements,
    '</ExtendedData>',
    createGeometry(item),
    '</Placemark>',
  ].join('\n');
}

/** Returns a KML 2.2 document with one placemark per item. */
export function createKml(items: readonly ExportItem[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    '<Document>',
    '<name>Hotar</name>',
    STYLE,
    ...items.map(createPlacemark),
    '</Document>',
    '</kml>\n',
  ].join('\n');
}
