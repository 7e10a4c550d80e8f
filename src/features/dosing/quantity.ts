import { roundToDecimals } from '../../shared/numbers';
import type { DosingStrength } from './types';

const COARSE_STEP_ML = 0.5;
const FINE_STEP_ML = 0.1;
const UNIT_STEPS = { tablet: 0.5, suppository: 1 } as const;

/** The largest fraction of a dose that rounding to `COARSE_STEP_ML` may remove. */
const MAX_ROUNDING_LOSS = 0.2;

/** Removes binary floating-point error: 2.3 × 100 evaluates to 229.99999999999997. */
function removeFloatError(value: number): number {
  return roundToDecimals(value, 6);
}

function floorToStep(value: number, step: number): number {
  return removeFloatError(Math.floor(removeFloatError(value / step)) * step);
}

function exceedsRoundingLoss(lossMl: number, exactMl: number): boolean {
  return removeFloatError(lossMl / exactMl) > MAX_ROUNDING_LOSS;
}

/** The mg in one ml or one unit. */
export function getMgPerQuantity(strength: DosingStrength): number {
  return strength.form === 'liquid' ? strength.mgPerMl : strength.mgPerUnit;
}

/** The whole mg in `quantity` ml or units, rounded down. */
export function getDeliveredMg(
  quantity: number,
  strength: DosingStrength,
): number {
  return floorToStep(quantity * getMgPerQuantity(strength), 1);
}

/** The ml or whole units to give for `mg`, rounded down. Zero means that `strength` is too high. */
export function getQuantityForMg(mg: number, strength: DosingStrength): number {
  if (strength.form !== 'liquid') {
    return floorToStep(mg / strength.mgPerUnit, 1);
  }
  const exactMl = mg / strength.mgPerMl;
  const coarseMl = floorToStep(exactMl, COARSE_STEP_ML);
  return exceedsRoundingLoss(exactMl - coarseMl, exactMl)
    ? floorToStep(exactMl, FINE_STEP_ML)
    : coarseMl;
}

/** The stepper increment in ml or units. `getQuantityForMg(doseMg, strength)` is a multiple of it. */
export function getQuantityStep(
  doseMg: number,
  strength: DosingStrength,
): number {
  if (strength.form !== 'liquid') {
    return UNIT_STEPS[strength.form];
  }
  return exceedsRoundingLoss(COARSE_STEP_ML, doseMg / strength.mgPerMl)
    ? FINE_STEP_ML
    : COARSE_STEP_ML;
}
