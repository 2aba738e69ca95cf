import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastProvider} from './components/ToastProvider';
import {QueryProvider} from './context/QueryProvider';
import {ServicesContext} from './context/ServicesContext';
import {SessionProvider} from './context/SessionContext';
import {createI18n} from './i18n';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/types';
import {SocketProvider} from './socket/SocketProvider';
import {ThemeProvider} from './theme/ThemeContext';

export function App({services}: {services: Services}) {
  const [i18n] = useState(() => createI18n(services.system.getLanguageCodes()));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <ToastProvider>
                <SessionProvider>
                  <QueryProvider>
                    <SocketProvider>
                      <RootNavigator />
                    </SocketProvider>
                  </QueryProvider>
                </SessionProvider>
              </ToastProvider>
            </ThemeProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
