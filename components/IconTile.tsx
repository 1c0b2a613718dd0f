import { StyleSheet, View } from 'react-native';
import { getFederationIcon } from '../constants/federationIcons';
import { getTint, type Tone } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

const RADIUS_RATIO = 0.3;
const ICON_RATIO = 0.56;

export function IconTile({ icon, tone, size = 40 }: { icon: IconName; tone: Tone; size?: number }) {
  const backgroundColor = getTint(useColors(), tone);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * RADIUS_RATIO, backgroundColor }]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * ICON_RATIO)} />
    </View>
  );
}

export function FederationTile({ federationId, size }: { federationId: string; size?: number }) {
  const { glyph, tone } = getFederationIcon(federationId);
  return <IconTile icon={{ glyph }} tone={tone} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
