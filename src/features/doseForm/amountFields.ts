import type { DoseLimits, Strength } from '../../shared/schemas';
import { getDeliveredMg, isSameStrength } from '../dosing';
import { convertMgToQuantity, parseAmount, toAmountText } from './doseAmount';

const PLAUSIBLE_DOSE_FACTOR = 3;

type AmountInput = { text: string; strength: Strength | null };

export type AmountFields = {
  amountText: string;
  /** The typed or stored amount, from which every change of strength converts. Null while the amount is the calculated one. */
  enteredAmount: AmountInput | null;
  /** The quantity that the last change of strength replaced. */
  replacedQuantity: number | null;
};

export function suggestAmountText(
  limits: DoseLimits | undefined,
  product: Strength | null,
): string {
  return !limits || limits.isContraindicated
    ? ''
    : toAmountText(convertMgToQuantity(limits.singleMaxMg, product));
}

export function changeAmount(
  text: string,
  strength: Strength | null,
): AmountFields {
  return {
    amountText: text,
    enteredAmount: { text, strength },
    replacedQuantity: null,
  };
}

function hasSameUnit(left: Strength | null, right: Strength | null): boolean {
  return left?.form === right?.form;
}

function hasSameStrength(
  left: Strength | null,
  right: Strength | null,
): boolean {
  return left && right ? isSameStrength(left, right) : left === right;
}

/** The number in `input`, if it can be a quantity of `product` that was already given. */
function findGivenQuantity(
  input: AmountInput,
  product: Strength | null,
  limits: DoseLimits,
): number | null {
  const { amount } = parseAmount(input.text, input.strength);
  if (!amount || !product) {
    return null;
  }
  // "10" typed before any strength was chosen counts as mg, but probably meant ml.
  const mayBeQuantity =
    input.strength === null &&
    getDeliveredMg(amount.quantity, product) <=
      PLAUSIBLE_DOSE_FACTOR * limits.singleMaxMg;
  return hasSameUnit(input.strength, product) || mayBeQuantity
    ? amount.quantity
    : null;
}

/**
 * A new dose keeps its mg, rounded down, so that a stronger product never raises it.
 * An edited dose keeps the ml or units that were swallowed, so that the correction reveals an overdose.
 * Invalid text is kept for the user to correct.
 */
export function changeProduct<Product extends Strength | null>(
  draft: AmountFields & { product: Strength | null },
  product: Product,
  { limits, isEditing }: { limits: DoseLimits; isEditing: boolean },
): Partial<AmountFields> & { product: Product } {
  if (hasSameStrength(draft.product, product)) {
    return { product };
  }
  const displayed = { text: draft.amountText, strength: draft.product };
  const entered = draft.enteredAmount;
  const amount = entered && parseAmount(entered.text, entered.strength).amount;
  if (
    entered &&
    (!amount ||
      hasSameStrength(entered.strength, product) ||
      (isEditing && hasSameUnit(entered.strength, product)))
  ) {
    return { product, ...changeAmount(entered.text, product) };
  }

  const amountText = amount
    ? toAmountText(convertMgToQuantity(amount.mg, product))
    : suggestAmountText(limits, product);
  const givenQuantity =
    (entered && findGivenQuantity(entered, product, limits)) ??
    findGivenQuantity(displayed, product, limits);
  return {
    product,
    amountText,
    replacedQuantity:
      givenQuantity === Number(amountText) ? null : givenQuantity,
  };
}
