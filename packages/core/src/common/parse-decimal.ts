const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number with a decimal point or comma, an optional sign and surrounding spaces.
 * Returns `undefined` for any other `text`.
 */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/^([+-])\s+/, '$1')
    .replace(',', '.');
  if (!DECIMAL_PATTERN.test(normalizedText)) return undefined;
  const value = Number(normalizedText);
  if (!Number.isFinite(value)) return undefined;
  // "-0" parses as negative zero, which would be displayed with a sign.
  return value === 0 ? 0 : value;
}
