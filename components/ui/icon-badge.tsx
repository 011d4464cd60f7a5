import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type BadgeColor, badgeColors } from '@/constants/theme';
import { Icon, type IconName } from './icon';

const SCALLOP_PATH =
  'M50.0 0.5C57.5 0.6 58.1 7.4 63.3 9.1C68.5 10.7 73.0 5.6 79.1 10.0C85.1 14.4 81.6 20.3 84.8 24.7C88.0 29.1 94.7 27.6 97.1 34.7C99.3 41.9 93.1 44.6 93.0 50.0C93.1 55.4 99.3 58.1 97.1 65.3C94.7 72.4 88.0 70.9 84.8 75.3C81.6 79.7 85.1 85.6 79.1 90.0C73.0 94.4 68.5 89.3 63.3 90.9C58.1 92.6 57.5 99.4 50.0 99.5C42.5 99.4 41.9 92.6 36.7 90.9C31.5 89.3 27.0 94.4 20.9 90.0C14.9 85.6 18.4 79.7 15.2 75.3C12.0 70.9 5.3 72.4 2.9 65.3C0.7 58.1 6.9 55.4 7.0 50.0C6.9 44.6 0.7 41.9 2.9 34.7C5.3 27.6 12.0 29.1 15.2 24.7C18.4 20.3 14.9 14.4 20.9 10.0C27.0 5.6 31.5 10.7 36.7 9.1C41.9 7.4 42.5 0.6 50.0 0.5Z';

interface IconBadgeProps {
  icon: IconName;
  color?: BadgeColor;
  size?: number;
}

/** A white icon on the brand's scalloped shape. */
export function IconBadge({ icon, color = 'blue', size = 32 }: IconBadgeProps) {
  return (
    <View style={{ width: size, height: size }} aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={SCALLOP_PATH} fill={badgeColors[color]} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={Math.round(size / 2)} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: 'center', justifyContent: 'center' } });
