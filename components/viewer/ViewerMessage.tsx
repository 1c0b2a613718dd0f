import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { ScreenScrollView } from '../Screen';
import { TrackHeading, type TrackHeadingProps } from '../TrackHeading';

/** An empty state that fits between the viewer's tabs and footer. `children` are its buttons. */
export function ViewerMessage({ children, ...headingProps }: TrackHeadingProps & { children: ReactNode }) {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <TrackHeading {...headingProps} />
      <View style={styles.actions}>{children}</View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
  },
});
