import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Row } from './stack';
import { Text } from './text';

export function DetailRow({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}) {
  return (
    <Row align="flex-start" gap="lg" accessible>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text weight="semibold" align="right" color={color} selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '55%' }, value: { flex: 1, minWidth: 0 } });
