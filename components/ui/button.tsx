import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, radii, sizes, spacing } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'danger' | 'outline' | 'tinted' | 'text' | 'dangerText';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'primary',
  tinted: 'primaryText',
  text: 'primary',
  dangerText: 'danger',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const isFilled = variant === 'primary' || variant === 'danger';
  const hasShape = variant !== 'text' && variant !== 'dangerText';
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], isDisabled && hasShape && styles.disabled, style]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[labelColor]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={labelColor} />
      )}
      <Text
        variant={isFilled ? 'label' : 'body'}
        weight="semibold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  primary: { minHeight: sizes.button, backgroundColor: colors.primary },
  danger: { minHeight: sizes.button, backgroundColor: colors.danger },
  outline: {
    minHeight: 46,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.background,
  },
  tinted: { backgroundColor: colors.primaryTint },
  text: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  dangerText: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { borderColor: colors.neutralTint, backgroundColor: colors.neutralTint },
  label: { flexShrink: 1 },
});
