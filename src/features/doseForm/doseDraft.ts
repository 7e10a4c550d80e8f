import {
  type DoseEntry,
  type Drug,
  type Strength,
  strengthSchema,
} from '../../shared/schemas';
import { getDoseLimits, isSameStrength } from '../dosing';
import type { EntryDraft } from '../entryForm';
import {
  type DoseInput,
  type RootState,
  selectDosingProfile,
  selectLocalDate,
  selectPreselectedProduct,
  selectProducts,
} from '../store';
import {
  type AmountFields,
  changeAmount,
  suggestAmountText,
} from './amountFields';
import { type DoseAmount, toAmountText } from './doseAmount';

export type DoseSheetRequest = {
  profileId: string;
  drug: Drug;
  entry?: DoseEntry;
};

/** A saved product, or a preset, which has no `id` until a dose is logged with it. */
export type DoseProduct = Strength & { id?: string; label?: string };

export type DoseDraft = EntryDraft &
  AmountFields & {
    /** Null logs the amount in mg. */
    product: DoseProduct | null;
  };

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
    const amountText = toAmountText(product && quantity ? quantity : entry.mg);
    return {
      profileId,
      timeMs: Date.parse(entry.givenAt),
      note: entry.note ?? '',
      product,
      ...changeAmount(amountText, product),
    };
  }
  const profile = selectDosingProfile(state, profileId);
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
    enteredAmount: null,
    replacedQuantity: null,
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
