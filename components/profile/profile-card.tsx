import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KycState } from '@domain/partner';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, type Tone } from '@/constants/theme';
import { usePartnerType } from '@/hooks/use-partner-type';
import { useMe } from '@/store/api/account';

const KYC_PILLS: Record<KycState, { tone: Tone; icon?: IconName }> = {
  none: { tone: 'neutral' },
  pending: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function ProfileCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { name, zone, kycState } = useMe();
  const typeTitle = t(`onboarding.types.${usePartnerType()}.shortTitle`);
  const subtitle = zone ? `${typeTitle} · ${zone}` : typeTitle;
  // Beside a name, the Spanish adjective alone would read as the partner's gender.
  const stateLabel = t(
    kycState === 'approved' ? 'profile.verified' : `identity.states.${kycState}`,
  );
  return (
    <Card
      accessibilityLabel={`${t('profile.edit')}: ${name}, ${subtitle}, ${stateLabel}`}
      onPress={onPress}
    >
      <Row gap="md">
        <View>
          <Avatar name={name} size={54} />
          <View style={styles.editMark}>
            <Icon name="create" size={12} color="onPrimary" />
          </View>
        </View>
        <Row fill wrap>
          <Column style={styles.names}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
          <Pill {...KYC_PILLS[kycState]} label={stateLabel} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The pill wraps under the name when both do not fit on one line.
  names: { flexGrow: 1, maxWidth: '100%' },
  editMark: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
