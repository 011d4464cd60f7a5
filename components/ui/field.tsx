import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {error}
    </Text>
  );
}

/** A label, a bordered box around `children`, and the error or hint under it. */
export function Field({
  label,
  hint,
  error,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text weight="medium" color="neutral">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {children}
      </View>
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    minHeight: sizes.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: [] },
});
