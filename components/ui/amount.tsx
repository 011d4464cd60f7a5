import { formatMoney } from '@domain/money';
import { NATURAL_LINE_HEIGHT, Text, type TextProps } from './text';

/** A total with its currency: `$3,000 MXN`. It shrinks instead of wrapping. */
export function Amount({
  amountMxn,
  variant = 'price',
  color,
  ...props
}: TextProps & { amountMxn: number }) {
  return (
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit {...props}>
      {`${formatMoney(amountMxn)} `}
      <Text variant="caption" color={color ?? 'textSecondary'} style={NATURAL_LINE_HEIGHT}>
        MXN
      </Text>
    </Text>
  );
}
