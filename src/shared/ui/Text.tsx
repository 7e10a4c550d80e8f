import type { ReactElement, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import {
  type FontWeightName,
  type TextVariant,
  textVariants,
  useTheme,
} from '../theme';
import {
  type ForegroundColor,
  getFontStyle,
  getForegroundColor,
} from './textStyle';

type Props = TextProps & {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeightName;
  isCentered?: boolean;
  /** Equal-width digits, for values that change in place or line up in a column. */
  isTabular?: boolean;
};

export function Text({
  variant = 'text',
  color = 'textPrimary',
  weight,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      {...textProps}
      style={[
        styles.base,
        getFontStyle(theme, variant, weight),
        { color: getForegroundColor(theme, color) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
