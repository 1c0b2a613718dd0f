import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppModelContext } from '../contexts/AppModelContext';
import { ThemeContext } from '../contexts/ThemeContext';
import type { AppModel } from '../lib/appModel';

/** Requests run offline too and fail at once, so that a screen shows its error state instead of waiting. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppProviders({ model, children }: { model: AppModel; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const themeSetting = useStore(model.settings, ({ theme }) => theme);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <AppModelContext value={model}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={model.i18n}>
          <ThemeContext value={themeSetting === 'system' ? systemTheme : themeSetting}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </AppModelContext>
  );
}
