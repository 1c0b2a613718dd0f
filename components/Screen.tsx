import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, SCREEN_MARGIN } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';

interface ScreenProps {
  /** On a tab, the tab bar covers the bottom safe area. */
  isTab?: boolean;
  children: ReactNode;
}

/** Keeps its content clear of the safe areas and the keyboard. */
export function Screen({ isTab, children }: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isTab}
      style={[styles.fill, { backgroundColor: useColors().background }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen margin and the standard gap between its children. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** Fixed content above a list, with the screen margin. */
export function ScreenSection({ children }: { children: ReactNode }) {
  return <View style={styles.section}>{children}</View>;
}

/** The screen's main actions, below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

/** The `contentContainerStyle` of a screen's FlashList. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP };

/** The gap under an item of a FlashList, which does not support the `gap` style. */
export const LIST_ITEM_STYLE = { paddingBottom: GAP };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  section: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
});
