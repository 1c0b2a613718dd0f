import { StyleSheet, View } from 'react-native';
import { GAP } from '../constants/theme';
import { Button } from './Button';
import { TrackHeading, type TrackHeadingProps } from './TrackHeading';

export interface EmptyStateProps extends TrackHeadingProps {
  action?: { label: string; onPress: () => void };
}

/** Put it in a list or a `ScreenScrollView`, so that it can scroll at a large font scale. */
export function EmptyState({ action, ...headingProps }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <TrackHeading {...headingProps} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: GAP, paddingTop: 48, paddingBottom: 80 },
  action: { alignSelf: 'center', maxWidth: '100%' },
});
