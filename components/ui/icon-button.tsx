import { StyleSheet } from 'react-native';
import { type ColorName, colors, radii, sizes } from '@/constants/theme';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Tints the button, for a toggle that is on. */
  isActive?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isActive,
  badgeCount = 0,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} color={isActive ? 'primary' : color} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  active: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryTint },
});
