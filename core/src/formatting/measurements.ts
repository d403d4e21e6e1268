import type {Language} from './language';
import {formatDecimal, formatNumber} from './numbers';

const SQUARE_METRES_PER_HECTARE = 10_000;
const METRES_PER_KILOMETRE = 1000;

/** Whole square metres: `2,000 m²`. */
export function formatArea(areaM2: number, language: Language): string {
  return `${formatNumber(areaM2, language)} m²`;
}

/** `0.20 ha`; four decimals below 100 m², which would otherwise read as zero. */
export function formatHectares(areaM2: number, language: Language): string {
  const fractionDigits = areaM2 < 100 ? 4 : 2;
  const hectares = areaM2 / SQUARE_METRES_PER_HECTARE;
  return `${formatNumber(hectares, language, fractionDigits)} ha`;
}

/** Square metres below one hectare, hectares from there on. */
export function formatCompactArea(areaM2: number, language: Language): string {
  return Math.round(areaM2) < SQUARE_METRES_PER_HECTARE
    ? formatArea(areaM2, language)
    : formatHectares(areaM2, language);
}

/** Two significant digits, at least 1 m²: 127 gives `±130 m²`. */
export function formatAreaUncertainty(
  uncertaintyM2: number,
  language: Language,
): string {
  const roundedM2 = Math.max(1, Number(uncertaintyM2.toPrecision(2)));
  return `±${formatArea(roundedM2, language)}`;
}

/** A side length or perimeter, to 0.1 m: `180.0 m`. */
export function formatLength(lengthM: number, language: Language): string {
  return `${formatNumber(lengthM, language, 1)} m`;
}

/** A distance to travel: `36 m`, `1.2 km`, `148 km`. */
export function formatDistance(distanceM: number, language: Language): string {
  if (Math.round(distanceM) < METRES_PER_KILOMETRE) {
    return `${formatNumber(distanceM, language)} m`;
  }
  const kilometres = distanceM / METRES_PER_KILOMETRE;
  return `${formatNumber(kilometres, language, kilometres < 99.95 ? 1 : 0)} km`;
}

/** `±3 m`. Rounded up, so that 20.4 m does not read as within a 20 m limit. */
export function formatAccuracy(accuracyM: number, language: Language): string {
  // Averaging leaves floating-point noise: 3.0000000000000004 is 3 m, not 4 m.
  const roundedM = Math.ceil(Number(accuracyM.toFixed(6)));
  return `±${formatNumber(roundedM, language)} m`;
}

/** A Stereo 70 X or Y to 0.01 m, without group separators: `469420.18`. */
export function formatCoordinate(valueM: number, language: Language): string {
  return formatDecimal(valueM, language, 2);
}

/** A latitude or longitude to about 0.01 m: `45.7227250°`. */
export function formatDegrees(degrees: number, language: Language): string {
  return `${formatDecimal(degrees, language, 7)}°`;
}

/** `X 469388.41 · Y 550031.07`. */
export function formatStereo70Point(
  point: {x70: number; y70: number},
  language: Language,
): string {
  const x = formatCoordinate(point.x70, language);
  const y = formatCoordinate(point.y70, language);
  return `X ${x} · Y ${y}`;
}

/** `45.7227250° · 25.6401817°`. */
export function formatLatLon(
  point: {lat: number; lon: number},
  language: Language,
): string {
  const lat = formatDegrees(point.lat, language);
  const lon = formatDegrees(point.lon, language);
  return `${lat} · ${lon}`;
}
