import { textVariants, type TextVariant } from './typography';

/** The mean advance width of Inter's letters, in em. */
const MEAN_GLYPH_WIDTH = 0.58;
/** The screen gutters and a card's padding on both sides, and one icon. */
const RESERVED_WIDTH = 84;
const LINE_BREAK_PATTERN = /[\s\-–/]/;

/** The largest font scale, from 1 to the `maxScale` of `variant`, at which the longest word of `text` fits one line. */
export function getFittingScale(
  text: string,
  variant: TextVariant,
  windowWidth: number,
): number {
  const { size, maxScale } = textVariants[variant];
  const maxWordLength = Math.max(
    ...text.split(LINE_BREAK_PATTERN).map(word => word.length),
  );
  const scale =
    (windowWidth - RESERVED_WIDTH) / (maxWordLength * MEAN_GLYPH_WIDTH * size);
  return Math.max(1, Math.min(maxScale, scale));
}
