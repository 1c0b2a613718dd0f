import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { AppText } from './AppText';

const ENTRY_OFFSET = 80;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  headerAction?: ReactNode;
  /** Takes the available height instead of the content's, for a list whose length changes. */
  isFullHeight?: boolean;
  /** Lay these out with `ScreenScrollView` and `ScreenFooter`. */
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. A drag, the backdrop and Android's back button close it. */
export function Sheet({ title, onClose, headerAction, isFullHeight, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const resetOffset = () => offset.set(withTiming(0));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > DISMISS_DISTANCE ? onClose() : resetOffset()));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={{ flexGrow: isFullHeight ? 0 : 1, minHeight: insets.top + MIN_TOUCH_SIZE }}
          />
          <Animated.View
            onLayout={resetOffset}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              { backgroundColor: colors.sheet, paddingBottom: insets.bottom },
              animatedStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: colors.divider }]} />
                <View style={styles.header}>
                  <AppText role="heading" variant="heading" style={styles.title}>
                    {title}
                  </AppText>
                  {headerAction}
                </View>
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { alignSelf: 'center', width: 40, height: 5, marginTop: 10, borderRadius: RADII.pill },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  title: { flexShrink: 1 },
});
