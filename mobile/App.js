import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './src/components/AppThemeProvider';
import { CrashBoundary } from './src/components/CrashBoundary';
import { PushProvider } from './src/components/PushProvider';
import { RuntimeProvider } from './src/components/RuntimeProvider';
import { ToastHost } from './src/components/ToastHost';
import { createI18n } from './src/i18n';
import { SessionRouter } from './src/navigation/SessionRouter';

/** `services` are the device adapters (see index.js). `onReady` is called when the first screen can show. */
export function App({ services, onReady }) {
  const [i18n] = useState(() => createI18n(services.deviceLocale));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <AppThemeProvider appearance={services.appearance}>
            <RuntimeProvider services={services} onReady={onReady}>
              <CrashBoundary crashReporter={services.crashReporter}>
                <PushProvider>
                  <SessionRouter />
                </PushProvider>
              </CrashBoundary>
              <ToastHost />
            </RuntimeProvider>
          </AppThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
