import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface StepperProps {
  /** What is counted, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Replaces the number between the buttons, for example with an input. */
  children?: ReactNode;
}

export function Stepper({ label, value, min, max, step = 1, onChange, children }: StepperProps) {
  const { t } = useTranslation();
  const renderButton = (icon: 'remove' | 'add', nextValue: number, isDisabled: boolean) => (
    <Touchable
      aria-label={t(icon === 'add' ? 'common.increase' : 'common.decrease', { label })}
      disabled={isDisabled}
      style={styles.touchTarget}
      onPress={() => {
        playSelectionHaptic();
        onChange(nextValue);
      }}
    >
      <View style={[styles.circle, isDisabled && styles.disabled]}>
        <Icon name={icon} color={isDisabled ? 'inputBorder' : 'primary'} />
      </View>
    </Touchable>
  );
  return (
    <Row gap="none">
      {renderButton('remove', Math.max(min, value - step), value <= min)}
      {children ?? (
        <Text variant="label" align="center" aria-live="polite" style={styles.value}>
          {value}
        </Text>
      )}
      {renderButton('add', Math.min(max, value + step), value >= max)}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  disabled: { backgroundColor: colors.neutralTint },
  value: { minWidth: 36 },
});
