import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import type { Product } from '../../../shared/schemas';
import * as actions from '../actions';

function putProduct(draft: Product[], product: Product): void {
  const index = draft.findIndex(({ id }) => id === product.id);
  draft[index === -1 ? draft.length : index] = product;
}

function removeProduct(draft: Product[], productId: string): void {
  const index = draft.findIndex(({ id }) => id === productId);
  if (index !== -1) {
    draft.splice(index, 1);
  }
}

export const productsReducer = createReducer<Product[]>([], builder =>
  builder
    .addCase(actions.productSaved, (draft, { payload }) =>
      putProduct(draft, payload),
    )
    .addCase(actions.productDeleted, (draft, { payload }) =>
      removeProduct(draft, payload),
    )
    .addCase(actions.allDataDeleted, () => [])
    .addMatcher(actions.isDoseAction, (draft, { payload }) => {
      if (payload.savedProduct) {
        putProduct(draft, payload.savedProduct);
      }
      if (payload.deletedProductId) {
        removeProduct(draft, payload.deletedProductId);
      }
    })
    .addMatcher(
      isAnyOf(actions.storageLoaded, actions.backupImported),
      (_draft, { payload }) => payload.products,
    ),
);
