export type DecimalError = 'empty' | 'notANumber' | 'ambiguous';

export type DecimalResult =
  { value: number; error: null } | { value: null; error: DecimalError };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** "1,250" and "1.000" are thousands in some regions and decimals in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}(,\d{3}|\.\d00)$/;

/** Converts the digits and separators of Arabic, Persian and full-width keypads. Each digit range starts at a multiple of 16. */
function convertToAscii(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\uff0c/g, ',');
}

/** Parses typed text with a decimal comma or point and surrounding spaces. */
export function parseDecimal(text: string): DecimalResult {
  const normalizedText = convertToAscii(text).trim();
  if (normalizedText === '') {
    return { value: null, error: 'empty' };
  }
  if (AMBIGUOUS_PATTERN.test(normalizedText)) {
    return { value: null, error: 'ambiguous' };
  }
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return { value: null, error: 'notANumber' };
  }
  return { value: Number(normalizedText.replace(',', '.')), error: null };
}
