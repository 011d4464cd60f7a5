import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PARTNER_TYPE_BADGES } from '@/components/onboarding/partner-type-badges';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { usePartnerType } from '@/hooks/use-partner-type';

const SELLING_STAGES = ['discover', 'sell', 'repeat'] as const;

/** Explains selling through the working day of the partner's type. */
export function SellingDayCard() {
  const { t } = useTranslation();
  const partnerType = usePartnerType();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconBadge {...PARTNER_TYPE_BADGES[partnerType]} size={46} />
        <Column fill>
          <Text role="heading" variant="heading">
            {t(`help.days.${partnerType}.title`)}
          </Text>
        </Column>
      </Row>
      {SELLING_STAGES.map((stage, index) => (
        <Row key={stage} gap="md" align="flex-start" accessible>
          <Column align="center" justify="center" style={styles.number}>
            <Text variant="chip" color="primaryText" maxFontSizeMultiplier={1}>
              {index + 1}
            </Text>
          </Column>
          <Column fill>
            <Text weight="semibold">{t(`help.days.${partnerType}.${stage}.title`)}</Text>
            <Text color="neutral">{t(`help.days.${partnerType}.${stage}.detail`)}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderColor: colors.primaryMuted, backgroundColor: colors.primaryWash },
  number: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.primaryMuted },
});
