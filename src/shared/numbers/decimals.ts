export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Prints a leading zero and no trailing zero: "0.5" and "10", since ".5" and "10.0" are misread. */
export function formatNumber(value: number, maxDecimalCount = 2): string {
  return String(roundToDecimals(value, maxDecimalCount));
}
