import type {Language} from '@hotar/core';

const ro = {
  kinds: {parcel: 'Fișa parcelei', point: 'Fișa punctului'},
  annex: 'Anexă la cerere',
  note: 'Notă',
  measuredOn: 'Data măsurătorii',
  itemId: 'ID în aplicația Hotar',
  notCadastral: 'nu este număr cadastral',
  sketch: 'Schiță orientativă',
  scale: 'Scara',
  sketchLegend: 'Lungimile laturilor sunt în metri. Caroiaj Stereografic 1970.',
  pointLegend: 'Cercul arată precizia poziției. Caroiaj Stereografic 1970.',
  omittedLabels:
    'Unele numere și lungimi nu încap pe schiță; toate sunt în inventar.',
  inventory: 'Inventar de coordonate, sistem de proiecție Stereografic 1970',
  columns: {
    number: 'Nr. pct.',
    x: 'X (Nord) [m]',
    y: 'Y (Est) [m]',
    lat: 'Latitudine',
    lon: 'Longitudine',
    side: 'Latura',
    length: 'Lungime [m]',
    source: 'Sursă',
    accuracy: 'Precizie',
  },
  notice:
    'Măsurătoare orientativă, făcută cu telefonul mobil, prin GPS sau pe imagini din satelit. Nu este o documentație cadastrală, nu stabilește limitele de proprietate și nu înlocuiește măsurătoarea unei persoane autorizate.',
  formatPageNumber: (page: number, pageCount: number) =>
    `Pagina ${page} din ${pageCount}`,
};

const en: typeof ro = {
  kinds: {parcel: 'Parcel sheet', point: 'Point sheet'},
  annex: 'Annex to the request',
  note: 'Note',
  measuredOn: 'Measured on',
  itemId: 'ID in the Hotar app',
  notCadastral: 'not a cadastral number',
  sketch: 'Indicative sketch',
  scale: 'Scale',
  sketchLegend: 'Side lengths are in metres. Stereo 70 grid.',
  pointLegend: 'The circle shows the accuracy of the position. Stereo 70 grid.',
  omittedLabels:
    'Some numbers and lengths do not fit; the table lists all of them.',
  inventory: 'Coordinates, Stereographic 1970 projection',
  columns: {
    number: 'Point',
    x: 'X (North) [m]',
    y: 'Y (East) [m]',
    lat: 'Latitude',
    lon: 'Longitude',
    side: 'Side',
    length: 'Length [m]',
    source: 'Source',
    accuracy: 'Accuracy',
  },
  notice:
    'This measurement is indicative. It was made with a mobile phone, by GPS or on satellite imagery. It is not a cadastral document, does not establish property boundaries and does not replace an authorised survey.',
  formatPageNumber: (page, pageCount) => `Page ${page} of ${pageCount}`,
};

/** The wording that the PDF and the mail share. */
export const DOCUMENT_TEXTS: Record<Language, typeof ro> = {ro, en};

const DATE_OPTIONS = {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'Europe/Bucharest',
} as const;

/** The calendar date in Romania, whatever the server's time zone. */
export function formatDate(date: Date, language: Language): string {
  return date.toLocaleDateString(
    language === 'ro' ? 'ro-RO' : 'en-GB',
    DATE_OPTIONS,
  );
}
