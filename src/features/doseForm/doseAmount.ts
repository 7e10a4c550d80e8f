import { formatMg, QUANTITY_DECIMAL_COUNT } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import {
  formatNumber,
  parseDecimal,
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
  const { value, error } = parseDecimal(text);
  if (error !== null) {
    const message =
      error === 'empty'
        ? i18n.t('dose:amount.error.empty')
        : i18n.t(`numberError.${error}`);
    return { amount: null, error: message };
  }
  const quantity = roundToDecimals(
    value,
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
