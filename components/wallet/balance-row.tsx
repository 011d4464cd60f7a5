import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import { LabelledAmount } from './labelled-amount';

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
      <LabelledAmount
        label={label}
        amountMxn={amountMxn}
        amountColor={isNegative ? 'danger' : 'text'}
      />
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
});
