import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, spacing } from '@/constants/theme';
import { Field, type FieldProps } from './field';
import { MAX_FONT_SCALE } from './text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Sits inside the box, before the text. */
  prefix?: ReactNode;
  ref?: Ref<TextInput>;
}

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function TextField({ label, hint, error, prefix, ...inputProps }: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      {prefix}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={(event) => {
          setFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          inputProps.onBlur?.(event);
        }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
