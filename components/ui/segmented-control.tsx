import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.touchTarget}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'neutral'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.searchField,
  },
  touchTarget: { flexGrow: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.background, boxShadow: shadows.raised },
});
