import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from '@/components/ui/sheet-host';
import { ToastHost } from '@/components/ui/toast-host';
import { colors } from '@/constants/theme';
import { type Services, ServicesContext } from '@/services/services';
import { queryClient } from '@/store/query-client';
import { refetchIfDisconnected } from '@/store/realtime';
import { reportError } from '@/store/report-error';
import { CrashScreen } from './crash-screen';
import { navigationRef } from './navigation/navigation-ref';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};
const DOCUMENT_TITLE = { enabled: false };

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={reportError}>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <KeyboardProvider>
                <NavigationContainer
                  ref={navigationRef}
                  theme={NAVIGATION_THEME}
                  documentTitle={DOCUMENT_TITLE}
                  onStateChange={refetchIfDisconnected}
                >
                  <SheetHost>{children}</SheetHost>
                </NavigationContainer>
                <ToastHost />
              </KeyboardProvider>
            </QueryClientProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
