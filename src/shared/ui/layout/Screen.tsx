import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../../theme';
import { GradientFill } from '../GradientFill';

type Props = {
  /** Stays below the status bar while the children scroll. */
  header?: ReactNode;
  /** Draws the status bar and `header` on the gradient. The children continue it with `GradientHeader`. */
  hasGradient?: boolean;
  children: ReactNode;
};

function ScreenStatusBar({
  isLight,
}: {
  isLight: boolean;
}): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />
  ) : null;
}

export function Screen({
  header,
  hasGradient = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenStatusBar isLight={hasGradient || colorScheme === 'dark'} />
      <View
        style={[hasGradient && styles.gradient, { paddingTop: insets.top }]}
      >
        {hasGradient && <GradientFill gradient={colors.headerGradient} />}
        {header}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The overlap hides the seam that a fractional height leaves above the children.
  gradient: {
    paddingBottom: 1,
    marginBottom: -1,
    backgroundColor: colors.headerGradient[1],
  },
}));
