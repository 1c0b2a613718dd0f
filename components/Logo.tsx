import Svg, { Path } from 'react-native-svg';
import { LOGO_LANES, LOGO_STROKE_WIDTH } from '../constants/logo';
import { useColors } from '../contexts/ThemeContext';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {LOGO_LANES.map(({ path, color }) => (
        <Path
          key={color}
          d={path}
          stroke={colors[color]}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
          fill="none"
        />
      ))}
    </Svg>
  );
}
