import {
  formatParcelId,
  hasStereo70Magnitude,
  parseCoordinateFields,
  parseCoordinateText,
  splitTextLines,
  parseParcelId,
  type Language,
} from '@hotar/core';

import type {FindQuery} from '@/atoms/find';

export const SEARCH_FORMATS = ['stereo70', 'latLon', 'parcelId'] as const;

export const MAX_FIELD_LENGTH = 120;

export type SearchFormat = (typeof SEARCH_FORMATS)[number];

export interface FindFormValues {
  format: SearchFormat;
  north: string;
  east: string;
  parcelId: string;
}

type FindFieldName = 'north' | 'east' | 'parcelId';

type FindFormResult = {query: FindQuery} | {errors: [FindFieldName, string][]};

/** The errors are reason codes. */
export function readFindForm(values: FindFormValues): FindFormResult {
  if (values.format === 'parcelId') {
    const digits = parseParcelId(values.parcelId.replace(/^\s*ID\b:?/i, ''));
    return digits
      ? {query: {type: 'parcelId', digits}}
      : {errors: [['parcelId', 'unreadable_parcel_id']]};
  }
  const result = parseCoordinateFields(values);
  if (result.status === 'unreadable') {
    return {
      errors: result.fieldNames.map(name => [
        name,
        values[name].trim() ? 'unreadable_coordinate' : 'missing_coordinate',
      ]),
    };
  }
  const [north, east] = result.values;
  return {query: {type: 'coordinate', north, east}};
}

/** Returns `table` for text that belongs in a coordinate list, and null for unrelated text. */
export function readPastedText(text: string): FindQuery | 'table' | null {
  const isMultiline = splitTextLines(text).length > 1;
  if (
    isMultiline &&
    (text.length > MAX_FIELD_LENGTH ||
      parseCoordinateText(text).points.length > 0)
  ) {
    return 'table';
  }
  if (text.length > MAX_FIELD_LENGTH) {
    return null;
  }
  // Coordinates come first, because two six-digit values are also twelve hex digits.
  const formats: SearchFormat[] = ['stereo70', 'parcelId'];
  return (
    formats
      .map(format =>
        readFindForm({format, north: text, east: '', parcelId: text}),
      )
      .find(result => 'query' in result)?.query ?? null
  );
}

function getQueryFormat(query: FindQuery): SearchFormat {
  if (query.type === 'parcelId') {
    return 'parcelId';
  }
  return [query.north, query.east].some(hasStereo70Magnitude)
    ? 'stereo70'
    : 'latLon';
}

/** Keeps only the decimals that were typed, up to about 0.01 m for degrees. */
function formatValue(value: number, language: Language): string {
  return String(Number(value.toFixed(7))).replace(
    '.',
    language === 'ro' ? ',' : '.',
  );
}

export function createFormValues(
  query: FindQuery,
  language: Language,
): FindFormValues {
  const emptyValues = {
    format: getQueryFormat(query),
    north: '',
    east: '',
    parcelId: '',
  };
  return query.type === 'parcelId'
    ? {...emptyValues, parcelId: formatParcelId(query.digits)}
    : {
        ...emptyValues,
        north: formatValue(query.north, language),
        east: formatValue(query.east, language),
      };
}

export function formatQuery(query: FindQuery, language: Language): string {
  const {format, north, east, parcelId} = createFormValues(query, language);
  const labels = {
    stereo70: `X ${north} · Y ${east}`,
    latLon: `${north}° · ${east}°`,
    parcelId: `ID ${parcelId}`,
  };
  return labels[format];
}
