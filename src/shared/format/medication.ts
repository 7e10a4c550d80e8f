import { i18n } from '../i18n';
import { formatNumber } from '../numbers';
import type { DoseEntry, Drug, ProductForm, Strength } from '../schemas';

const ACETAMINOPHEN_REGIONS = ['US', 'CA'];

/** 75 mg of infant ibuprofen drops is 1.875 ml. */
export const QUANTITY_DECIMAL_COUNT = 3;

/** The name for titles and labels, with "acetaminophen" where packs use that name. */
export function formatDrugName(drug: Drug, region: string): string {
  return drug === 'paracetamol' && ACETAMINOPHEN_REGIONS.includes(region)
    ? i18n.t('format:paracetamolWithAlias')
    : i18n.t(`format:drug.${drug}`);
}

/** The lower-case name for use inside a sentence. */
export function formatInlineDrugName(drug: Drug, region: string): string {
  return formatDrugName(drug, region).toLowerCase();
}

export function formatMg(mg: number): string {
  return i18n.t('format:mg', { value: formatNumber(mg) });
}

/** "7.5 ml", "2 tablets" or "1 suppository". */
export function formatQuantity(quantity: number, form: ProductForm): string {
  return i18n.t(`format:quantity.${form}`, {
    count: quantity,
    value: formatNumber(quantity, QUANTITY_DECIMAL_COUNT),
  });
}

/** As printed on the pack: "120 mg/5 ml" or "500 mg". */
export function formatStrength(strength: Strength): string {
  if (strength.form !== 'liquid') {
    return formatMg(strength.mgPerUnit);
  }
  const mg = formatMg(strength.mgPerMl * strength.referenceMl);
  return `${mg}/${formatQuantity(strength.referenceMl, 'liquid')}`;
}

/** The user's label, else the form: "Liquid 120 mg/5 ml", "Calpol 250 mg/5 ml". */
export function formatProduct(product: Strength & { label?: string }): string {
  const name = product.label || i18n.t(`format:form.${product.form}`);
  return `${name} ${formatStrength(product)}`;
}

/** "240 mg · 10 ml of 120 mg/5 ml", or "240 mg" for a dose without a strength. */
export function formatDoseAmount(
  dose: Pick<DoseEntry, 'mg' | 'ml' | 'unitCount' | 'strength'>,
): string {
  const quantity = dose.ml ?? dose.unitCount;
  if (dose.strength === null || quantity === null) {
    return formatMg(dose.mg);
  }
  return i18n.t('format:doseAmount', {
    mg: formatMg(dose.mg),
    quantity: formatQuantity(quantity, dose.strength.form),
    strength: formatStrength(dose.strength),
  });
}
