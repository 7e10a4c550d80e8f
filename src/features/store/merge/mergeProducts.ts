import { indexById } from '../../../shared/collections';
import type { Product } from '../../../shared/schemas';
import { isSameStrength } from '../../dosing';

function isEquivalent(left: Product, right: Product): boolean {
  return (
    left.drug === right.drug &&
    left.label === right.label &&
    isSameStrength(left, right)
  );
}

/** An import never changes a product in use, since the other home may have another bottle. */
function pickVersion(local: Product, incoming: Product | undefined): Product {
  const canReplace = incoming && (local.isImported || !incoming.isImported);
  return canReplace && incoming.updatedAt > local.updatedAt ? incoming : local;
}

/** Omits an imported product that equals a local one. Its doses have their own copy of the strength. */
export function mergeProducts(
  localProducts: Product[],
  incomingProducts: Product[],
): Product[] {
  const incomingById = indexById(incomingProducts);
  const localById = indexById(localProducts);
  const keptProducts = localProducts.map(product =>
    pickVersion(product, incomingById.get(product.id)),
  );
  const isRedundant = (product: Product): boolean =>
    product.isImported &&
    keptProducts.some(kept => isEquivalent(kept, product));
  return [
    ...keptProducts,
    ...incomingProducts.filter(
      product => !localById.has(product.id) && !isRedundant(product),
    ),
  ];
}
