import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, { backgroundColor: useColors().surface }, style]} {...viewProps} />;
}

interface CardGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a shared card. Virtualised lists use it directly, because their rows have no common parent. */
export function CardGroupItem({ isFirst, isLast, children }: CardGroupItemProps) {
  const colors = useColors();
  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirst && styles.firstItem, isLast && styles.lastItem]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      {children}
    </View>
  );
}

/** One card with a divider between its children. */
export function CardGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SCREEN_MARGIN },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: 1, marginHorizontal: SCREEN_MARGIN },
});
