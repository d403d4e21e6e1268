const SHORT_ID_LENGTH = 12;

/** Formats the first 12 hex digits of an item's UUID as `7F3A-91C2-04BE`. */
export function formatParcelId(itemId: string): string {
  const digits = itemId.replace(/-/g, '').toUpperCase();
  return `${digits.slice(0, 4)}-${digits.slice(4, 8)}-${digits.slice(8, SHORT_ID_LENGTH)}`;
}

/**
 * Reads a short parcel ID or a whole UUID, ignoring case, spaces and dashes.
 * Returns its 12 or 32 lower-case hex digits, or null for any other text.
 */
export function parseParcelId(text: string): string | null {
  const digits = text.replace(/[\s\-\u2010-\u2015]/g, '').toLowerCase();
  return /^([0-9a-f]{12}|[0-9a-f]{32})$/.test(digits) ? digits : null;
}

/** `parcelIdDigits` is a result of `parseParcelId`. */
export function matchesParcelId(
  itemId: string,
  parcelIdDigits: string,
): boolean {
  return itemId.replace(/-/g, '').toLowerCase().startsWith(parcelIdDigits);
}
