import type { TextStyle } from 'react-native';

import {
  FONT_FAMILY,
  type FontWeightName,
  fontWeights,
  type TextVariant,
  textVariants,
  type Theme,
  type ToneName,
} from '../theme';

export type ForegroundColor =
  | 'textPrimary'
  | 'textSecondary'
  | 'iconMuted'
  | 'onGradient'
  | 'surface'
  | ToneName;

export function getForegroundColor(
  { colors }: Theme,
  color: ForegroundColor,
): string {
  return color in colors.tones
    ? colors.tones[color as ToneName].text
    : colors[color as Exclude<ForegroundColor, ToneName>];
}

export function getFontStyle(
  theme: Theme,
  variant: TextVariant,
  weight: FontWeightName = textVariants[variant].weight,
  maxScale: number = textVariants[variant].maxScale,
): TextStyle {
  const { size, lineHeight } = textVariants[variant];
  const scale = Math.min(theme.entryFontScale, maxScale);
  return {
    fontFamily: FONT_FAMILY,
    fontWeight: fontWeights[weight],
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
  };
}
