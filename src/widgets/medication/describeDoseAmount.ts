import { type DoseStatus, DRUG_RULES } from '../../features/dosing';
import {
  formatMg,
  formatProduct,
  formatQuantity,
  formatWeight,
  roundUpWeightKg,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import type { Drug, Product, WeightUnit } from '../../shared/schemas';

export type DoseAmountText = {
  /** What to measure: "10 ml", "2 tablets" or "240 mg". `null` when contraindicated. */
  amount: string | null;
  /** The mg beside a volume or unit count: "240 mg", or "up to 246 mg" after rounding. */
  mg: string | null;
  /** The product, or why there is no dose. */
  caption: string;
  isStrengthTooHigh: boolean;
};

export function describeDoseAmount(
  drug: Drug,
  status: DoseStatus,
  product: Product | null,
  weightUnit: WeightUnit,
): DoseAmountText {
  const { doseMg, deliveredMg, contraindication } = status;
  if (contraindication !== null || doseMg === null) {
    const caption = i18n.t(
      `dashboard:tile.contraindication.${contraindication ?? 'excluded'}`,
      {
        months: DRUG_RULES[drug].minAgeMonths,
        weight: formatWeight(
          roundUpWeightKg(DRUG_RULES[drug].minWeightKg, weightUnit),
          weightUnit,
        ),
      },
    );
    return { amount: null, mg: null, caption, isStrengthTooHigh: false };
  }

  const quantity = status.volumeMl ?? status.unitCount;
  const caption = product
    ? formatProduct(product)
    : i18n.t('dashboard:tile.noProduct');
  const mg = formatMg(doseMg);
  if (!product || !quantity) {
    return { amount: mg, mg: null, caption, isStrengthTooHigh: quantity === 0 };
  }
  return {
    amount: formatQuantity(quantity, product.form),
    mg: deliveredMg === doseMg ? mg : i18n.t('dashboard:tile.upTo', { mg }),
    caption,
    isStrengthTooHigh: false,
  };
}
