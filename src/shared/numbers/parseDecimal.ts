export type DecimalError = 'empty' | 'notANumber' | 'ambiguous';

export type DecimalResult =
  { value: number; error: null } | { value: null; error: DecimalError };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** "1,250" and "1.000" are thousands in some regions and decimals in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}(,\d{3}|\.\d00)$/;

/** Parses typed text with a decimal comma or point and surrounding spaces. */
export function parseDecimal(text: string): DecimalResult {
  // NFKC maps the full-width digits of East Asian keyboards to ASCII.
  const normalizedText = text.normalize('NFKC').trim();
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
