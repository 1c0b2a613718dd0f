import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import type { TabName } from '../app/routes';
import { getTint, RADII } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const TAB_ICONS = {
  Feed: 'newspaper',
  Courses: 'school',
  Calendar: 'calendar',
  Library: 'library',
  More: 'grid',
} as const;

function Tab({ name, isActive, onPress }: { name: TabName; isActive: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? 'accentText' : 'textMuted';
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? 1 : 0, { duration: 150 }),
    transform: [{ scaleX: withSpring(isActive ? 1 : 0.6) }],
  }));
  return (
    <SpringPressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      hasHaptic
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconBox}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.pill,
            { backgroundColor: getTint(useColors(), 'accent') },
            pillStyle,
          ]}
        />
        <View>
          <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
        </View>
      </View>
      <AppText
        variant="tabLabel"
        weight={isActive ? 'bold' : undefined}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.tabBar,
          borderTopColor: colors.divider,
          paddingBottom: Math.max(insets.bottom, 8),
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;

        function handlePress(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return <Tab key={route.key} name={route.name as TabName} isActive={isActive} onPress={handlePress} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8 },
  iconBox: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: { borderRadius: RADII.pill },
});
