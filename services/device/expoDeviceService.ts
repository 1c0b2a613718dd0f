import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState, Share } from 'react-native';
import { runInBackground } from '../../lib/async';
import type { DeviceService } from './DeviceService';

export function createExpoDeviceService(): DeviceService {
  // NetInfo's reachability probe requests a Google URL. The app reads only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageCode: () => getLocales()[0].languageCode,
    createUuid: randomUUID,
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },

    async openWebPage(url) {
      await openBrowserAsync(url);
    },

    async shareText(message) {
      await Share.share({ message });
    },

    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    openSystemSettings: openSettings,
    playSelectionHaptic: () => runInBackground('Haptic feedback', selectionAsync()),
  };
}
