import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeHost } from './src/components/common/NoticeHost';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { AppServices } from './src/services/appServices';
import { ServicesContext } from './src/services/servicesContext';
import { subscribeToCacheReset } from './src/store/library/cacheEvents';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { useAppFonts } from './src/theme/useAppFonts';
import { discardQueryResults, queryClient } from './src/utils/queryClient';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const areFontsReady = useAppFonts();
  useEffect(() => subscribeToCacheReset(discardQueryResults), []);
  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <AppNavigation />
              <NoticeHost />
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
