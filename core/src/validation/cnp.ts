const CONTROL_WEIGHTS = [2, 7, 9, 1, 4, 6, 3, 5, 8, 2, 7, 9];

export function normalizeCnp(text: string): string {
  return text.replace(/\s/g, '');
}

/**
 * Checks the length and the control digit only: validators that also check
 * the birth date or county digits reject CNPs that were really issued.
 */
export function isValidCnp(text: string): boolean {
  const cnp = normalizeCnp(text);
  if (!/^\d{13}$/.test(cnp)) {
    return false;
  }
  const weightedSum = CONTROL_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(cnp[index]),
    0,
  );
  const remainder = weightedSum % 11;
  return Number(cnp[12]) === (remainder === 10 ? 1 : remainder);
}
