import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, SCREEN_MARGIN, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const SELECTION_ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface Selection {
  role: keyof typeof SELECTION_ICONS;
  isSelected: boolean;
}

export function SelectionIcon({ role, isSelected }: Selection) {
  return (
    <Icon
      name={SELECTION_ICONS[role][isSelected ? 'on' : 'off']}
      size={24}
      color={isSelected ? 'accentText' : 'textMuted'}
    />
  );
}

export function Chevron() {
  return <Icon name="chevron-forward" size={18} color="textMuted" />;
}

interface ListRowProps {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Decoration at the end of the row's own touch target. */
  trailing?: ReactNode;
  /** A separate control after the row's touch target. Screen readers cannot reach a nested control. */
  accessory?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox or a radio button, with the matching trailing icon. */
  selection?: Selection;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  accessory,
  children,
  onPress,
  selection,
  isDisabled,
}: ListRowProps) {
  const mainStyle = [styles.main, Boolean(accessory) && styles.mainBeforeAccessory];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {selection && <SelectionIcon {...selection} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <SpringPressable
          role={selection?.role}
          aria-checked={selection?.isSelected}
          hasHaptic={selection !== undefined}
          disabled={isDisabled}
          onPress={onPress}
          pressedScale={0.98}
          style={mainStyle}
        >
          {content}
        </SpringPressable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 48,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: GAP,
  },
  mainBeforeAccessory: { paddingRight: 4 },
  texts: { flex: 1, gap: 2 },
  accessory: { marginRight: 6 },
});
