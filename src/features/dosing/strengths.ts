import type { Drug, Product, Profile, Strength } from '../../shared/schemas';
import { getMgPerQuantity } from './quantity';
import type { DosingStrength } from './types';

/** Absorbs the floating-point error of `mg / ml`. */
const STRENGTH_TOLERANCE_MG = 1e-6;

/** From the values on the pack: 120 `mg` in 5 `ml`. */
export function createLiquidStrength(mg: number, ml: number): Strength {
  return { form: 'liquid', mgPerMl: mg / ml, mgPerUnit: null, referenceMl: ml };
}

export function createSolidStrength(
  form: 'tablet' | 'suppository',
  mg: number,
): Strength {
  return { form, mgPerMl: null, mgPerUnit: mg, referenceMl: null };
}

/** Compares form and concentration: 120 mg in 5 ml equals 24 mg in 1 ml. */
export function isSameStrength(a: DosingStrength, b: DosingStrength): boolean {
  return (
    a.form === b.form &&
    Math.abs(getMgPerQuantity(a) - getMgPerQuantity(b)) < STRENGTH_TOLERANCE_MG
  );
}

/**
 * Returns the product that `profile` last took, else the only saved product of `drug`.
 * An imported product is never returned, since this household may have another bottle.
 */
export function findPreselectedProduct(
  profile: Pick<Profile, 'preselectedProductIds'>,
  drug: Drug,
  products: readonly Product[],
): Product | null {
  const localProducts = products.filter(
    product => product.drug === drug && !product.isImported,
  );
  const lastUsedProduct = localProducts.find(
    product => product.id === profile.preselectedProductIds[drug],
  );
  const onlyProduct = localProducts.length === 1 ? localProducts[0] : null;
  return lastUsedProduct ?? onlyProduct ?? null;
}
