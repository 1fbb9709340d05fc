import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './components/feedback/ErrorBoundary.js';
import { Toasts } from './components/feedback/Toasts.js';
import { PaperProvider } from './components/paper/PaperProvider.js';
import { ConfirmProvider } from './components/sheets/ConfirmProvider.js';
import { DataProvider } from './hooks/DataProvider.js';
import { DeviceContext } from './hooks/useDevice.js';
import { LanguageProvider } from './i18n/LanguageProvider.js';

/** Everything that a screen may take from its surroundings, but the navigator. */
export function AppProviders({ device, children }) {
  const { SafeAreaProvider, KeyboardProvider } = device.views;
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary onError={error => device.crashes.report(error)}>
              <DataProvider device={device}>
                <LanguageProvider>
                  <ConfirmProvider>
                    <PaperProvider>{children}</PaperProvider>
                  </ConfirmProvider>
                </LanguageProvider>
              </DataProvider>
            </ErrorBoundary>
            <Toasts />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
