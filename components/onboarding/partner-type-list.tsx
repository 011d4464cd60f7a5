import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PARTNER_TYPES } from '@domain/partner';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { PARTNER_TYPE_BADGES } from './partner-type-badges';
import type { PartnerTypeChoiceProps } from './partner-type-grid';

/** Replaces the grid on a narrow screen. The selected row states its type's benefit. */
export function PartnerTypeList({ value, onChange }: PartnerTypeChoiceProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('onboarding.typeTitle')}>
      <ListGroup>
        {PARTNER_TYPES.map((partnerType) => {
          const isSelected = partnerType === value;
          return (
            <ListRow
              key={partnerType}
              icon={PARTNER_TYPE_BADGES[partnerType].icon}
              badgeColor={PARTNER_TYPE_BADGES[partnerType].color}
              title={t(`onboarding.types.${partnerType}.title`)}
              subtitle={t(`onboarding.types.${partnerType}.${isSelected ? 'benefit' : 'setting'}`)}
              isSelected={isSelected}
              onPress={() => onChange(partnerType)}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
