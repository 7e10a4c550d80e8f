import { i18n } from '../i18n';
import {
  type DecimalError,
  normalizeDecimalText,
  parseDecimal,
} from './parseDecimal';

/** The spellings of each unit that can follow a typed number. */
const UNIT_PATTERNS = {
  mg: /^mgs?$/i,
  ml: /^mls?$/i,
  kg: /^(kgs?|kilos?)$/i,
  lb: /^(lbs?|pounds?)$/i,
  tablet: /^(tabs?|tablets?)$/i,
  suppository: /^suppositor(y|ies)$/i,
};

const NUMBER_WITH_UNIT_PATTERN = /^([\d.,]+)\s*([a-z]+)\.?$/i;

export type MeasurementUnit = keyof typeof UNIT_PATTERNS;

export type MeasurementResult =
  | { value: number; error: null }
  | { value: null; error: DecimalError | 'otherUnit'; message: string };

/** Parses a typed number that may be followed by `unit`. Any other unit is an error. */
export function parseMeasurement(
  text: string,
  unit: MeasurementUnit,
): MeasurementResult {
  const [, numberText = text, unitText] =
    NUMBER_WITH_UNIT_PATTERN.exec(normalizeDecimalText(text)) ?? [];
  if (unitText !== undefined && !UNIT_PATTERNS[unit].test(unitText)) {
    const message = i18n.t('numberError.otherUnit', {
      unit: i18n.t(`format:unitName.${unit}`),
    });
    return { value: null, error: 'otherUnit', message };
  }
  const result = parseDecimal(numberText);
  return result.error === null
    ? result
    : { ...result, message: i18n.t(`numberError.${result.error}`) };
}
