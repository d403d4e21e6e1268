import {hasStereo70Magnitude} from './axes';
import {parseNumberReadings} from './numbers';

const FRACTION = String.raw`(?:[.,]\d{1,20})?`;
const SEXAGESIMAL_PART = String.raw`\d{1,2}${FRACTION}`;

/** Regular expression sources for the notations of one coordinate value. */
export const VALUE_PATTERNS = {
  /** `44°25'36.5"`, `44°25.608'`, `44.4268°` */
  angleWithSymbols:
    String.raw`-?\d{1,3} ?° ?\d{1,2} ?' ?${SEXAGESIMAL_PART}(?: ?")?` +
    String.raw`|-?\d{1,3} ?° ?${SEXAGESIMAL_PART}(?: ?')?` +
    String.raw`|-?\d{1,3}${FRACTION} ?°`,
  /** `44 25 36.5`, `44:25:36.5` */
  degreesMinutesSeconds: String.raw`\d{1,3}[ :]\d{1,2}[ :]${SEXAGESIMAL_PART}`,
  /** `44 25.608` */
  degreesMinutes: String.raw`\d{1,3}[ :]${SEXAGESIMAL_PART}`,
  /** `330.000,50 m`, `44.4268` */
  number: String.raw`[+-]?(?:\d{3}[ .,']\d{3}|\d{1,9})${FRACTION}(?: ?m)?`,
};

const ANGLE = new RegExp(
  `^(?:${VALUE_PATTERNS.angleWithSymbols}|${VALUE_PATTERNS.degreesMinutesSeconds}|${VALUE_PATTERNS.degreesMinutes})$`,
);

/** With fewer digits, as in a spreadsheet's `4.69E+05`, the value has been rounded. */
const SCIENTIFIC_NUMBER = /^\d[.,]\d{6,}e\+?0?\d$/i;

/** Reads a number with an optional metre unit; of two readings, one that can be Stereo 70 wins. */
export function readNumericValue(text: string): number | null {
  if (SCIENTIFIC_NUMBER.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const readings = parseNumberReadings(text.replace(/ ?m$/i, ''));
  return readings.find(hasStereo70Magnitude) ?? readings[0] ?? null;
}

function readAngle(text: string): number | null {
  const [degrees = 0, minutes = 0, seconds = 0] = (
    text.match(/[\d.,]+/g) ?? []
  ).map(part => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) {
    return null;
  }
  const sign = text.startsWith('-') ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads metres or degrees in any notation of `VALUE_PATTERNS`. */
export function readCoordinateValue(text: string): number | null {
  return ANGLE.test(text) ? readAngle(text) : readNumericValue(text);
}
