import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { Skeleton, SkeletonBlock } from '../Skeleton';

const LINE_WIDTH_PERCENTS = [45, 100, 96, 100, 62, 38, 100, 92, 100, 74];

export function TextSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="100%" height={MIN_TOUCH_SIZE} />
      {LINE_WIDTH_PERCENTS.map((widthPercent, index) => (
        <SkeletonBlock key={index} width={`${widthPercent}%`} height={16} />
      ))}
    </Skeleton>
  );
}
