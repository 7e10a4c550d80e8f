import { TOUCH_TARGET, useTheme } from '../../shared/theme';

/**
 * The height of each of the two rows between the value and the keypad, whatever they show.
 * It holds two lines of advice. Large text wraps, so no height is reserved for it.
 */
export function useStatusHeight(): number {
  const { fontScale, isLargeText } = useTheme();
  return TOUCH_TARGET * (isLargeText ? 1 : Math.max(1, fontScale));
}
