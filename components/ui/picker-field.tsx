import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldProps {
  /** The chosen value as text; empty shows `placeholder`. */
  value: string;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a sheet or a picker. */
export function PickerField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: PickerFieldProps) {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value || placeholder}`}
        style={styles.button}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text variant="input" color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name={icon} color="primary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
