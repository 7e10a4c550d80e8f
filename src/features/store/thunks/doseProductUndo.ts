import type { DoseEntry } from '../../../shared/schemas';
import type { Preselection, ProductChange } from '../actions';
import type { RootState } from '../types';
import { findPreselectedId, findProduct } from './doseProducts';
import { findOwnerId } from './entryChanges';

/** Returns the doses with `productId`, except `dose`, that were stored or changed after `stateBefore`. */
function findLaterUses(
  stateBefore: RootState,
  state: RootState,
  dose: DoseEntry,
  productId: string | null,
): DoseEntry[] {
  return Object.entries(state.records.dosesByEpisodeId).flatMap(
    ([episodeId, group]) => {
      const groupBefore = stateBefore.records.dosesByEpisodeId[episodeId] ?? [];
      const isLaterUse = (other: DoseEntry): boolean =>
        other.productId === productId &&
        other.id !== dose.id &&
        !groupBefore.some(
          ({ id, updatedAt }) =>
            id === other.id && updatedAt === other.updatedAt,
        );
      return group === groupBefore ? [] : group.filter(isLaterUse);
    },
  );
}

/** Reverts the parts of `change`, made for `dose` in `stateBefore`, that no later dose or edit relies on. */
export function invertProductChange(
  stateBefore: RootState,
  state: RootState,
  dose: DoseEntry,
  { savedProduct, preselections = [] }: ProductChange,
): ProductChange {
  const isRevertible = (item: Preselection): boolean =>
    findPreselectedId(state, item) === item.productId &&
    !findLaterUses(stateBefore, state, dose, item.productId).some(
      other => findOwnerId(state, other) === item.profileId,
    );
  const inverse = {
    preselections: preselections.filter(isRevertible).map(item => ({
      ...item,
      productId: findPreselectedId(stateBefore, item),
    })),
  };
  if (
    !savedProduct ||
    findProduct(state, savedProduct.id) !== savedProduct ||
    findLaterUses(stateBefore, state, dose, savedProduct.id).length > 0
  ) {
    return inverse;
  }
  const replacedProduct = findProduct(stateBefore, savedProduct.id);
  return replacedProduct
    ? { ...inverse, savedProduct: replacedProduct }
    : { ...inverse, deletedProductId: savedProduct.id };
}
