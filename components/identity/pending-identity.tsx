import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Timeline } from '@/components/ui/timeline';
import { BrowseCatalogButton } from './browse-catalog-button';
import { IdentityStatus } from './identity-status';

export function PendingIdentity() {
  const { t } = useTranslation();
  return (
    <IdentityStatus
      icon="hourglass"
      accentIcons={['card', 'happy']}
      title={t('identity.pendingTitle')}
      message={t('identity.pendingMessage')}
      footer={<BrowseCatalogButton />}
    >
      <Card>
        <Timeline
          steps={[
            { title: t('identity.stepSent'), status: 'done' },
            { title: t('identity.stepReview'), status: 'current' },
            { title: t('identity.stepSell'), status: 'upcoming' },
          ]}
        />
      </Card>
    </IdentityStatus>
  );
}
