import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radii, spacing, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A state or an amount; not a control. */
export function Pill({ label, tone = 'neutral', icon, style }: PillProps) {
  const { text, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="chip" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});
