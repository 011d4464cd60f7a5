import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { colors, fonts, radii, sizes, typography } from '@/constants/theme';

const STEP_PERCENT = 5;
/** Three digits at this scale still fit the input's fixed width. */
const MAX_DIGIT_SCALE = 1.15;

interface PercentStepperProps {
  /** Whose percentage it is, for screen readers. */
  name: string;
  percent: number;
  onChange: (percent: number) => void;
}

/** A whole percentage from 0 to 100 that is stepped or typed. An emptied input counts as 0. */
export function PercentStepper({ name, percent, onChange }: PercentStepperProps) {
  const { t } = useTranslation();
  const [isEmptied, setEmptied] = useState(false);
  const [isFocused, setFocused] = useState(false);
  const label = t('team.splits.percentLabel', { name });

  function handleChangeText(text: string) {
    const digits = text.match(/\d+/)?.[0] ?? '';
    setEmptied(digits === '');
    onChange(Math.min(100, Number(digits)));
  }

  return (
    <Stepper
      label={label}
      value={percent}
      min={0}
      max={100}
      step={STEP_PERCENT}
      onChange={onChange}
    >
      <View style={styles.value}>
        <TextInput
          aria-label={label}
          value={isFocused && isEmptied && percent === 0 ? '' : String(percent)}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_DIGIT_SCALE}
          onChangeText={handleChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, isFocused && styles.focused]}
        />
        <Text
          variant="label"
          aria-hidden
          maxFontSizeMultiplier={MAX_DIGIT_SCALE}
          style={styles.percentSign}
        >
          %
        </Text>
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  value: { justifyContent: 'center' },
  input: {
    width: 56,
    height: sizes.touchTarget,
    padding: 0,
    paddingRight: 22,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: typography.label.fontSize,
    textAlign: 'right',
    borderRadius: radii.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  percentSign: { position: 'absolute', left: 34, pointerEvents: 'none' },
});
