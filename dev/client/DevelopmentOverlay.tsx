import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { RADII } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { dialogStore } from './dialogs';
import { notificationStore } from './pushInbox';

const MARKER_HEIGHT = 12;

function SampleDataMarker() {
  const top = Math.max(0, useSafeAreaInsets().top - MARKER_HEIGHT / 2);
  return (
    <View style={[styles.marker, { top }]}>
      <AppText variant="sectionLabel" color="textMuted" allowFontScaling={false} style={styles.markerText}>
        ÖRNEK VERİ
      </AppText>
    </View>
  );
}

function NotificationBanner() {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [notification, ...laterNotifications] = useStore(notificationStore);
  if (!notification) return null;
  const dismissNotification = () => notificationStore.setState(laterNotifications, true);
  return (
    <View role="status" style={[styles.banner, { top: top + 6, backgroundColor: colors.surfaceRaised }]}>
      <ListRow
        title={notification.title}
        subtitle={notification.body}
        leading={<Logo size={32} />}
        accessory={<IconButton icon="close" label="Bildirimi kapat" isPlain onPress={dismissNotification} />}
        onPress={() => {
          dismissNotification();
          notification.onOpen();
        }}
      />
    </View>
  );
}

function Dialog() {
  const dialog = useStore(dialogStore);
  if (!dialog) return null;
  const { buttons, ...content } = dialog;
  return (
    <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
      <Screen>
        <ScreenScrollView>
          <EmptyState {...content} />
          {buttons.map((button) => (
            <Button key={button.label} variant="secondary" {...button} />
          ))}
        </ScreenScrollView>
      </Screen>
    </View>
  );
}

/** Marks simulated data as such, and draws the fake push banner, sample ad and sandbox store. */
export function DevelopmentOverlay() {
  return (
    <>
      {process.env.EXPO_PUBLIC_LIVE_DATA !== '1' && <SampleDataMarker />}
      <NotificationBanner />
      <Dialog />
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  markerText: { fontSize: 9, lineHeight: MARKER_HEIGHT },
  banner: { position: 'absolute', left: 8, right: 8, borderRadius: RADII.card },
});
