import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '@domain/money';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import type { Earnings } from '@/hooks/use-earnings';

export function CommissionPreview({ earnings }: { earnings: Earnings }) {
  const { t } = useTranslation();
  const { isCommissionHidden } = useCommissionVisibility();
  if (isCommissionHidden) return null;

  const { shareMxn, commissionMxn, shareOfTotalPercent, splitPercent } = earnings;
  return (
    <Row accessible aria-live="polite" style={styles.preview}>
      <Icon name="cash-outline" color="success" />
      <Column fill>
        <Text variant="label" color="success">
          {t('catalog.product.youEarn', { percent: shareOfTotalPercent })}
        </Text>
        {splitPercent < 100 && (
          <Text variant="caption" color="success">
            {t('catalog.product.teamShare', {
              percent: splitPercent,
              amount: formatMoney(commissionMxn),
            })}
          </Text>
        )}
      </Column>
      <Text variant="price" color="success">
        {formatMoney(shareMxn)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.successTint,
  },
});
