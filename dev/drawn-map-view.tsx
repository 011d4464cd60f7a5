import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** Stands in for Mapbox, which needs the operator's token. It draws the same coast everywhere. */
export function DrawnMapView() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={180} fill="#F1EEE6" />
      <Path d="M0 110c40-20 70 10 90 70H0zM40 0c10 30 60 35 80 0z" fill="#D5E9CB" />
      <Path d="M250 0c-35 40-40 70-25 105s5 55-10 75h145V0z" fill="#B5DDF2" />
      <Path
        d="M205 0c-30 50-25 80-15 110s0 50-10 70M0 60l182 22M70 0l40 180M0 140l192-12"
        fill="none"
        stroke={colors.background}
        strokeWidth={7}
      />
      <Circle
        cx={180}
        cy={90}
        r={10}
        fill={colors.primary}
        stroke={colors.onPrimary}
        strokeWidth={3}
      />
    </Svg>
  );
}
