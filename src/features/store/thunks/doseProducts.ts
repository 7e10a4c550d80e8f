import {
  type DoseEntry,
  type Product,
  productSchema,
} from '../../../shared/schemas';
import { isSameStrength } from '../../dosing';
import type { Preselection } from '../actions';
import { findLastDose, getDoseGroups } from '../records/queries';
import { selectLastDose } from '../selectors/doseSelectors';
import { selectProfileById } from '../selectors/recordSelectors';
import type { AppThunk, RootState } from '../types';
import { createTimestamp } from './deviceThunks';
import type { DoseInput } from './doseFields';
import { findOwnerId } from './entryChanges';

type ProductAssignment = { productId: string | null; savedProduct?: Product };

export function findProduct(
  state: RootState,
  productId: string | null,
): Product | undefined {
  return state.products.find(product => product.id === productId);
}

export function findPreselectedId(
  state: RootState,
  { profileId, drug }: Omit<Preselection, 'productId'>,
): string | null {
  return (
    selectProfileById(state, profileId)?.preselectedProductIds[drug] ?? null
  );
}

/** Resolves a dose's product: the one with `productId`, else one of equal strength, else a new one. */
export function assignProduct({
  drug,
  strength,
  productId,
}: Pick<
  DoseEntry,
  'drug' | 'strength' | 'productId'
>): AppThunk<ProductAssignment> {
  return (dispatch, getState, { createId }) => {
    if (!strength) {
      return { productId: null };
    }
    const equalProducts = getState().products.filter(
      product => product.drug === drug && isSameStrength(product, strength),
    );
    const product =
      equalProducts.find(({ id }) => id === productId) ?? equalProducts[0];
    if (product && !product.isImported) {
      return { productId: product.id };
    }
    const savedProduct = productSchema.parse({
      ...(product ?? {
        ...strength,
        id: createId(),
        drug,
        label: '',
        updatedAt: dispatch(createTimestamp()),
      }),
      isImported: false,
    });
    return { productId: savedProduct.id, savedProduct };
  };
}

/** An unchanged strength keeps the dose's product, so that an edit does not recreate a deleted one. */
export function reassignProduct(
  dose: DoseEntry,
  input: DoseInput,
): AppThunk<ProductAssignment> {
  const isUnchanged =
    input.drug === dose.drug &&
    (input.productId === null || input.productId === dose.productId) &&
    input.strength !== null &&
    dose.strength !== null &&
    isSameStrength(input.strength, dose.strength);
  return isUnchanged
    ? () => ({ productId: dose.productId })
    : assignProduct(input);
}

/** Preselects the product of `dose` for the person; empty if it has none or is preselected already. */
function preselectProduct(
  state: RootState,
  profileId: string,
  { drug, productId }: DoseEntry,
): Preselection[] {
  return productId === null ||
    productId === findPreselectedId(state, { profileId, drug })
    ? []
    : [{ profileId, drug, productId }];
}

/** After `dose` is deleted or moves to another person, its owner's preselection returns to the product that they did take. */
export function withdrawPreselection(
  state: RootState,
  dose: DoseEntry,
): Preselection[] {
  const profileId = findOwnerId(state, dose)!;
  const { drug } = dose;
  if (
    selectLastDose(state, profileId, drug)?.id !== dose.id ||
    !dose.productId ||
    dose.productId !== findPreselectedId(state, { profileId, drug })
  ) {
    return [];
  }
  const otherDoseGroups = getDoseGroups(state.records, profileId).map(group =>
    group.filter(({ id, productId }) => id !== dose.id && productId !== null),
  );
  const product = findProduct(
    state,
    findLastDose(otherDoseGroups, drug)?.productId ?? null,
  );
  const productId = product && !product.isImported ? product.id : null;
  return [{ profileId, drug, productId }];
}

/** The product of a new or corrected dose is preselected only if the dose is the person's last of that drug. */
export function findPreselections(
  state: RootState,
  previous: DoseEntry | undefined,
  next: DoseEntry,
  profileId: string,
): Preselection[] {
  const isMoved =
    previous !== undefined && findOwnerId(state, previous) !== profileId;
  const lastDose = selectLastDose(state, profileId, next.drug);
  const isLast =
    !lastDose || lastDose.id === next.id || lastDose.givenAt <= next.givenAt;
  const isProductNew = isMoved || previous?.productId !== next.productId;
  return [
    ...(isMoved ? withdrawPreselection(state, previous) : []),
    ...(isLast && isProductNew ? preselectProduct(state, profileId, next) : []),
  ];
}
