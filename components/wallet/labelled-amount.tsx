import { StyleSheet } from 'react-native';
import { formatMoney } from '@domain/money';
import { Row } from '@/components/ui/stack';
import { Text, type TextProps } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface LabelledAmountProps {
  label: string;
  labelColor?: TextProps['color'];
  amountMxn: number;
  amountColor?: TextProps['color'];
  amountVariant?: TextProps['variant'];
}

/** Fills a row with a label and an amount, which moves under the label when both do not fit. */
export function LabelledAmount({
  label,
  labelColor,
  amountMxn,
  amountColor,
  amountVariant = 'label',
}: LabelledAmountProps) {
  return (
    <Row fill wrap gap="none">
      <Text color={labelColor} style={styles.label}>
        {label}
      </Text>
      <Text variant={amountVariant} color={amountColor}>
        {formatMoney(amountMxn)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: 130, marginRight: spacing.sm },
});
