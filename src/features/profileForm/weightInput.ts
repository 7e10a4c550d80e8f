import {
  formatWeight,
  formatWeightValue,
  roundUpWeightKg,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { convertUnitToKg, parseMeasurement } from '../../shared/numbers';
import { WEIGHT_RANGE_KG, type WeightUnit } from '../../shared/schemas';

export type WeightInput = {
  text: string;
  unit: WeightUnit;
  /** Used while `text` still shows it, so that rounding to the displayed decimals rewrites nothing. */
  storedKg: number | null;
  /** True once the user has edited `text`, even back to the stored value. */
  isTyped: boolean;
};

type WeightResult =
  { weightKg: number; error: null } | { weightKg: null; error: string };

export function createWeightInput(
  weightKg: number | null,
  unit: WeightUnit,
): WeightInput {
  const text = weightKg === null ? '' : formatWeightValue(weightKg, unit);
  return { text, unit, storedKg: weightKg, isTyped: false };
}

function isStoredWeight(
  input: WeightInput,
): input is WeightInput & { storedKg: number } {
  const { text, unit, storedKg } = input;
  return storedKg !== null && text === formatWeightValue(storedKg, unit);
}

export function parseWeight(input: WeightInput): WeightResult {
  if (isStoredWeight(input)) {
    return { weightKg: input.storedKg, error: null };
  }
  const { text, unit } = input;
  const result = parseMeasurement(text, unit);
  if (result.error !== null) {
    const error =
      result.error === 'empty'
        ? i18n.t('profile:error.weightEmpty')
        : result.message;
    return { weightKg: null, error };
  }
  const weightKg = convertUnitToKg(result.value, unit);
  if (weightKg < WEIGHT_RANGE_KG.min || weightKg > WEIGHT_RANGE_KG.max) {
    const min = formatWeightValue(
      roundUpWeightKg(WEIGHT_RANGE_KG.min, unit),
      unit,
    );
    const max = formatWeight(WEIGHT_RANGE_KG.max, unit);
    return {
      weightKg: null,
      error: i18n.t('profile:error.weightRange', { min, max }),
    };
  }
  return { weightKg, error: null };
}

export function changeWeightText(
  input: WeightInput,
  text: string,
): WeightInput {
  return { ...input, text, isTyped: true };
}

/** A stored weight is converted. A typed number is kept, since people type it first and then choose its unit. */
export function changeWeightUnit(
  input: WeightInput,
  unit: WeightUnit,
): WeightInput {
  return input.isTyped
    ? { ...input, unit }
    : createWeightInput(input.storedKg, unit);
}
