import {
  calculateArea,
  calculatePerimeter,
  convertToLatLon,
  convertToStereo70,
  createExportFile,
  emailSchema,
  EXPORT_FORMATS,
  findPolygonError,
  foldSearchText,
  formatArea,
  formatHectares,
  isValidCnp,
  LANGUAGES,
  parseCoordinateText,
  type ExportItem,
  type LatLon,
} from '@hotar/core';

const COORDINATE_TEXTS = [
  '44,4268 26,1025',
  '44°25\'36.5"N 26°06\'09.0"E',
  'X=330000 Y=590000',
  '330.000,50; 590.000,25',
  'Nr. pct.\tX [m]\tY [m]\n1\t469420.18\t549945.62\n2\t469428.29\t549994.96\n\nSuprafață 2000 mp',
  '1, 469420.18, 549945.62\n2, 4694x8.29, 549994.96',
  '48.85 2.35',
];

const createRange = (count: number) =>
  Array.from({length: count}, (_, index) => index);

/** A grid over Romania's bounding box, inside and outside the correction grid. */
const positions = createRange(400).map(index => ({
  lat: 43.7 + Math.floor(index / 20) * 0.23,
  lon: 20.4 + (index % 20) * 0.48,
}));

const ring = createRange(60).map(index => {
  const angle = (2 * Math.PI * index) / 60;
  const radiusM = 80 + (index % 7) * 5;
  return {
    x70: Math.round(469_400 + radiusM * Math.cos(angle)),
    y70: Math.round(549_970 + radiusM * Math.sin(angle)),
  };
});

/** KML and GeoJSON print every digit, so both engines need identical input. */
const roundLatLon = ({lat, lon}: LatLon) => ({
  lat: Number(lat.toFixed(8)),
  lon: Number(lon.toFixed(8)),
});

const parcel: ExportItem = {
  id: '7f3a91c2-04be-4c1d-9a55-0d6f1e2b3c4d',
  kind: 'parcel',
  name: 'Pășune „Țânțăreni” <b>&',
  note: '=SUM(A1)',
  landUse: 'pasture',
  vertices: ring.map(point => ({
    ...point,
    ...roundLatLon(convertToLatLon(point)),
    source: 'gps',
    accuracyM: 3.2,
  })),
};

/** Runs a sample of `core/`. Every JavaScript engine must return the same. */
export function calculateCoreResults() {
  const exports = LANGUAGES.flatMap(language =>
    EXPORT_FORMATS.map(format => createExportFile([parcel], format, language)),
  );
  const csvTexts = exports
    .filter(file => file.fileName.endsWith('.csv'))
    .map(file => file.content);

  return {
    transformation: positions
      .map(convertToStereo70)
      .map(point => ({...point, ...convertToLatLon(point)})),
    geometry: [ring, [...ring.slice(30), ...ring.slice(0, 30).reverse()]].map(
      points => ({
        areaM2: calculateArea(points),
        perimeterM: calculatePerimeter(points),
        error: findPolygonError(points),
      }),
    ),
    parsing: [...COORDINATE_TEXTS, ...csvTexts].map(text =>
      parseCoordinateText(text),
    ),
    exports,
    formatting: LANGUAGES.map(language => [
      formatArea(1_234_567.5, language),
      formatHectares(2000, language),
      foldSearchText(parcel.name),
    ]),
    validation: [
      ...createRange(10).map(digit => isValidCnp(`180010122114${digit}`)),
      ...[' Owner@Hotar.example ', 'owner@'].map(
        text => emailSchema.safeParse(text).data ?? null,
      ),
    ],
  };
}
