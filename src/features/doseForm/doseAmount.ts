import { formatMg, QUANTITY_DECIMAL_COUNT } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import {
  formatNumber,
  normalizeDecimalText,
  parseMeasurement,
  roundToDecimals,
} from '../../shared/numbers';
import { DOSE_RANGE_MG, type Strength } from '../../shared/schemas';
import { getDeliveredMg, getQuantityForMg, getQuantityStep } from '../dosing';

const MG_DECIMAL_COUNT = 2;
const MG_STEPS = { fine: 10, coarse: 50 } as const;
const COARSE_STEP_MIN_DOSE_MG = 400;

export type DoseAmount = {
  /** In ml or units of the strength, or in mg without one. */
  quantity: number;
  mg: number;
};

export type AmountResult =
  { amount: DoseAmount; error?: never } | { amount: null; error: string };

/** The text of the amount field. Zero gives an empty field. */
export function toAmountText(quantity: number): string {
  return quantity > 0 ? formatNumber(quantity, QUANTITY_DECIMAL_COUNT) : '';
}

/** The quantity of `strength` that delivers at most `mg`. */
export function convertMgToQuantity(
  mg: number,
  strength: Strength | null,
): number {
  return strength ? getQuantityForMg(mg, strength) : mg;
}

export function parseAmount(
  text: string,
  strength: Strength | null,
): AmountResult {
  const form = strength?.form ?? 'mg';
  const result = parseMeasurement(text, form === 'liquid' ? 'ml' : form);
  if (result.error !== null) {
    const message =
      result.error === 'empty'
        ? i18n.t('dose:amount.error.empty')
        : result.message;
    return { amount: null, error: message };
  }
  const quantity = roundToDecimals(
    result.value,
    strength ? QUANTITY_DECIMAL_COUNT : MG_DECIMAL_COUNT,
  );
  const mg = strength ? getDeliveredMg(quantity, strength) : quantity;
  if (mg < DOSE_RANGE_MG.min) {
    const min = formatMg(DOSE_RANGE_MG.min);
    return {
      amount: null,
      error: i18n.t('dose:amount.error.tooSmall', { min }),
    };
  }
  if (mg > DOSE_RANGE_MG.max) {
    const max = formatMg(DOSE_RANGE_MG.max);
    return {
      amount: null,
      error: i18n.t('dose:amount.error.tooLarge', { max }),
    };
  }
  return { amount: { quantity, mg } };
}

/** Whether `text` is zero, as "0" and "0." are while "0.5" is typed. */
export function isZeroText(text: string): boolean {
  return /^(0+|0*[.,]0*)$/.test(normalizeDecimalText(text));
}

export function getAmountStep(
  doseMg: number,
  strength: Strength | null,
): number {
  if (strength) {
    return getQuantityStep(doseMg, strength);
  }
  return doseMg < COARSE_STEP_MIN_DOSE_MG ? MG_STEPS.fine : MG_STEPS.coarse;
}

/** The nearest multiple of `step` above or below `quantity`. */
export function stepQuantity(
  quantity: number,
  step: number,
  direction: 'up' | 'down',
): number {
  const stepCount = roundToDecimals(quantity / step, 6);
  const nextStepCount =
    direction === 'up' ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return roundToDecimals(nextStepCount * step, QUANTITY_DECIMAL_COUNT);
}
