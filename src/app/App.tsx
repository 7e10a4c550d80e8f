import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { createPersistence, PersistenceContext } from '../features/persistence';
import { createAppStore } from '../features/store';
import { scheduleAfterFrame } from '../shared/async';
import { i18n } from '../shared/i18n';
import { type Services, ServicesContext } from '../shared/services';
import { AppContent } from './AppContent';
import { AppThemeProvider } from './AppThemeProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { Lifecycle } from './Lifecycle';
import { RemindersProvider } from './RemindersProvider';

type Props = {
  services: Services;
  /** Multiplies the type sizes, for a renderer that has no system font scale. */
  fontScale?: number;
};

export function App({ services, fontScale = 1 }: Props): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const [persistence] = useState(() =>
    createPersistence({ ...services, store, scheduleAfterFrame }),
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      {/* Metro loads a module on first use, so without this reference i18next would not be initialized. */}
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PersistenceContext value={persistence}>
                <Lifecycle />
                <RemindersProvider>
                  <AppThemeProvider fontScale={fontScale}>
                    <ErrorBoundary>
                      <AppContent />
                    </ErrorBoundary>
                  </AppThemeProvider>
                </RemindersProvider>
              </PersistenceContext>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
