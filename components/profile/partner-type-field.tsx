import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PARTNER_TYPES, type PartnerType } from '@domain/partner';
import { PARTNER_TYPE_BADGES } from '@/components/onboarding/partner-type-badges';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PickerField } from '@/components/ui/picker-field';

interface PartnerTypeFieldProps {
  value: PartnerType;
  onChange: (partnerType: PartnerType) => void;
}

export function PartnerTypeField({ value, onChange }: PartnerTypeFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const options = PARTNER_TYPES.map((partnerType) => ({
    value: partnerType,
    title: t(`onboarding.types.${partnerType}.title`),
    subtitle: t(`onboarding.types.${partnerType}.setting`),
    icon: PARTNER_TYPE_BADGES[partnerType].icon,
    badgeColor: PARTNER_TYPE_BADGES[partnerType].color,
  }));
  return (
    <>
      <PickerField
        label={t('profile.partnerType')}
        hint={t('profile.partnerTypeHint')}
        value={t(`onboarding.types.${value}.title`)}
        placeholder=""
        onPress={() => setSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('onboarding.typeTitle')}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}
