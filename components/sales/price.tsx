import { formatCustomerMoney } from '@domain/money';
import { Amount } from '@/components/ui/amount';
import { Text, type TextProps } from '@/components/ui/text';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';

/** What the customer pays: `$3,000 MXN`, or `MX$3,000` while the customer may be reading. */
export function Price({
  amountMxn,
  variant = 'price',
}: {
  amountMxn: number;
  variant?: TextProps['variant'];
}) {
  const { isCommissionHidden } = useCommissionVisibility();
  if (!isCommissionHidden) return <Amount amountMxn={amountMxn} variant={variant} />;
  return (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
      {formatCustomerMoney(amountMxn)}
    </Text>
  );
}
