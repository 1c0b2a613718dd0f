import { StyleSheet, View } from 'react-native';
import { GAP, MIN_TOUCH_SIZE } from '../../constants/theme';
import { Card } from '../Card';
import { Skeleton, SkeletonBlock } from '../Skeleton';

export function EventListSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={96} height={16} />
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={56} height={60} />
            <View style={styles.texts}>
              <SkeletonBlock width="25%" height={12} />
              <SkeletonBlock width="90%" height={16} />
              <SkeletonBlock width="50%" height={12} />
            </View>
          </View>
          <View style={styles.actions}>
            <SkeletonBlock width="48.5%" height={MIN_TOUCH_SIZE} />
            <SkeletonBlock width="48.5%" height={MIN_TOUCH_SIZE} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  texts: { flex: 1, gap: 8 },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
