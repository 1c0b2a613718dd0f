import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { GAP, SCREEN_MARGIN } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { Card, CardGroup } from './Card';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.65;

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, 10),
        backgroundColor: useColors().surfaceRaised,
      }}
    />
  );
}

/** Pulses its blocks and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.column, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function CardListSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={styles.column}>
          <View style={styles.row}>
            <SkeletonBlock width={32} height={32} />
            <SkeletonBlock width="40%" height={14} />
          </View>
          <SkeletonBlock width="90%" height={16} />
          <SkeletonBlock width="70%" height={12} />
          <SkeletonBlock width={72} height={22} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function RowListSkeleton({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <CardGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[styles.row, styles.listRow]}>
            <SkeletonBlock width={40} height={40} />
            <View style={styles.listRowTexts}>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="35%" height={11} />
            </View>
          </View>
        ))}
      </CardGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  column: { gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  listRow: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
  listRowTexts: { flex: 1, gap: 8 },
});
