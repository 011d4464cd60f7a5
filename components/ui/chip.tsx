import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Leave it undefined for a chip that acts instead of selecting. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** `radio` when exactly one chip of the group is selected. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, onPress, icon, isSelected, isDisabled, role = 'radio' }: ChipProps) {
  const enabledColor = isSelected ? 'onPrimary' : 'text';
  const color = isDisabled ? 'textSecondary' : enabledColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={styles.touchTarget}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text weight="medium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips that reaches the screen's edges from inside the gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 38,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderColor: colors.border, backgroundColor: colors.neutralTint },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
