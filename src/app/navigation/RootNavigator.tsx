import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';

import { selectSettings, useAppSelector } from '../../features/store';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';
import type { RootRoutes } from '../../shared/navigation';
import { useTheme } from '../../shared/theme';
import { ToastHost } from '../../shared/ui';
import { useReminderPresses } from '../useReminderPresses';
import { useUndoCancellation } from '../useUndoCancellation';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';

/** Keeps toasts above the Welcome screen's buttons. */
const WELCOME_TOAST_OFFSET = 160;

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): NavigationTheme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
      },
    }),
    [colors, colorScheme],
  );
}

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const navigationTheme = useNavigationTheme();
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const isDisclaimerAccepted = useAppSelector(
    state => selectSettings(state).disclaimerAccepted,
  );

  useUndoCancellation();
  useReminderPresses(navigationRef, isDisclaimerAccepted);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {isDisclaimerAccepted ? (
          <Stack.Screen name="Tabs">
            {() => <TabNavigator onTabBarHeightChange={setTabBarHeight} />}
          </Stack.Screen>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
      <ToastHost
        bottomOffset={
          isDisclaimerAccepted ? tabBarHeight : WELCOME_TOAST_OFFSET
        }
      />
    </NavigationContainer>
  );
}
