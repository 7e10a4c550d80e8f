import type { WeightUnit } from '../schemas';
import { roundToDecimals } from './decimals';

const KG_PER_LB = 0.45359237;

export function convertKgToUnit(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
}

/** Rounds to whole grams, the precision of the dose calculation. */
export function convertUnitToKg(weight: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'kg' ? weight : weight * KG_PER_LB, 3);
}
