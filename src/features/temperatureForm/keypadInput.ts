export const DECIMAL_POINT = '.';
export const BACKSPACE = 'backspace';

/** No body temperature in either unit has a longer integer part that starts with these digits. */
const COMPLETE_INTEGER_PATTERN = /^([2-9]\d|\d{3})$/;
const HAS_DECIMAL_PATTERN = /\.\d$/;

/** Whether `text` can be judged: "3" and "10" are the start of a value, "38" and "101" are values. */
export function hasCompleteInteger(text: string): boolean {
  return text.includes(DECIMAL_POINT) || COMPLETE_INTEGER_PATTERN.test(text);
}

/** Returns `text` after `key`. The decimal point is optional: 3, 8, 5 gives "38.5". */
export function applyKey(text: string, key: string): string {
  if (key === BACKSPACE) {
    return text.slice(0, -1);
  }
  if (key === DECIMAL_POINT) {
    return text === '' || text.includes(DECIMAL_POINT) ? text : text + key;
  }
  if (HAS_DECIMAL_PATTERN.test(text)) {
    return text;
  }
  return COMPLETE_INTEGER_PATTERN.test(text)
    ? text + DECIMAL_POINT + key
    : text + key;
}
