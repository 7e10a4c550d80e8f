import type { ChartLabel, Position } from './types';

/** An upper estimate of the mean glyph advance of a sans-serif font, in em. */
const GLYPH_WIDTH_EM = 0.62;
/** Half the height of a digit, in em. */
const BASELINE_OFFSET_EM = 0.36;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * GLYPH_WIDTH_EM * fontSize;
}

/** Computes the baseline here, because renderers disagree on `dominant-baseline`. */
export function createLabel(
  text: string,
  center: Position,
  fontSize: number,
): ChartLabel {
  return { text, x: center.x, y: center.y + BASELINE_OFFSET_EM * fontSize };
}

/** The nearest centre to `x` at which an item of `width` lies between `left` and `right`. */
export function clampCenter(
  x: number,
  width: number,
  { left, right }: { left: number; right: number },
): number {
  return Math.max(left + width / 2, Math.min(x, right - width / 2));
}
