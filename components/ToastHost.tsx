import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { GAP, RADII, SCREEN_MARGIN } from '../constants/theme';
import { useAppModel } from '../contexts/AppModelContext';
import { useColors } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;

export function ToastHost() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { store, dismissToast } = useAppModel().toasts;
  const toast = useStore(store);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function handleAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        key={message}
        role="alert"
        entering={FadeInDown}
        style={[
          styles.toast,
          { backgroundColor: colors.surfaceRaised, boxShadow: `0 8px 20px -8px ${colors.backdrop}` },
        ]}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'danger' : 'success'} />
        <AppText weight="semiBold" style={styles.message}>
          {message}
        </AppText>
        {action && <Button label={action.label} variant="text" onPress={handleAction} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.banner,
  },
  message: { flex: 1, paddingVertical: GAP + 2 },
});
