export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Compares two lists of equal length by their first differing item. */
export function compareKeys(
  left: (string | number)[],
  right: (string | number)[],
): number {
  const index = left.findIndex((key, keyIndex) => key !== right[keyIndex]);
  if (index === -1) {
    return 0;
  }
  return left[index]! > right[index]! ? 1 : -1;
}
