import { useTranslation } from 'react-i18next';
import { PARTNER_TYPE_BADGES } from '@/components/onboarding/partner-type-badges';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { usePartnerType } from '@/hooks/use-partner-type';
import { BrowseCatalogButton } from './browse-catalog-button';
import { IdentityStatus } from './identity-status';

export function ApprovedIdentity() {
  const { t } = useTranslation();
  const partnerType = usePartnerType();
  const { icon, color } = PARTNER_TYPE_BADGES[partnerType];
  return (
    <IdentityStatus
      icon="shield-checkmark"
      accentIcons={['checkmark', 'ticket']}
      title={t('identity.approvedTitle')}
      message={t('identity.approvedMessage')}
      footer={<BrowseCatalogButton />}
    >
      <ListGroup>
        <ListRow
          icon={icon}
          badgeColor={color}
          title={t(`gettingStarted.titles.${partnerType}`)}
          subtitle={t(`onboarding.types.${partnerType}.benefit`)}
        />
      </ListGroup>
    </IdentityStatus>
  );
}
