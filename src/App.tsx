import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@components/ErrorBoundary';
import { LanguageProvider } from '@context/LanguageProvider';
import { PreferencesProvider } from '@context/PreferencesProvider';
import { ServicesContext } from '@context/ServicesContext';
import { SessionProvider } from '@context/SessionProvider';
import { ThemeProvider } from '@context/ThemeProvider';
import { ToastProvider } from '@context/ToastProvider';
import { RootNavigator } from '@navigation/RootNavigator';
import type { AppServices } from '@services/AppServices';

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PreferencesProvider>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary onError={(error) => services.crashReporter.recordError(error)}>
                  <ToastProvider>
                    <SessionProvider>
                      <RootNavigator />
                    </SessionProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </PreferencesProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
