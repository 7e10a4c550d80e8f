import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { bindUnits } from '../format';
import {
  type FontWeightName,
  getFittingScale,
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

function bindChildUnits(child: ReactNode): ReactNode {
  return typeof child === 'string' ? bindUnits(child) : child;
}

export function Text({
  variant = 'text',
  color = 'textPrimary',
  weight,
  isCentered = false,
  isTabular = false,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const theme = useTheme();

  const maxScale =
    theme.isLargeText && typeof children === 'string'
      ? getFittingScale(children, variant, theme.windowWidth)
      : textVariants[variant].maxScale;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[
        styles.base,
        getFontStyle(theme, variant, weight, maxScale),
        { color: getForegroundColor(theme, color) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {Array.isArray(children)
        ? Children.map(children, bindChildUnits)
        : bindChildUnits(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
