import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { selectSettings, useAppSelector } from '../features/store';
import { useServices } from '../shared/services';
import { ThemeProvider } from '../shared/theme';

type Props = { fontScale: number; children: ReactNode };

export function AppThemeProvider({ fontScale, children }: Props): ReactElement {
  const { systemAppearance } = useServices();
  const preference = useAppSelector(state => selectSettings(state).theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    systemAppearance.setColorScheme(preference);
  }, [systemAppearance, preference]);

  return (
    <ThemeProvider
      colorScheme={preference === 'system' ? systemScheme : preference}
      entryFontScale={fontScale}
    >
      {children}
    </ThemeProvider>
  );
}
