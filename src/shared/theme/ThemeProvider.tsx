import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { createRequiredContext } from '../react/createRequiredContext';
import { type Colors, darkColors, lightColors } from './colors';

const LARGE_TEXT_SCALE = 1.3;
/** Window widths divided by the font scale. */
const NARROW_WIDTH = 360;
const STACKING_WIDTH = 300;

export type Theme = {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  /** The multiplier that the entry point passed, applied on top of the system's own scaling. */
  entryFontScale: number;
  /** The system's scale × `entryFontScale`. */
  fontScale: number;
  /** True when rows must stack. */
  isLargeText: boolean;
  /** True when the window is narrow for the text size, so that padding and decoration give way to text. */
  isNarrow: boolean;
  windowWidth: number;
};

type Props = {
  colorScheme: Theme['colorScheme'];
  entryFontScale: number;
  children: ReactNode;
};

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeProvider');
export { useTheme };

export function ThemeProvider({
  colorScheme,
  entryFontScale,
  children,
}: Props): ReactElement {
  const { width: windowWidth, fontScale: systemFontScale } =
    useWindowDimensions();
  const fontScale = systemFontScale * entryFontScale;
  const theme = useMemo(
    () => ({
      colorScheme,
      colors: colorScheme === 'dark' ? darkColors : lightColors,
      entryFontScale,
      fontScale,
      isLargeText:
        fontScale > LARGE_TEXT_SCALE ||
        windowWidth / fontScale < STACKING_WIDTH,
      isNarrow: windowWidth / fontScale < NARROW_WIDTH,
      windowWidth,
    }),
    [colorScheme, entryFontScale, fontScale, windowWidth],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
