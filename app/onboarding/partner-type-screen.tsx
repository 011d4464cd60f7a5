import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartnerType } from '@domain/partner';
import type { ScreenProps } from '@/app/navigation/routes';
import { PartnerTypeBenefit } from '@/components/onboarding/partner-type-benefit';
import { PartnerTypeGrid } from '@/components/onboarding/partner-type-grid';
import { PartnerTypeList } from '@/components/onboarding/partner-type-list';
import { StepHeader } from '@/components/onboarding/step-header';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { PageTitle } from '@/components/ui/page-title';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import { useUpdateMe } from '@/store/api/account';
import { playSelectionHaptic } from '@/utils/haptics';

/** Saving ends the onboarding stage; the navigator then opens the third step over the catalog. */
export function PartnerTypeScreen({ route }: ScreenProps<'PartnerType'>) {
  const { t } = useTranslation();
  const { name, zone } = route.params;
  const isCompactWidth = useIsCompactWidth();
  const updateMe = useUpdateMe();
  const [partnerType, setPartnerType] = useState<PartnerType | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function selectType(selectedType: PartnerType) {
    playSelectionHaptic();
    setPartnerType(selectedType);
  }

  function saveProfile() {
    setHasSubmitted(true);
    if (partnerType) updateMe.mutate({ name, partnerType, zone: zone || undefined });
  }

  return (
    <Screen>
      <StepHeader stepNumber={2} />
      <ScreenScrollView>
        <PageTitle title={t('onboarding.typeTitle')} subtitle={t('onboarding.typeMessage')} />
        {isCompactWidth ? (
          <PartnerTypeList value={partnerType} onChange={selectType} />
        ) : (
          <PartnerTypeGrid value={partnerType} onChange={selectType} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {partnerType && !isCompactWidth && <PartnerTypeBenefit partnerType={partnerType} />}
        {hasSubmitted && !partnerType && <FieldError error={t('onboarding.typeRequired')} />}
        <Button label={t('common.continue')} isPending={updateMe.isPending} onPress={saveProfile} />
      </ScreenFooter>
    </Screen>
  );
}
