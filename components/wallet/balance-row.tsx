import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@domain/money';

interface BalanceRowProps {
  icon: IconName;
  label: string;
  amountMxn: number;
  onPress: () => void;
}

export function BalanceRow({ icon, label, amountMxn, onPress }: BalanceRowProps) {
  const isNegative = amountMxn < 0;
  return (
    <Card onPress={onPress} style={styles.row}>
      <Icon name={icon} color={isNegative ? 'danger' : 'primary'} />
      <Text style={styles.label}>{label}</Text>
      <Text variant="label" color={isNegative ? 'danger' : 'text'}>
        {formatMoney(amountMxn)}
      </Text>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  label: { flex: 1 },
});
