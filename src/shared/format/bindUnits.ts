const NO_BREAK_SPACE = '\u00A0';
const SPACE_BEFORE_UNIT_PATTERN = /(\d) (?=(?:mg|ml|kg|lb|°[CF]|min|h|d)\b)/g;

/** Joins each number to its unit with a no-break space, so that no line ends between "240" and "mg". */
export function bindUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, `$1${NO_BREAK_SPACE}`);
}
