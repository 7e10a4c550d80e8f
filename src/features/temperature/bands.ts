export type TemperatureBand = 'low' | 'normal' | 'fever' | 'high' | 'veryHigh';

/** Inclusive lower bounds. The `fever` band starts at the user's threshold. */
export const NORMAL_BAND_MIN_CELSIUS = 35;
export const HIGH_BAND_MIN_CELSIUS = 39.5;
export const VERY_HIGH_BAND_MIN_CELSIUS = 40.5;

export function getTemperatureBand(
  celsius: number,
  thresholdC: number,
): TemperatureBand {
  if (celsius >= VERY_HIGH_BAND_MIN_CELSIUS) {
    return 'veryHigh';
  }
  if (celsius >= HIGH_BAND_MIN_CELSIUS) {
    return 'high';
  }
  if (celsius >= thresholdC) {
    return 'fever';
  }
  return celsius >= NORMAL_BAND_MIN_CELSIUS ? 'normal' : 'low';
}
