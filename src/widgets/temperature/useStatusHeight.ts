import { TOUCH_TARGET, useTheme } from '../../shared/theme';

/**
 * The minimum height of the status row and of the action row, whatever they show.
 * It holds two lines of advice. Large text wraps, so no height is reserved for it.
 */
export function useStatusHeight(): number {
  const { fontScale, isLargeText } = useTheme();
  return TOUCH_TARGET * (isLargeText ? 1 : Math.max(1, fontScale));
}
