import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, spacing, useTheme } from '../../theme';
import { GradientFill } from '../GradientFill';

const CURVE_HEIGHT = 12;

type Props = { children: ReactNode };

/** Continues the gradient of a `Screen`, and ends it with a shallow curve. */
export function GradientHeader({ children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <GradientFill gradient={colors.headerGradient} />
      {children}
      <View aria-hidden style={styles.curve}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 12"
          preserveAspectRatio="none"
        >
          <Path d="M0 0 Q50 20 100 0 V12 H0 Z" fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    marginBottom: spacing.xs,
    backgroundColor: colors.headerGradient[1],
  },
  // The overlap hides the seam that a fractional height leaves under the curve.
  curve: { height: CURVE_HEIGHT, marginTop: 6, marginBottom: -1 },
}));
