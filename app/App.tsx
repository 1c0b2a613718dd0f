import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastHost } from '../components/ToastHost';
import { useAppModel } from '../contexts/AppModelContext';
import { useThemeName } from '../contexts/ThemeContext';
import { useCatalogSync } from '../hooks/useCatalogSync';
import { loadAppModel, type AppModel } from '../lib/appModel';
import { startLifecycle } from '../lib/lifecycle';
import type { Services } from '../services/Services';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';

const FONTS = {
  Archivo_400Regular,
  Archivo_600SemiBold,
  Archivo_700Bold,
  Archivo_800ExtraBold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

/** Keeps the lifecycle and the sync running, whichever screen is open. */
function AppEffects() {
  const model = useAppModel();
  useEffect(() => startLifecycle(model), [model]);
  useEffect(() => hideSplashScreen(), []);
  useCatalogSync();
  return <StatusBar style={useThemeName() === 'dark' ? 'light' : 'dark'} />;
}

interface AppProps {
  services: Services;
  /** Drawn above every screen, inside the app's providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [model, setModel] = useState<AppModel>();
  useEffect(() => void loadAppModel(services).then(setModel), [services]);

  if (!model || !(areFontsLoaded || fontError)) return null;
  return (
    <AppProviders model={model}>
      <AppEffects />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
      {children}
    </AppProviders>
  );
}
