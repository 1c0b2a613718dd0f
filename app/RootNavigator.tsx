import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAppModel } from '../contexts/AppModelContext';
import { useColors, useThemeName } from '../contexts/ThemeContext';
import { useNotificationRouting } from '../hooks/useNotificationRouting';
import { AnnouncementDetailScreen } from './AnnouncementDetailScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';
import { FederationDocumentsScreen } from './FederationDocumentsScreen';
import { FederationsScreen } from './FederationsScreen';
import { LicenceFormScreen } from './LicenceFormScreen';
import { LicenceScreen } from './LicenceScreen';
import { LINKING } from './linking';
import { OnboardingNotificationsScreen } from './OnboardingNotificationsScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PaywallScreen } from './PaywallScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RefereeScreen } from './RefereeScreen';
import { RemindersScreen } from './RemindersScreen';
import type { RootStackParamList } from './routes';
import { SavedScreen } from './SavedScreen';
import { SearchScreen } from './SearchScreen';
import { SettingsScreen } from './SettingsScreen';
import { SourceStatusScreen } from './SourceStatusScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function NotificationRouter() {
  useNotificationRouting();
  return null;
}

export function RootNavigator() {
  const { background } = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const hasFinishedOnboarding = useStore(
    useAppModel().settings,
    (settings) => settings.hasFinishedOnboarding,
  );
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      linking={{ ...LINKING, enabled: hasFinishedOnboarding }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasFinishedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AnnouncementDetail" component={AnnouncementDetailScreen} />
            <Stack.Screen name="Referee" component={RefereeScreen} />
            <Stack.Screen name="Saved" component={SavedScreen} />
            <Stack.Screen name="Federations" component={FederationsScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="FederationDocuments" component={FederationDocumentsScreen} />
            <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
            <Stack.Screen name="Licence" component={LicenceScreen} />
            <Stack.Screen name="LicenceForm" component={LicenceFormScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SourceStatus" component={SourceStatusScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="OnboardingNotifications" component={OnboardingNotificationsScreen} />
          </>
        )}
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
      </Stack.Navigator>
      {isReady && hasFinishedOnboarding && <NotificationRouter />}
    </NavigationContainer>
  );
}
