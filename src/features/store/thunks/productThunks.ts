import { shallowEqual } from 'react-redux';

import {
  type Drug,
  productSchema,
  type Strength,
} from '../../../shared/schemas';
import { productDeleted, productSaved } from '../actions';
import type { AppThunk } from '../types';
import { createTimestamp } from './deviceThunks';

export type ProductInput = {
  /** The product to replace. Omit it to add one. */
  id?: string;
  drug: Drug;
  label: string;
  strength: Strength;
};

/** Returns the product's id. */
export function saveProduct({
  id,
  drug,
  label,
  strength,
}: ProductInput): AppThunk<string> {
  return (dispatch, getState, { createId }) => {
    const stored = getState().products.find(product => product.id === id);
    const product = productSchema.parse({
      ...strength,
      id: id ?? createId(),
      drug,
      label: label.trim(),
      isImported: false,
      updatedAt: dispatch(createTimestamp(stored?.updatedAt)),
    });
    if (!shallowEqual(stored, { ...product, updatedAt: stored?.updatedAt })) {
      dispatch(productSaved(product));
    }
    return product.id;
  };
}

/** Doses keep their `productId` and their copy of the strength. */
export function deleteProduct(productId: string): AppThunk {
  return dispatch => {
    dispatch(productDeleted(productId));
  };
}
