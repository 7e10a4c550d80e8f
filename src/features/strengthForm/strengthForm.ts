import {
  countCharacters,
  formatMg,
  QUANTITY_DECIMAL_COUNT,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { formatNumber, parseMeasurement } from '../../shared/numbers';
import {
  type Drug,
  NAME_MAX_LENGTH,
  type Product,
  type ProductForm,
  type Strength,
  STRENGTH_MAX_MG,
  STRENGTH_MAX_ML,
} from '../../shared/schemas';
import { createLiquidStrength, createSolidStrength } from '../dosing';

const RANGES = {
  mg: { min: 1, max: STRENGTH_MAX_MG },
  ml: { min: 0.1, max: STRENGTH_MAX_ML },
} as const;

export type StrengthValues = {
  drug: Drug;
  form: ProductForm;
  mg: string;
  ml: string;
  label: string;
};

export type StrengthErrors = { mg?: string; ml?: string; label?: string };

/** `strength` is null when any field has an error. */
type StrengthResult = { strength: Strength | null; errors: StrengthErrors };

type NumberResult = { value?: number; error?: string };

export function createEmptyValues(drug: Drug): StrengthValues {
  return { drug, form: 'liquid', mg: '', ml: '', label: '' };
}

export function toStrengthValues(product: Product): StrengthValues {
  const { drug, form, label } = product;
  const amounts =
    product.form === 'liquid'
      ? {
          mg: formatNumber(product.mgPerMl * product.referenceMl),
          ml: formatNumber(product.referenceMl, QUANTITY_DECIMAL_COUNT),
        }
      : { mg: formatNumber(product.mgPerUnit), ml: '' };
  return { drug, form, label, ...amounts };
}

function parseNumberField(text: string, field: 'mg' | 'ml'): NumberResult {
  const result = parseMeasurement(text, field);
  if (result.error === 'empty') {
    return { error: i18n.t(`strengths:error.${field}Empty`) };
  }
  if (result.error !== null) {
    return { error: result.message };
  }
  const { value } = result;
  const { min, max } = RANGES[field];
  return value < min || value > max
    ? { error: i18n.t('strengths:error.outOfRange', { min, max }) }
    : { value };
}

function parseStrength(values: StrengthValues): StrengthResult {
  const mg = parseNumberField(values.mg, 'mg');
  if (values.form !== 'liquid') {
    return mg.value === undefined
      ? { strength: null, errors: { mg: mg.error } }
      : { strength: createSolidStrength(values.form, mg.value), errors: {} };
  }
  const ml = parseNumberField(values.ml, 'ml');
  if (mg.value === undefined || ml.value === undefined) {
    return { strength: null, errors: { mg: mg.error, ml: ml.error } };
  }
  if (mg.value / ml.value > STRENGTH_MAX_MG) {
    const max = formatMg(STRENGTH_MAX_MG);
    const error = i18n.t('strengths:error.tooConcentrated', { max });
    return { strength: null, errors: { ml: error } };
  }
  return { strength: createLiquidStrength(mg.value, ml.value), errors: {} };
}

export function parseStrengthValues(values: StrengthValues): StrengthResult {
  const result = parseStrength(values);
  const length = countCharacters(values.label.trim());
  if (length <= NAME_MAX_LENGTH) {
    return result;
  }
  const label = i18n.t('strengths:error.labelTooLong', {
    max: NAME_MAX_LENGTH,
    length,
  });
  return { strength: null, errors: { ...result.errors, label } };
}
