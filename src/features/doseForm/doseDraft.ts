import {
  type DoseEntry,
  type DoseLimits,
  type Drug,
  type Strength,
  strengthSchema,
} from '../../shared/schemas';
import { getDeliveredMg, getDoseLimits, isSameStrength } from '../dosing';
import type { EntryDraft } from '../entryForm';
import {
  type DoseInput,
  type RootState,
  selectLocalDate,
  selectPreselectedProduct,
  selectProducts,
  selectProfileById,
} from '../store';
import {
  convertMgToQuantity,
  type DoseAmount,
  parseAmount,
  toAmountText,
} from './doseAmount';

const PLAUSIBLE_DOSE_FACTOR = 3;

export type DoseSheetRequest = {
  profileId: string;
  drug: Drug;
  entry?: DoseEntry;
};

/** A saved product, or a preset, which has no `id` until a dose is logged with it. */
export type DoseProduct = Strength & { id?: string; label?: string };

export type DoseDraft = EntryDraft & {
  /** Null logs the amount in mg. */
  product: DoseProduct | null;
  amountText: string;
  /** Whether the amount is the calculated one, rather than typed or stored. */
  isAmountSuggested: boolean;
  /** The quantity that the last change of strength replaced. */
  replacedQuantity: number | null;
};

function suggestAmountText(
  limits: DoseLimits | undefined,
  product: DoseProduct | null,
): string {
  return !limits || limits.isContraindicated
    ? ''
    : toAmountText(convertMgToQuantity(limits.singleMaxMg, product));
}

/** The entry's own strength, with its product's name while that product still has this strength. */
function getEntryProduct(
  state: RootState,
  { strength, productId }: DoseEntry,
): DoseProduct | null {
  if (!strength) {
    return null;
  }
  const product = selectProducts(state).find(
    saved => saved.id === productId && isSameStrength(saved, strength),
  );
  return { ...strength, id: product?.id, label: product?.label };
}

export function createDoseDraft(
  state: RootState,
  { profileId, drug, entry }: DoseSheetRequest,
): DoseDraft {
  if (entry) {
    const quantity = entry.ml ?? entry.unitCount;
    const product = quantity === null ? null : getEntryProduct(state, entry);
    return {
      profileId,
      timeMs: Date.parse(entry.givenAt),
      note: entry.note ?? '',
      product,
      amountText: toAmountText(product && quantity ? quantity : entry.mg),
      isAmountSuggested: false,
      replacedQuantity: null,
    };
  }
  const profile = selectProfileById(state, profileId);
  const localDate = selectLocalDate(state);
  const product = selectPreselectedProduct(state, profileId, drug);
  return {
    profileId,
    timeMs: null,
    note: '',
    product,
    amountText: suggestAmountText(
      profile && getDoseLimits({ profile, drug, localDate }),
      product,
    ),
    isAmountSuggested: true,
    replacedQuantity: null,
  };
}

export function changeAmount(amountText: string): Partial<DoseDraft> {
  return { amountText, isAmountSuggested: false, replacedQuantity: null };
}

/**
 * A new dose keeps its mg, rounded down, so that a stronger product never raises it.
 * An edited dose keeps the ml or units that were swallowed, so that the correction reveals an overdose.
 */
export function changeProduct(
  draft: DoseDraft,
  product: DoseProduct | null,
  { limits, isEditing }: { limits: DoseLimits; isEditing: boolean },
): Partial<DoseDraft> {
  const { amount } = parseAmount(draft.amountText, draft.product);
  const hasSameUnit = draft.product?.form === product?.form;
  const hasSameStrength =
    draft.product && product
      ? isSameStrength(draft.product, product)
      : hasSameUnit;
  if (hasSameStrength || (isEditing && hasSameUnit)) {
    return { product };
  }

  const amountText = draft.isAmountSuggested
    ? suggestAmountText(limits, product)
    : toAmountText(convertMgToQuantity(amount?.mg ?? 0, product));
  // "10" typed before any strength was chosen counts as mg, but probably meant ml.
  const mayBeQuantity =
    amount !== null &&
    product !== null &&
    draft.product === null &&
    getDeliveredMg(amount.quantity, product) <=
      PLAUSIBLE_DOSE_FACTOR * limits.singleMaxMg;
  const isReplaced =
    (hasSameUnit || mayBeQuantity) && amountText !== draft.amountText;
  return {
    product,
    amountText,
    replacedQuantity: isReplaced ? (amount?.quantity ?? null) : null,
  };
}

export function toDoseInput(
  { profileId, product, note }: DoseDraft,
  fields: { drug: Drug; amount: DoseAmount; givenAtMs: number },
): DoseInput {
  const { drug, amount, givenAtMs } = fields;
  const isLiquid = product?.form === 'liquid';
  return {
    profileId,
    drug,
    givenAtMs,
    mg: amount.mg,
    ml: isLiquid ? amount.quantity : null,
    unitCount: product && !isLiquid ? amount.quantity : null,
    // Parsing strips the product's other fields.
    strength: product && strengthSchema.parse(product),
    productId: product?.id ?? null,
    note,
  };
}
