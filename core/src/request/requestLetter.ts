import {convertToSingleLine, type ExportItem} from '../export';
import {
  BUCHAREST_COUNTY_CODE,
  createItemFacts,
  formatCounty,
  type Fact,
} from './itemFacts';

/** Stored with each submission. Increment it when the app's consent text changes. */
export const CONSENT_VERSION = 1;

/** A null or empty value is printed as a line to fill in by hand. */
export interface Applicant {
  name: string | null;
  cnp: string | null;
  phone: string | null;
  email: string | null;
  /** Left out of the letter when it is missing and `cnp` is given. */
  postalAddress?: string | null;
}

export interface RequestLetter {
  subject: string;
  addresseeLines: string[];
  title: string;
  subtitle: string;
  salutation: string;
  introduction: string;
  facts: Fact[];
  requestIntroduction: string;
  requests: string[];
  closingParagraphs: string[];
  signatureName: string;
}

const VISIBLE_CNP_DIGIT_COUNT = 3;
const BLANK_LINE = '_'.repeat(32);
const LONG_BLANK_LINE = '_'.repeat(64);

const REQUESTS = [
  'să dispuneți înregistrarea gratuită a terenului în cadrul Programului național de cadastru și carte funciară sau includerea lui într-un viitor sector cadastral;',
  'să îmi comunicați dacă terenul se află într-un sector cadastral în lucru sau planificat;',
  'să transmiteți datele mele prestatorului lucrărilor și să îmi comunicați perioada de afișare publică a rezultatelor și actele necesare;',
  'să îmi comunicați numărul de înregistrare al acestei cereri.',
];

const CLOSING_PARAGRAPHS = [
  'Anexez schița orientativă și inventarul de coordonate. Măsurătoarea a fost făcută cu telefonul mobil, are caracter orientativ și nu înlocuiește o documentație cadastrală întocmită de o persoană autorizată.',
  'Sunt de acord cu prelucrarea datelor mele personale pentru soluționarea cererii. Vă rog să îmi răspundeți la adresa de e-mail de mai sus, în termenul prevăzut de Ordonanța Guvernului nr. 27/2002.',
];

/** Hides the digits that encode sex, birth date and county. */
export function maskCnp(cnp: string): string {
  return cnp.slice(-VISIBLE_CNP_DIGIT_COUNT).padStart(cnp.length, '*');
}

/** `Primăria Sânpetru`; in Bucharest, `Primăria Sectorului 2`. */
export function formatTownHallName(
  cityName: string,
  countyCode: string,
): string {
  const sectorNumber = /[1-6]$/.exec(cityName)?.[0];
  return countyCode === BUCHAREST_COUNTY_CODE && sectorNumber
    ? `Primăria Sectorului ${sectorNumber}`
    : `Primăria ${cityName}`;
}

/** A no-break space keeps a blank on the line of its label. */
function formatField(
  label: string,
  value: string | null | undefined,
  blank = BLANK_LINE,
): string {
  const text = convertToSingleLine(value ?? '');
  return text ? `${label} ${text}` : `${label}\u00A0${blank}`;
}

function createAddresseeLines({cityName, countyCode}: ExportItem): string[] {
  return cityName && countyCode
    ? [formatTownHallName(cityName, countyCode), formatCounty(countyCode, 'ro')]
    : [`Primăria ${BLANK_LINE}`, `județul ${BLANK_LINE}`];
}

function createIntroduction(applicant: Applicant): string {
  const hasAddressField = applicant.postalAddress || !applicant.cnp;
  const clauses = [
    formatField('Subsemnatul/Subsemnata', applicant.name, LONG_BLANK_LINE),
    formatField('CNP', applicant.cnp),
    hasAddressField &&
      formatField(
        'cu adresa de corespondență',
        applicant.postalAddress,
        LONG_BLANK_LINE,
      ),
    formatField('telefon', applicant.phone),
    formatField('e-mail', applicant.email),
    'vă adresez această cerere cu privire la următorul teren:',
  ];
  return clauses.filter(Boolean).join(', ');
}

/** The Romanian text that the app's preview, the mail and the PDF all show. */
export function createRequestLetter({
  item,
  applicant,
}: {
  item: ExportItem;
  applicant: Applicant;
}): RequestLetter {
  const subjectParts = [
    'Cerere de înregistrare gratuită a unui teren (PNCCF)',
    applicant.name,
    item.blockNumber && `tarla ${item.blockNumber}`,
    item.plotNumber && `parcela ${item.plotNumber}`,
  ];
  return {
    subject: convertToSingleLine(subjectParts.filter(Boolean).join(', ')),
    addresseeLines: createAddresseeLines(item),
    title: 'Cerere',
    subtitle:
      'de înregistrare gratuită a unui teren în cadrul Programului național de cadastru și carte funciară (PNCCF)',
    salutation: 'Stimată doamnă primar / Stimate domnule primar,',
    introduction: createIntroduction(applicant),
    facts: createItemFacts(item, 'ro'),
    requestIntroduction:
      'Având în vedere Legea cadastrului și a publicității imobiliare nr. 7/1996, vă rog:',
    requests: REQUESTS,
    closingParagraphs: CLOSING_PARAGRAPHS,
    signatureName: convertToSingleLine(applicant.name ?? '') || BLANK_LINE,
  };
}
