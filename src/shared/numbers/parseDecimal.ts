export type DecimalError = 'empty' | 'notANumber' | 'ambiguous';

export type DecimalResult =
  { value: number; error: null } | { value: null; error: DecimalError };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** "1,250" and "1.000" are thousands in some regions and decimals in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}(,\d{3}|\.\d00)$/;

/** Zero-width characters and direction marks, which come with pasted text. U+202E reverses the displayed digits, so it stays an error. */
const INVISIBLE_PATTERN =
  /[\u061c\u200b-\u200f\u202a-\u202d\u2060\u2066-\u2069]/g;

/** Trims `text`, and converts the digits and separators of Arabic, Persian and full-width keypads. Each digit range starts at a multiple of 16. */
export function normalizeDecimalText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/[\u060c\uff0c]/g, ',')
    .trim();
}

/** Parses typed text with a decimal comma or point and surrounding spaces. */
export function parseDecimal(text: string): DecimalResult {
  const normalizedText = normalizeDecimalText(text);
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
