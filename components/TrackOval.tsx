import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 166;
const TRACK_STROKE_WIDTH = 12;
const TRACK_INSET = TRACK_STROKE_WIDTH / 2;
const LANE_INSETS = [21, 29];
const TRACK_LENGTH = 2 * (VIEW_WIDTH - VIEW_HEIGHT) + Math.PI * (VIEW_HEIGHT - 2 * TRACK_INSET);

/** Returns a clockwise oval that starts at the top centre. */
function createOvalPath(inset: number): string {
  const radius = VIEW_HEIGHT / 2 - inset;
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${VIEW_WIDTH / 2} ${inset}H${VIEW_WIDTH - VIEW_HEIGHT / 2}${arc} ${2 * radius}H${VIEW_HEIGHT / 2}${arc} ${-2 * radius}Z`;
}

interface TrackOvalProps {
  /** The filled part of the lap, from 0 to 1. */
  progress: number;
  width?: number;
  color?: ColorName;
  children: ReactNode;
}

export function TrackOval({ progress, width = 220, color = 'accent', children }: TrackOvalProps) {
  const colors = useColors();
  const trackProps = { d: createOvalPath(TRACK_INSET), strokeWidth: TRACK_STROKE_WIDTH, fill: 'none' };
  return (
    <View style={[styles.oval, { width }]}>
      <Svg
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path {...trackProps} stroke={colors.divider} />
        {LANE_INSETS.map((inset) => (
          <Path key={inset} d={createOvalPath(inset)} stroke={colors.divider} strokeWidth={2} fill="none" />
        ))}
        {progress > 0 && (
          <Path
            {...trackProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[TRACK_LENGTH * progress, TRACK_LENGTH]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  oval: {
    maxWidth: '100%',
    aspectRatio: VIEW_WIDTH / VIEW_HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
