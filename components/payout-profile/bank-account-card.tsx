import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getClabeLastDigits } from '@domain/clabe';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';

export function BankAccountCard({ clabe, bankName }: { clabe: string; bankName: string | null }) {
  const { t } = useTranslation();
  return (
    <Column accessible gap="xs" style={styles.card}>
      <Row justify="space-between">
        <Text weight="medium" color="onPrimary">
          {t('payoutAccount.current')}
        </Text>
        <Icon name="shield-checkmark" size={22} color="onPrimary" />
      </Row>
      <Text variant="display" color="onPrimary">
        {bankName ?? t('payoutAccount.unknownBank')}
      </Text>
      <Text variant="label" color="onPrimary" style={styles.account}>
        {t('payoutAccount.endingIn', { digits: getClabeLastDigits(clabe) })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.wallet, backgroundColor: colors.primary },
  account: {
    marginTop: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.shadeOnPrimary,
  },
});
