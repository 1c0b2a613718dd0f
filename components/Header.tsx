import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TOP_PADDING = 6;

interface HeaderProps {
  title: string;
  /** The buttons at the end of the header. */
  children?: ReactNode;
}

export function HeaderRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />;
}

export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}

export function TabHeader({ title, leading, children }: HeaderProps & { leading?: ReactNode }) {
  return (
    <HeaderRow>
      {leading}
      <AppText role="heading" variant="screenTitle" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </HeaderRow>
  );
}

export function StackHeader({ title, children }: HeaderProps) {
  return (
    <HeaderRow>
      <BackButton />
      <AppText role="heading" variant="cardTitle" numberOfLines={2} style={styles.stackTitle}>
        {title}
      </AppText>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE + TOP_PADDING + GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: TOP_PADDING,
    paddingBottom: GAP,
  },
  tabTitle: { flex: 1 },
  stackTitle: { flex: 1, marginLeft: 4 },
});
