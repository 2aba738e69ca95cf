import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashBoundary} from './components/CrashBoundary';
import {LanguageProvider} from './context/LanguageContext';
import {QueryProvider} from './context/QueryProvider';
import {ServicesContext} from './context/ServicesContext';
import {SessionProvider} from './context/SessionContext';
import {ToastProvider} from './context/ToastProvider';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/types';
import {SocketProvider} from './socket/SocketProvider';
import {ThemeProvider} from './theme/ThemeContext';

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <LanguageProvider>
            <ThemeProvider>
              <CrashBoundary>
                <ToastProvider>
                  <SessionProvider>
                    <QueryProvider>
                      <SocketProvider>
                        <RootNavigator />
                      </SocketProvider>
                    </QueryProvider>
                  </SessionProvider>
                </ToastProvider>
              </CrashBoundary>
            </ThemeProvider>
          </LanguageProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
