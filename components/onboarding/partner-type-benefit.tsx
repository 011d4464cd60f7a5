import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PartnerType } from '@domain/partner';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { PARTNER_TYPE_BADGES } from './partner-type-badges';

interface PartnerTypeBenefitProps {
  partnerType: PartnerType;
  hasTitle?: boolean;
}

/** What the app does for one type of partner. */
export function PartnerTypeBenefit({ partnerType, hasTitle = true }: PartnerTypeBenefitProps) {
  const { t } = useTranslation();
  return (
    <Row accessible aria-live="polite" gap="md" style={styles.card}>
      <IconBadge {...PARTNER_TYPE_BADGES[partnerType]} size={hasTitle ? 42 : 32} />
      <Column fill>
        {hasTitle && <Text weight="semibold">{t(`gettingStarted.titles.${partnerType}`)}</Text>}
        <Text variant="caption" color="neutral">
          {t(`onboarding.types.${partnerType}.benefit`)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.primaryMuted,
    borderRadius: radii.card,
    backgroundColor: colors.primaryWash,
  },
});
