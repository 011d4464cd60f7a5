import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PARTNER_TYPES, type PartnerType } from '@domain/partner';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { PARTNER_TYPE_BADGES } from './partner-type-badges';

export interface PartnerTypeChoiceProps {
  value: PartnerType | null;
  onChange: (partnerType: PartnerType) => void;
}

export function PartnerTypeGrid({ value, onChange }: PartnerTypeChoiceProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md" align="stretch" role="radiogroup" aria-label={t('onboarding.typeTitle')}>
      {PARTNER_TYPES.map((partnerType) => {
        const isSelected = partnerType === value;
        return (
          <Touchable
            key={partnerType}
            role="radio"
            aria-checked={isSelected}
            style={[styles.card, isSelected && styles.selected]}
            onPress={() => onChange(partnerType)}
          >
            <IconBadge {...PARTNER_TYPE_BADGES[partnerType]} size={46} />
            <Text variant="label" style={styles.title}>
              {t(`onboarding.types.${partnerType}.title`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`onboarding.types.${partnerType}.setting`)}
            </Text>
            {isSelected && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" size={24} color="primary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 140,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryWash,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  title: { marginTop: spacing.sm },
  checkmark: { position: 'absolute', top: 10, right: 10 },
});
