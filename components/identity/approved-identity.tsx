import { useTranslation } from 'react-i18next';
import { PartnerTypeBenefit } from '@/components/onboarding/partner-type-benefit';
import { usePartnerType } from '@/hooks/use-partner-type';
import { BrowseCatalogButton } from './browse-catalog-button';
import { IdentityStatus } from './identity-status';

export function ApprovedIdentity() {
  const { t } = useTranslation();
  const partnerType = usePartnerType();
  return (
    <IdentityStatus
      icon="shield-checkmark"
      accentIcons={['checkmark', 'ticket']}
      title={t('identity.approvedTitle')}
      message={t('identity.approvedMessage')}
      footer={<BrowseCatalogButton />}
    >
      <PartnerTypeBenefit partnerType={partnerType} />
    </IdentityStatus>
  );
}
