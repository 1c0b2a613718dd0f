import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TrackOval } from './TrackOval';

const DEFAULT_PROGRESS = 0.12;

export interface TrackHeadingProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  progress?: number;
}

/** The track oval with an icon, a heading and one sentence. */
export function TrackHeading({
  icon,
  color = 'course',
  title,
  message,
  progress = DEFAULT_PROGRESS,
}: TrackHeadingProps) {
  return (
    <View style={styles.container}>
      <TrackOval progress={progress}>
        <Icon name={icon} size={44} color={color} />
      </TrackOval>
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: 8, paddingBottom: 6 },
  title: { marginTop: 10 },
});
